import type { Mistake } from '../domain/template';

/** Keeps the mistakes whose answer is a positive integer. */
export function filterEnterableMistakes(mistakes: readonly Mistake<number>[]): Mistake<number>[] {
  return mistakes.filter(({ answer }) => Number.isInteger(answer) && answer > 0);
}
