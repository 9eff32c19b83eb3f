import { chunk, intersectionBy, range } from 'es-toolkit';

import type { Cell, GridLayout } from '../../../diagrams/grid';
import type { Matchstick } from '../../../diagrams/matchstick';
import { listCellSticks, listSquareSticks, subtractSticks } from '../../../diagrams/matchstick-figure';
import { subtractCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';

export const PATH_LAYOUT: GridLayout = { rowCount: 3, columnCount: 7, cellSize: 42 };
/** One row at which the path starts, and one at which it leaves each of the 4 even columns. */
export const PATH_COUNT = PATH_LAYOUT.rowCount ** 5;

/**
 * Lists the cells of a path from the left to the right of PATH_LAYOUT. The base-3 digits of pathIndex are its
 * rows. Each odd column has a single cell, so the sticks form no square larger than one cell.
 */
export function listPathCells(pathIndex: number): Cell[] {
  const { rowCount, columnCount } = PATH_LAYOUT;
  function getRow(digitIndex: number): number {
    return Math.floor(pathIndex / rowCount ** digitIndex) % rowCount;
  }
  return range(columnCount).flatMap((column) => {
    const entryRow = getRow(Math.ceil(column / 2));
    const exitRow = getRow(Math.floor(column / 2) + 1);
    const direction = exitRow < entryRow ? -1 : 1;
    return range(entryRow, exitRow + direction, direction).map((row) => ({ row, column }));
  });
}

/** Opens the first brokenCount cells: the shared stick of each pair, and an outer stick of an unpaired cell. */
export function listBreakingSticks(cells: readonly Cell[], brokenCount: number): Matchstick[] {
  return chunk(cells.slice(0, brokenCount), 2).map((group) => {
    const sticks = listSquareSticks(PATH_LAYOUT, getItem(group, 0));
    const partner = group[1];
    const candidates = partner
      ? intersectionBy(sticks, listSquareSticks(PATH_LAYOUT, partner), (stick) => stick.id)
      : subtractSticks(sticks, listCellSticks(PATH_LAYOUT, subtractCells(cells, group)));
    return getItem(candidates, 0);
  });
}
