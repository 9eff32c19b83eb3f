import { getBounds, getShape } from '../scene';
import { buildBaseTenBlocks } from './base-ten-blocks';
import { buildCard } from './card';
import { buildPlaceValueChart } from './place-value-chart';
import { filterByIdPrefix } from './shape-ids';

describe('buildPlaceValueChart', () => {
  it('positions the first of two cards in the tens column', () => {
    const chart = buildPlaceValueChart({ cardRows: [[buildCard({ id: 'card', text: 4 }), null]] });

    expect(getShape(chart, 'card').x).toBe(getShape(chart, 'column-10').x);
  });

  it('keeps contents within their column', () => {
    const chart = buildPlaceValueChart({
      cardRows: [[null, null, null]],
      contents: [buildBaseTenBlocks(100, 9)],
    });
    const column = getShape(chart, 'column-100');
    const blocks = filterByIdPrefix(chart, 'block');

    expect(getBounds([column, ...blocks])).toEqual(getBounds([column]));
  });
});
