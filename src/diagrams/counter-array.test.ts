import { listDrawnParts } from '../../test/drawn-parts';
import { buildCounterArray, buildRowTotals, splitCounterArray } from './counter-array';

const array = { id: 'array', rowCount: 3, columnCount: 2, pitch: 20, tone: 'blue' } as const;

function listCounterPositions(shapes) {
  return listDrawnParts(shapes, /^counter/).map(({ x, y }) => ({ x, y }));
}

describe('splitCounterArray', () => {
  it('keeps every counter position when gap is 0', () => {
    const parts = splitCounterArray(array, { topRowCount: 2, gap: 0, bottomTone: 'pink' });

    expect(listCounterPositions(parts)).toEqual(listCounterPositions([buildCounterArray(array)]));
  });

  it('inserts gap below row topRowCount', () => {
    const parts = splitCounterArray(array, { topRowCount: 2, gap: 10, bottomTone: 'pink' });

    expect(listCounterPositions(parts).map(({ y }) => y)).toEqual([-25, -25, -5, -5, 25, 25]);
  });
});

describe('buildRowTotals', () => {
  it('aligns each total with its row', () => {
    expect(buildRowTotals(array).map(({ y }) => y)).toEqual([-20, 0, 20]);
  });
});
