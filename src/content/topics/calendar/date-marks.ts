import { range } from 'es-toolkit';

import type { DateMark } from '../../../diagrams/calendar-page';
import type { Tone } from '../../../scene';

/** Marks that enter one by one, on the dates from firstDate to lastDate inclusive. */
export function markDateRange(firstDate: number, lastDate: number, tone: Tone): DateMark[] {
  return range(firstDate, lastDate + 1).map((date, sequenceIndex) => ({ date, tone, sequenceIndex }));
}
