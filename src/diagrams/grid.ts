import { range } from 'es-toolkit';

import { createGroup, createLabel, createPath, createRect, createSprite, INK, TONES, WHITE } from '../scene';
import type { Motion, Point, Shape, SpriteName } from '../scene';

export interface Cell {
  row: number;
  column: number;
}

/** A grid is centred on (0, 0). */
export interface GridLayout {
  rowCount: number;
  columnCount: number;
  cellSize: number;
  /** Defaults to cellSize. */
  cellHeight?: number;
}

export interface CellContent extends Cell, Motion {
  /** Defaults to the cell's position. Content that keeps its id in another cell moves there. */
  id?: string;
  fill?: string;
  text?: string | number;
  textColor?: string;
  sprite?: SpriteName;
}

/** Lists the cells in reading order. */
export function listCells({ rowCount, columnCount }: Pick<GridLayout, 'rowCount' | 'columnCount'>): Cell[] {
  return range(rowCount).flatMap((row) => range(columnCount).map((column) => ({ row, column })));
}

/** Returns the cell at index in reading order. */
export function getCellByIndex(index: number, columnCount: number): Cell {
  return { row: Math.floor(index / columnCount), column: index % columnCount };
}

/** Returns the top left corner of a cell. row and column may equal rowCount and columnCount. */
export function getCellCorner(layout: GridLayout, { row, column }: Cell): Point {
  const { rowCount, columnCount, cellSize, cellHeight = cellSize } = layout;
  return { x: (column - columnCount / 2) * cellSize, y: (row - rowCount / 2) * cellHeight };
}

export function getCellCenter(layout: GridLayout, { row, column }: Cell): Point {
  return getCellCorner(layout, { row: row + 0.5, column: column + 0.5 });
}

function buildGridLines(id: string, layout: GridLayout): Shape {
  const { x: left, y: top } = getCellCorner(layout, { row: 0, column: 0 });
  const rowLines = range(layout.rowCount).map(
    (row) => `M${left} ${getCellCorner(layout, { row, column: 0 }).y}H${-left}`,
  );
  const columnLines = range(layout.columnCount).map(
    (column) => `M${getCellCorner(layout, { row: 0, column }).x} ${top}V${-top}`,
  );
  const stroke = TONES.grey.bright;
  const children = [
    createRect({ id: 'frame', width: -2 * left, height: -2 * top, fill: WHITE, stroke, strokeWidth: 2.5 }),
    createPath({ id: 'lines', data: [...rowLines, ...columnLines].join(''), stroke, strokeWidth: 1.5 }),
  ];
  return createGroup({ id, children, entrance: 'fade' });
}

interface GridProps {
  id: string;
  layout: GridLayout;
  cells?: readonly CellContent[];
}

/** The contents of cells, without grid lines. Fills are painted first, then sprites, then text. */
export function buildCells({ id, layout, cells = [] }: GridProps): Shape[] {
  const { cellSize: width, cellHeight: height = width } = layout;
  const shortSide = Math.min(width, height);
  const fills: Shape[] = [];
  const contents: Shape[] = [];
  for (const { fill, sprite, text, textColor = INK, ...cell } of cells) {
    const cellId = `${id}-${cell.id ?? `${cell.row}-${cell.column}`}`;
    const props = { ...cell, ...getCellCenter(layout, cell) };
    if (fill) {
      fills.push(createRect({ ...props, id: cellId, width: width - 2, height: height - 2, radius: 2, fill }));
    }
    if (sprite) {
      contents.push(createSprite({ ...props, id: `${cellId}-sprite`, name: sprite, size: shortSide * 0.82 }));
    }
    if (text !== undefined) {
      const fontSize = shortSide * 0.56;
      contents.push(createLabel({ ...props, id: `${cellId}-text`, text, fontSize, color: textColor }));
    }
  }
  return [...fills, ...contents];
}

export function buildGrid(props: GridProps): Shape[] {
  return [buildGridLines(props.id, props.layout), ...buildCells(props)];
}
