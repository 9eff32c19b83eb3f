import { buildCard } from '../../../diagrams/card';
import { arrangeRow } from '../../../diagrams/token-row';
import { createLabel, type Shape } from '../../../scene';

/** Up to 7 terms on cards, with plus signs between them. */
export function buildSumCards(terms: readonly number[]): Shape[] {
  const size = terms.length > 5 ? { width: 29, height: 40 } : { width: 44, height: 54 };
  const tokens = terms.flatMap((term, index) => [
    createLabel({ id: `plus-${index}`, text: '+' }),
    buildCard({ id: `term-${index}`, text: term, tone: 'blue', ...size }),
  ]);
  return arrangeRow(tokens.slice(1), 2);
}
