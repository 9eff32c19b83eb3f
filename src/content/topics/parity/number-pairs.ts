import { buildDotPairs } from '../../../diagrams/pairs';
import { createLabel, stackHorizontally, stackVertically, type Shape } from '../../../scene';
import { formatParity } from './parity';

/** Different numbers side by side as paired dots, each above a caption such as "5 is odd". */
export function buildNumberPairs(values: readonly number[], pitch: number): Shape[] {
  const blocks = values.map((count) => {
    const caption = createLabel({
      id: `caption-${count}`,
      text: `${count} is ${formatParity(count)}`,
      fontSize: 19,
    });
    return stackVertically([buildDotPairs({ id: `number-${count}`, count, pitch }), [caption]], 8);
  });
  return stackHorizontally(blocks, pitch);
}
