import type { Shape } from '../../../scene';
import { buildNumberFigure } from './number-figure';

const DIAGONALS = [
  [0, 2, 4],
  [1, 2, 3],
];

export const tile: Shape[] = buildNumberFigure(
  {
    values: [2, 4, 5, 6, 8],
    centers: [
      { x: -72, y: -28 },
      { x: 72, y: -28 },
      { x: 0, y: 0 },
      { x: -72, y: 28 },
      { x: 72, y: 28 },
    ],
    blankIndexes: [2],
    targetIndex: 2,
    connectors: DIAGONALS,
  },
  { highlightedLines: DIAGONALS },
);
