import { countBy, range } from 'es-toolkit';

import { createRect, getBounds, getHeight } from '../../../scene';
import { arrangeTallyRows } from './tally-layout';

function createSquares(count, size) {
  return range(count).map((index) =>
    createRect({ id: `square-${size}-${index}`, width: size, height: size }),
  );
}

describe('arrangeTallyRows', () => {
  it('wraps a wide row evenly onto more lines', () => {
    const [{ talliedShapes }] = arrangeTallyRows([createSquares(12, 36)]);

    expect(Object.values(countBy(talliedShapes, ({ y }) => y))).toEqual([6, 6]);
  });

  it('keeps the scale of a wide row', () => {
    const [wideRow] = arrangeTallyRows([createSquares(12, 36)]);
    const [narrowRow] = arrangeTallyRows([createSquares(2, 36)]);

    expect(wideRow.talliedShapes[0].scaleX).toBe(narrowRow.talliedShapes[0].scaleX);
  });

  it('scales tall rows down to the maximum height', () => {
    const rows = arrangeTallyRows([createSquares(9, 100), createSquares(4, 140)]);

    const height = getHeight(getBounds(rows.flatMap((row) => row.talliedShapes)));
    expect(height).toBeLessThanOrEqual(186);
  });
});
