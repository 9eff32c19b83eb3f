import { range } from 'es-toolkit';

import type { CubeSide, Position } from '../../../diagrams/cube-layout';
import { listCubes, type HeightMap } from '../../../diagrams/cube-stack';
import type { Cell } from '../../../diagrams/grid';
import { measureStack } from './height-map';

const VIEW_COLUMN_COUNT = 3;

/** One square of a flat view, and the nearest cube that shows it. */
export interface ViewSquare extends Cell {
  cube: Position;
}

/** A viewer on the right has the front row on their left. */
export function getViewColumn({ row, column }: Cell, side: CubeSide): number {
  return side === 'right' ? VIEW_COLUMN_COUNT - 1 - row : column;
}

/** Row 0 of a view from the top is the back row. */
export function listViewSquares(heights: HeightMap, side: CubeSide): ViewSquare[] {
  const { levelCount } = measureStack(heights);
  const squaresByCell = new Map<string, ViewSquare>();
  // Paint order ends with the nearest cube, which replaces the cubes behind it.
  for (const cube of listCubes(heights, 'grey')) {
    const row = side === 'top' ? cube.row : levelCount - 1 - cube.level;
    const column = getViewColumn(cube, side);
    squaresByCell.set(`${row}-${column}`, { row, column, cube });
  }
  return [...squaresByCell.values()];
}

export function countSquaresByColumn(squares: readonly Cell[]): number[] {
  return range(VIEW_COLUMN_COUNT).map(
    (column) => squares.filter((square) => square.column === column).length,
  );
}
