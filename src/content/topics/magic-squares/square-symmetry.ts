import { getCellCenter, listCells, type GridLayout } from '../../../diagrams/grid';
import type { Point } from '../../../scene';

export const SYMMETRY_COUNT = 8;
const SIZE = 3;

/** Maps a cell index of a 3 x 3 grid. The bits of symmetryIndex flip the rows, flip the columns and transpose. */
export function transformIndex(cellIndex: number, symmetryIndex: number): number {
  const row = Math.floor(cellIndex / SIZE);
  const column = cellIndex % SIZE;
  const flippedRow = symmetryIndex & 1 ? SIZE - 1 - row : row;
  const flippedColumn = symmetryIndex & 2 ? SIZE - 1 - column : column;
  return symmetryIndex & 4 ? flippedColumn * SIZE + flippedRow : flippedRow * SIZE + flippedColumn;
}

/** The centres of a 3 x 3 grid's cells, in reading order. */
export function listSquareCenters(pitch: Pick<GridLayout, 'cellSize' | 'cellHeight'>): Point[] {
  const layout = { rowCount: SIZE, columnCount: SIZE, ...pitch };
  return listCells(layout).map((cell) => getCellCenter(layout, cell));
}
