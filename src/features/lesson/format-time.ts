/** Formats an integer number of seconds as m:ss. */
export function formatTime(timeSec: number): string {
  return `${Math.floor(timeSec / 60)}:${String(timeSec % 60).padStart(2, '0')}`;
}
