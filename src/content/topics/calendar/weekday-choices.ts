import { uniq } from 'es-toolkit';

import { getWeekdayName, WEEKDAYS } from '../../../diagrams/calendar-page';
import type { Choice, Mistake } from '../../../domain/template';

const CHOICE_COUNT = 4;
const FILLER_OFFSETS = [2, -1, -3];

/** The answer, the mistakes and further weekdays up to CHOICE_COUNT, in week order. A choice's id is its name. */
export function buildWeekdayChoices(answerWeekday: number, mistakes: readonly Mistake[]): Choice[] {
  const names = uniq([
    getWeekdayName(answerWeekday),
    ...mistakes.map((mistake) => mistake.answer),
    ...FILLER_OFFSETS.map((offset) => getWeekdayName(answerWeekday + offset)),
  ]).slice(0, CHOICE_COUNT);
  return WEEKDAYS.filter((name) => names.includes(name)).map((name) => ({ id: name, label: name }));
}
