import { uniqBy } from 'es-toolkit';

import { createStarPuzzle, STAR_PATTERNS } from './star-grid';

describe.each(STAR_PATTERNS)('createStarPuzzle with rows $rows', (pattern) => {
  const { askedRow, deductions } = createStarPuzzle(pattern, [2, 0, 1], [1, 3, 0, 2]);

  it('decides only stars or only empty cells in each deduction', () => {
    const valueCounts = deductions.map(({ cells }) => uniqBy(cells, (cell) => cell.hasStar).length);

    expect(valueCounts).toEqual(deductions.map(() => 1));
  });

  it('decides every cell of askedRow', () => {
    const decidedCells = deductions.flatMap(({ cells }) => cells);

    expect(decidedCells.filter(({ row }) => row === askedRow)).toHaveLength(4);
  });
});
