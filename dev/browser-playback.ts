/**
 * expo-video's browser player discards the promise of HTMLMediaElement.play(), which rejects when pause() or a
 * new source supersedes the request. The native players report no error in that case.
 */
export function ignoreSupersededPlayRequests(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const reason: unknown = event.reason;
    if (reason instanceof DOMException && reason.name === 'AbortError') event.preventDefault();
  });
}
