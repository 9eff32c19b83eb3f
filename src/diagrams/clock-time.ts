export const MINUTES_PER_HOUR = 60;
const HOURS_PER_HALF_DAY = 12;

/** Returns minutes since midnight. */
export function getTimeMin(hour: number, minute = 0): number {
  return hour * MINUTES_PER_HOUR + minute;
}

/** Formats minutes since midnight as a 12-hour time, such as "3:05". */
export function formatClockTime(timeMin: number): string {
  const hour = Math.floor(timeMin / MINUTES_PER_HOUR) % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY;
  return `${hour}:${String(timeMin % MINUTES_PER_HOUR).padStart(2, '0')}`;
}
