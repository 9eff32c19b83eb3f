const IGNORED_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/**
 * expo-video's browser player calls HTMLMediaElement.play() on each new source, also a preloaded one, and discards the
 * promise. It rejects when pause() or a new source supersedes the request, and before the page's first tap.
 * The native players report no error in those cases.
 */
export function ignoreRejectedPlayRequests(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const reason: unknown = event.reason;
    if (reason instanceof DOMException && IGNORED_ERROR_NAMES.includes(reason.name)) event.preventDefault();
  });
}
