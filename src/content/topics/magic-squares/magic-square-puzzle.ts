import { range, without } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import type { Line, NumberFigure } from './number-figure';
import { listSquareCenters, transformIndex } from './square-symmetry';

/**
 * The cells of fullLine are given, and so is the cell at extraIndex. helperLine then has one blank, at
 * helperIndex. Filling it leaves one blank in targetLine, at targetIndex.
 */
export const SQUARE_PATTERNS = [
  {
    fullLine: [0, 1, 2],
    extraIndex: 3,
    helperLine: [0, 3, 6],
    helperIndex: 6,
    targetLine: [2, 4, 6],
    targetIndex: 4,
  },
  {
    fullLine: [0, 1, 2],
    extraIndex: 4,
    helperLine: [2, 4, 6],
    helperIndex: 6,
    targetLine: [0, 3, 6],
    targetIndex: 3,
  },
  {
    fullLine: [0, 4, 8],
    extraIndex: 1,
    helperLine: [0, 1, 2],
    helperIndex: 2,
    targetLine: [2, 5, 8],
    targetIndex: 5,
  },
  {
    fullLine: [0, 4, 8],
    extraIndex: 2,
    helperLine: [0, 1, 2],
    helperIndex: 1,
    targetLine: [1, 4, 7],
    targetIndex: 7,
  },
  {
    fullLine: [3, 4, 5],
    extraIndex: 0,
    helperLine: [0, 4, 8],
    helperIndex: 8,
    targetLine: [2, 5, 8],
    targetIndex: 2,
  },
];

interface MagicSquare {
  figure: NumberFigure;
  total: number;
  fullLine: Line;
  helperLine: Line;
  helperIndex: number;
  targetLine: Line;
}

type MagicSquareParams = Record<'center' | 'topLeft' | 'topRight' | 'patternIndex' | 'symmetryIndex', number>;

/** The centre and two corners fix a magic square, because opposite cells add up to twice the centre. */
function listMagicValues({ center, topLeft, topRight }: MagicSquareParams): number[] {
  const firstCells = [topLeft, 3 * center - topLeft - topRight, topRight, center + topRight - topLeft];
  const oppositeCells = firstCells.map((value) => 2 * center - value).reverse();
  return [...firstCells, center, ...oppositeCells];
}

export function createMagicSquare(params: MagicSquareParams): MagicSquare {
  const { center, patternIndex, symmetryIndex } = params;
  const pattern = getItem(SQUARE_PATTERNS, patternIndex);

  function transformLine(line: Line): Line {
    return line.map((index) => transformIndex(index, symmetryIndex)).sort((first, second) => first - second);
  }

  const values = listMagicValues(params);
  return {
    figure: {
      values,
      centers: listSquareCenters({ cellSize: 58 }),
      blankIndexes: without(
        range(values.length),
        ...transformLine([...pattern.fullLine, pattern.extraIndex]),
      ),
      targetIndex: transformIndex(pattern.targetIndex, symmetryIndex),
      cardSize: { width: 48, height: 46 },
      character: 'Rabbit',
    },
    total: 3 * center,
    fullLine: transformLine(pattern.fullLine),
    helperLine: transformLine(pattern.helperLine),
    helperIndex: transformIndex(pattern.helperIndex, symmetryIndex),
    targetLine: transformLine(pattern.targetLine),
  };
}
