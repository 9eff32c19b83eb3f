/** Text is not selectable on a phone. In a browser a tap would set a caret, whose position each layout recomputes. */
export function disableTextSelection(): void {
  document.body.style.userSelect = 'none';
}
