import { range } from 'es-toolkit';

import { getCyclicItem } from '../../../domain/lists';

export const CHOICE_COUNT = 4;

/** Selects CHOICE_COUNT cyclically consecutive options, of which options[answerIndex] is the one at choiceOffset. */
export function selectOptions<Option>(
  options: readonly Option[],
  answerIndex: number,
  choiceOffset: number,
): Option[] {
  return range(CHOICE_COUNT).map((index) => getCyclicItem(options, answerIndex - choiceOffset + index));
}
