import { getItem } from '../../../domain/lists';
import type { Line, NumberFigure } from './number-figure';

const PITCH = { x: 90, y: 58 };

export const PYRAMID_ROWS = [[0], [1, 2], [3, 4, 5]];
/** A brick, then the two that it stands on. */
const TOP = [0, 1, 2];
const LEFT = [1, 3, 4];
const RIGHT = [2, 4, 5];

export interface Deduction {
  bricks: Line;
  resultIndex: number;
}

/** The blanks of each puzzle in solving order. The last is the target. Stored params index this list. */
export const PYRAMID_PATTERNS: Deduction[][] = [
  [
    { bricks: LEFT, resultIndex: 4 },
    { bricks: RIGHT, resultIndex: 2 },
    { bricks: TOP, resultIndex: 0 },
  ],
  [
    { bricks: LEFT, resultIndex: 1 },
    { bricks: TOP, resultIndex: 2 },
    { bricks: RIGHT, resultIndex: 5 },
  ],
  [
    { bricks: TOP, resultIndex: 2 },
    { bricks: LEFT, resultIndex: 4 },
    { bricks: RIGHT, resultIndex: 5 },
  ],
  [
    { bricks: TOP, resultIndex: 2 },
    { bricks: RIGHT, resultIndex: 4 },
    { bricks: LEFT, resultIndex: 3 },
  ],
];

type PyramidParams = Record<'patternIndex' | 'isMirrored' | 'left' | 'middle' | 'right', number>;

/** left, middle and right are the values of the bottom row. */
export function createPyramid(params: PyramidParams): { figure: NumberFigure; deductions: Deduction[] } {
  const { patternIndex, isMirrored, left, middle, right } = params;
  const deductions = getItem(PYRAMID_PATTERNS, patternIndex);
  const direction = isMirrored ? -1 : 1;
  const figure: NumberFigure = {
    values: [left + 2 * middle + right, left + middle, middle + right, left, middle, right],
    centers: PYRAMID_ROWS.flatMap((bricks, row) =>
      bricks.map((_, column) => ({ x: direction * (column - row / 2) * PITCH.x, y: (row - 1) * PITCH.y })),
    ),
    blankIndexes: deductions.map(({ resultIndex }) => resultIndex),
    targetIndex: getItem(deductions, -1).resultIndex,
    cardSize: { width: 80, height: 46 },
  };
  return { figure, deductions };
}
