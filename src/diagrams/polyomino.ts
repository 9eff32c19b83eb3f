import { groupBy, range, sortBy } from 'es-toolkit';

import type { Cell, GridLayout } from './grid';

/** Squares of a grid, in any order. */
export type Polyomino = readonly Cell[];

/** Reads the cells that hold `symbol` in a pattern such as '##./.##', in which '/' separates rows. */
export function parsePolyomino(pattern: string, symbol = '#'): Cell[] {
  return pattern
    .split('/')
    .flatMap((line, row) =>
      [...line].flatMap((character, column) => (character === symbol ? [{ row, column }] : [])),
    );
}

export function includesCell(cells: Polyomino, { row, column }: Cell): boolean {
  return cells.some((cell) => cell.row === row && cell.column === column);
}

export function subtractCells(cells: Polyomino, removedCells: Polyomino): Cell[] {
  return cells.filter((cell) => !includesCell(removedCells, cell));
}

export function translateCells(cells: Polyomino, { row = 0, column = 0 }: Partial<Cell>): Cell[] {
  return cells.map((cell) => ({ row: cell.row + row, column: cell.column + column }));
}

/** Moves the cells against row 0 and column 0, and lists them in reading order. */
export function normalizePolyomino(cells: Polyomino): Cell[] {
  const row = -Math.min(...cells.map((cell) => cell.row));
  const column = -Math.min(...cells.map((cell) => cell.column));
  return translateCells(cells, { row, column }).sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );
}

export function measurePolyomino(cells: Polyomino): Pick<GridLayout, 'rowCount' | 'columnCount'> {
  const rows = cells.map((cell) => cell.row);
  const columns = cells.map((cell) => cell.column);
  return {
    rowCount: Math.max(...rows) - Math.min(...rows) + 1,
    columnCount: Math.max(...columns) - Math.min(...columns) + 1,
  };
}

/** The inverse of parsePolyomino. Two polyominoes have the same pattern when one is a translation of the other. */
export function formatPolyomino(cells: Polyomino): string {
  const { rowCount, columnCount } = measurePolyomino(cells);
  const indexes = new Set(normalizePolyomino(cells).map(({ row, column }) => row * columnCount + column));
  const lines = range(rowCount).map((row) =>
    range(columnCount).map((column) => (indexes.has(row * columnCount + column) ? '#' : '.')),
  );
  return lines.map((line) => line.join('')).join('/');
}

/** Rotates clockwise about cell (0, 0) by a non-negative number of quarter turns. Keeps the order of cells. */
export function rotateCells(cells: Polyomino, quarterTurnCount: number): Polyomino {
  if (quarterTurnCount === 0) return cells;
  return rotateCells(cells, quarterTurnCount - 1).map(({ row, column }) => ({ row: column, column: -row }));
}

/** As rotateCells, but the result is normalized. */
export function rotatePolyomino(cells: Polyomino, quarterTurnCount: number): Cell[] {
  return normalizePolyomino(rotateCells(cells, quarterTurnCount));
}

/** Reverses the columns of a grid that has columnCount columns. */
export function mirrorCells(cells: Polyomino, columnCount: number): Cell[] {
  return cells.map(({ row, column }) => ({ row, column: columnCount - 1 - column }));
}

/** A text alternative that lists the occupied columns of each row. */
export function describeCells(cells: Polyomino): string {
  const rows = Object.entries(groupBy(sortBy(cells, ['column']), (cell) => cell.row + 1));
  return rows
    .map(([row, rowCells]) => `Row ${row}: column ${rowCells.map((cell) => cell.column + 1).join(', ')}.`)
    .join(' ');
}
