/** Returns [4, 0, 7] for 407 or '407'. */
export function splitDigits(value: number | string): number[] {
  return [...String(value)].map(Number);
}

/** Returns 407 for [4, 0, 7]. */
export function joinDigits(digits: readonly number[]): number {
  return Number(digits.join(''));
}
