import { difference, range, sortBy } from 'es-toolkit';

import { getCellByIndex, type Cell } from '../../../diagrams/grid';
import { getItem, getPermutation } from '../../../domain/lists';

export const SUDOKU_SIZE = 4;
export const SUDOKU_NUMBERS = [1, 2, 3, 4];
export const SUDOKU_INDEXES = range(SUDOKU_SIZE ** 2);

/**
 * Puzzles with one solution. Each cell of solvingOrder has three different numbers among its peers once the
 * earlier ones are filled. The last is the target, which no single deduction gives.
 */
export const SUDOKU_PATTERNS = [
  { solution: '1234342121434312', givenIndexes: [1, 3, 7, 10, 13, 14], solvingOrder: [9, 8] },
  { solution: '1234432124133142', givenIndexes: [0, 6, 9, 10, 12, 15], solvingOrder: [11, 3] },
  { solution: '1234341241232341', givenIndexes: [0, 1, 2, 9, 14], solvingOrder: [10, 11] },
  { solution: '1234431234212143', givenIndexes: [4, 7, 12, 14, 15], solvingOrder: [13, 5] },
  { solution: '1234342143122143', givenIndexes: [1, 7, 8, 12, 15], solvingOrder: [11, 10] },
  { solution: '1234341241232341', givenIndexes: [2, 3, 5, 8, 9, 14], solvingOrder: [10, 6, 7] },
  { solution: '1234431221433421', givenIndexes: [5, 7, 8, 10, 15], solvingOrder: [6, 4, 0] },
  { solution: '1234341241232341', givenIndexes: [0, 1, 2, 12, 15], solvingOrder: [14, 13, 8] },
];

/** The permutations of rows or columns that keep each box together. */
export const LINE_ORDERS = ['0123', '1023', '0132', '1032', '2301', '3201', '2310', '3210'];

export interface Sudoku {
  values: number[];
  blankIndexes: number[];
  solvingOrder: number[];
  targetIndex: number;
}

type SudokuParams = Record<
  'patternIndex' | 'rowOrderIndex' | 'columnOrderIndex' | 'isTransposed' | 'numberOrderIndex',
  number
>;

export function getSudokuCell(index: number): Cell {
  return getCellByIndex(index, SUDOKU_SIZE);
}

function getBoxIndex({ row, column }: Cell): number {
  return 2 * Math.floor(row / 2) + Math.floor(column / 2);
}

/** The other cells of the same row, column or box. */
export function listPeerIndexes(index: number): number[] {
  const cell = getSudokuCell(index);
  return SUDOKU_INDEXES.filter((otherIndex) => {
    const other = getSudokuCell(otherIndex);
    return (
      otherIndex !== index &&
      (other.row === cell.row || other.column === cell.column || getBoxIndex(other) === getBoxIndex(cell))
    );
  });
}

export function createSudoku(params: SudokuParams): Sudoku {
  const pattern = getItem(SUDOKU_PATTERNS, params.patternIndex);
  const numbers = getPermutation(SUDOKU_NUMBERS, params.numberOrderIndex);

  function permuteIndex(index: number): number {
    const cell = getSudokuCell(index);
    const row = Number(getItem(LINE_ORDERS, params.rowOrderIndex)[cell.row]);
    const column = Number(getItem(LINE_ORDERS, params.columnOrderIndex)[cell.column]);
    return params.isTransposed ? column * SUDOKU_SIZE + row : row * SUDOKU_SIZE + column;
  }

  const cells = [...pattern.solution].map((digit, index) => ({
    index: permuteIndex(index),
    value: getItem(numbers, Number(digit) - 1),
  }));
  const solvingOrder = pattern.solvingOrder.map(permuteIndex);
  return {
    values: sortBy(cells, ['index']).map(({ value }) => value),
    blankIndexes: difference(SUDOKU_INDEXES, pattern.givenIndexes.map(permuteIndex)),
    solvingOrder,
    targetIndex: getItem(solvingOrder, -1),
  };
}
