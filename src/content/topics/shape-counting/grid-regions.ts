import { getCellCorner, listCells, type Cell, type GridLayout } from '../../../diagrams/grid';
import { buildLineFigure } from '../../../diagrams/line-figure';
import { listRectangleCorners, type Region } from '../../../diagrams/polygon-regions';
import { translateCells } from '../../../diagrams/polyomino';
import { getPointBounds, type Point, type Shape } from '../../../scene';

function listCellCorners(layout: GridLayout, cell: Cell): Point[] {
  const { x: left, y: top } = getCellCorner(layout, cell);
  return listRectangleCorners({ left, top, right: left + layout.cellSize, bottom: top + layout.cellSize });
}

export function buildCellFigure(layout: GridLayout, cells: Cell[]): Shape {
  return buildLineFigure({
    id: 'figure',
    pieces: cells.map((cell) => listCellCorners(layout, cell)),
    tone: 'green',
  });
}

/** Lists the cells of every block of rowCount by columnCount cells within the layout. */
export function listBlocks(layout: GridLayout, rowCount: number, columnCount: number): Cell[][] {
  const offsets = listCells({
    rowCount: layout.rowCount - rowCount + 1,
    columnCount: layout.columnCount - columnCount + 1,
  });
  return offsets.map((offset) => translateCells(listCells({ rowCount, columnCount }), offset));
}

export function createBlockRegion(layout: GridLayout, block: Cell[]): Region {
  const pieces = block.map((cell) => listCellCorners(layout, cell));
  return { outline: listRectangleCorners(getPointBounds(pieces.flat())), pieces };
}
