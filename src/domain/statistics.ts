import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { rangeRight, sortBy } from 'es-toolkit';

const CHART_DAY_COUNT = 14;
const MAX_WEAK_TOPIC_COUNT = 5;
export const WEAK_TOPIC_MIN_ATTEMPT_COUNT = 5;
/** Exclusive upper bound. */
export const WEAK_TOPIC_ACCURACY_PERCENT = 80;

export interface Accuracy {
  attemptCount: number;
  correctCount: number;
  /** Rounded. Null when attemptCount is 0. */
  accuracyPercent: number | null;
}

export interface DailyCount {
  localDate: string;
  attemptCount: number;
}

export function computeAccuracy(correctCount: number, attemptCount: number): Accuracy {
  const accuracyPercent = attemptCount === 0 ? null : Math.round((100 * correctCount) / attemptCount);
  return { attemptCount, correctCount, accuracyPercent };
}

/** Returns the calendar date in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns CHART_DAY_COUNT zero-filled entries, oldest first, that end on the local date `today`. */
export function listDailyCounts(dailyCounts: Record<string, number>, today: string): DailyCount[] {
  return rangeRight(CHART_DAY_COUNT).map((dayOffset) => {
    const localDate = formatLocalDate(subDays(parseISO(today), dayOffset));
    return { localDate, attemptCount: dailyCounts[localDate] ?? 0 };
  });
}

/** Returns the weak topics, lowest accuracy first. */
export function findWeakestTopics<Entry extends Accuracy>(entries: readonly Entry[]): Entry[] {
  const weakEntries = entries.filter(
    ({ attemptCount, accuracyPercent }) =>
      attemptCount >= WEAK_TOPIC_MIN_ATTEMPT_COUNT &&
      accuracyPercent !== null &&
      accuracyPercent < WEAK_TOPIC_ACCURACY_PERCENT,
  );
  return sortBy(weakEntries, ['accuracyPercent']).slice(0, MAX_WEAK_TOPIC_COUNT);
}
