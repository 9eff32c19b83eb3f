import { range } from 'es-toolkit';

import { listCells, type Cell } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';

export const STAR_GRID_SIZE = { rowCount: 3, columnCount: 4 };

export type Axis = 'row' | 'column';

export interface StarCell extends Cell {
  hasStar: boolean;
}

/** Parallel lines whose free cells all hold a star, or all hold none. */
export interface LineDeduction {
  axis: Axis;
  lineIndexes: number[];
  hasStar: boolean;
  cells: StarCell[];
}

const RULES: Pick<LineDeduction, 'axis' | 'hasStar'>[] = [
  { axis: 'row', hasStar: true },
  { axis: 'column', hasStar: true },
  { axis: 'column', hasStar: false },
  { axis: 'row', hasStar: false },
];

/** Every row fills its columns in the order of columnRanks, so the row and column counts determine the grid. */
export function createStarCells(rowCounts: readonly number[], columnRanks: readonly number[]): StarCell[] {
  return listCells(STAR_GRID_SIZE).map(({ row, column }) => ({
    row,
    column,
    hasStar: getItem(columnRanks, column) < getItem(rowCounts, row),
  }));
}

export function countStars(cells: readonly StarCell[], axis: Axis): number[] {
  const lineCount = axis === 'row' ? STAR_GRID_SIZE.rowCount : STAR_GRID_SIZE.columnCount;
  return range(lineCount).map((index) => cells.filter((cell) => cell[axis] === index && cell.hasStar).length);
}

/** Lists the deductions that decide freeCells, up to the one that completes askedRow. */
export function listLineDeductions(freeCells: readonly StarCell[], askedRow: number): LineDeduction[] {
  if (freeCells.every((cell) => cell.row !== askedRow)) return [];
  const candidates = RULES.map(({ axis, hasStar }) => {
    const mixedLines = new Set(
      freeCells.filter((cell) => cell.hasStar !== hasStar).map((cell) => cell[axis]),
    );
    const cells = freeCells.filter((cell) => !mixedLines.has(cell[axis]));
    return { axis, hasStar, cells, lineIndexes: [...new Set(cells.map((cell) => cell[axis]))] };
  });
  const deduction = getItem(
    candidates.filter(({ cells }) => cells.length > 0),
    0,
  );
  return [
    deduction,
    ...listLineDeductions(
      freeCells.filter((cell) => !deduction.cells.includes(cell)),
      askedRow,
    ),
  ];
}
