import type { NumberFigure } from './number-figure';

export const MIDDLE_INDEX = 1;
export const BOTTOM_INDEX = 4;
export const ACROSS_LINE = [0, MIDDLE_INDEX, 2];
export const DOWN_LINE = [3, MIDDLE_INDEX, BOTTOM_INDEX];

/** The rocket's number lock, which the story, the idea and the mistake share. */
export const LOCK: NumberFigure = {
  values: [2, 3, 5, 1, 6],
  centers: [
    { x: -64, y: 0 },
    { x: 0, y: 0 },
    { x: 64, y: 0 },
    { x: 0, y: -56 },
    { x: 0, y: 56 },
  ],
  blankIndexes: [MIDDLE_INDEX, BOTTOM_INDEX],
  targetIndex: BOTTOM_INDEX,
  connectors: [ACROSS_LINE, DOWN_LINE],
  total: 10,
};
