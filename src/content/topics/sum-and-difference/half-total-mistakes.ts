import type { Mistake } from '../../../domain/template';
import { keepEnterableMistakes } from '../../enterable-mistakes';

/** The answers that come from halving total first, with and without adding `change` afterwards. */
export function listHalfTotalMistakes(total: number, change: number): Mistake<number>[] {
  return keepEnterableMistakes([
    { answer: total / 2, feedback: 'That is half of the total, but the two amounts are not equal.' },
    {
      answer: total / 2 + change,
      feedback: 'That splits the total too soon. Make the two bars equal first.',
    },
  ]);
}
