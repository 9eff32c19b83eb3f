import { countBy } from 'es-toolkit';

import { buildAcornRows } from './acorn-rows';

const model = {
  rows: [
    { name: 'Bear', startCount: 6, endCount: 4 },
    { name: 'Mouse', startCount: 2, endCount: 4 },
  ],
  columnCount: 6,
};

function listAcorns(movedCount) {
  return buildAcornRows(model, movedCount).filter(({ id }) => id.includes('-acorn-'));
}

describe('buildAcornRows', () => {
  it.each([
    { movedCount: 0, expectedCounts: [6, 2] },
    { movedCount: 1, expectedCounts: [5, 3] },
    { movedCount: 2, expectedCounts: [4, 4] },
  ])('has rows of $expectedCounts when movedCount is $movedCount', ({ movedCount, expectedCounts }) => {
    expect(Object.values(countBy(listAcorns(movedCount), ({ y }) => y))).toEqual(expectedCounts);
  });

  it('keeps the id of an acorn that moves to another row', () => {
    expect(listAcorns(2).map(({ id }) => id)).toEqual(listAcorns(0).map(({ id }) => id));
  });
});
