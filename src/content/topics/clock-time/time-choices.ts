import { formatClockTime } from '../../../diagrams/clock-time';
import type { Choice, Mistake } from '../../../domain/template';

/** The time at answerMin and the answer of each mistake, sorted by label. A choice's id equals its label. */
export function buildTimeChoices(answerMin: number, mistakes: readonly Mistake[]): Choice[] {
  const labels = [formatClockTime(answerMin), ...mistakes.map((mistake) => mistake.answer)];
  return labels.sort().map((label) => ({ id: label, label }));
}

export function createTimeMistake(timeMin: number, feedback: string): Mistake {
  return { answer: formatClockTime(timeMin), feedback };
}
