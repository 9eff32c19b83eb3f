import type { Mistake } from '../../../domain/template';
import { filterEnterableMistakes } from '../../enterable-mistakes';

/** The answers that come from halving total first, with and without adding `change` afterwards. */
export function listHalfTotalMistakes(total: number, change: number): Mistake<number>[] {
  return filterEnterableMistakes([
    { answer: total / 2, feedback: 'That is half of the total, but the two amounts are not equal.' },
    {
      answer: total / 2 + change,
      feedback: 'That splits the total too soon. Make the two bars equal first.',
    },
  ]);
}
