import { partition, range } from 'es-toolkit';

import { listCells, type Cell } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';

export const STAR_GRID_SIZE = { rowCount: 3, columnCount: 4 };

interface StarPattern {
  /** '*' is a star, '.' an empty cell and 'x' a cell that is shown to be empty. The first row is asked for. */
  rows: string[];
  /** A shortest sequence of lines that decides the first row: digits are rows and letters are columns. */
  lineOrder: string;
}

/** Without the 'x' cells, the stars of a determined row would always be in the columns with the highest counts. */
export const STAR_PATTERNS: StarPattern[] = [
  { rows: ['**..', 'x**.', 'x***'], lineOrder: 'ba1' },
  { rows: ['**..', 'x***', '*x**'], lineOrder: 'ab1' },
  { rows: ['**..', 'x*.*', 'x**.'], lineOrder: 'ba1' },
  { rows: ['***.', '..*.', 'xx**'], lineOrder: '3d1' },
  { rows: ['***.', '..*x', 'x***'], lineOrder: '3d1' },
  { rows: ['***.', 'x***', 'x***'], lineOrder: '23d1' },
  { rows: ['***.', 'x***', '*x**'], lineOrder: '23d1' },
  { rows: ['**..', 'xx**', '.*..'], lineOrder: '2cd1' },
  { rows: ['**..', '.*x.', '*x**'], lineOrder: '3cd1' },
  { rows: ['**..', '.*x.', 'x***'], lineOrder: '3cd1' },
];

const ROW_SYMBOLS = '123';
const COLUMN_SYMBOLS = 'abcd';

export type Axis = 'row' | 'column';

export interface StarCell extends Cell {
  hasStar: boolean;
  isGiven: boolean;
}

/** A line whose undecided cells all hold a star, or all hold none. */
export interface LineDeduction {
  axis: Axis;
  lineIndex: number;
  cells: StarCell[];
}

export interface StarPuzzle {
  cells: StarCell[];
  askedRow: number;
  deductions: LineDeduction[];
}

/** Row `index` of the puzzle is row rowOrder[index] of the pattern, and likewise for the columns. */
export function createStarPuzzle(
  { rows, lineOrder }: StarPattern,
  rowOrder: readonly number[],
  columnOrder: readonly number[],
): StarPuzzle {
  const cells = listCells(STAR_GRID_SIZE).map((cell) => {
    const symbol = getItem(rows, getItem(rowOrder, cell.row)).charAt(getItem(columnOrder, cell.column));
    return { ...cell, hasStar: symbol === '*', isGiven: symbol === 'x' };
  });
  let undecidedCells = cells.filter((cell) => !cell.isGiven);
  const deductions = [...lineOrder].map((symbol): LineDeduction => {
    const axis = ROW_SYMBOLS.includes(symbol) ? 'row' : 'column';
    const lineIndex =
      axis === 'row'
        ? rowOrder.indexOf(ROW_SYMBOLS.indexOf(symbol))
        : columnOrder.indexOf(COLUMN_SYMBOLS.indexOf(symbol));
    const [lineCells, otherCells] = partition(undecidedCells, (cell) => cell[axis] === lineIndex);
    undecidedCells = otherCells;
    return { axis, lineIndex, cells: lineCells };
  });
  return { cells, askedRow: rowOrder.indexOf(0), deductions };
}

export function countStars(cells: readonly StarCell[], axis: Axis): number[] {
  const lineCount = axis === 'row' ? STAR_GRID_SIZE.rowCount : STAR_GRID_SIZE.columnCount;
  return range(lineCount).map((index) => cells.filter((cell) => cell[axis] === index && cell.hasStar).length);
}
