import { buildCells, getCellCenter, listCells, type Cell, type GridLayout } from '../../../diagrams/grid';
import {
  createGroup,
  createRect,
  createSprite,
  TONES,
  WHITE,
  type Shape,
  type SpriteName,
} from '../../../scene';
import { isOdd } from './parity';

const LAYOUT: GridLayout = { rowCount: 3, columnCount: 6, cellSize: 50 };
const LINE_COLOR = '#B9814A';

export const BOARD_CELLS = listCells(LAYOUT);

export function getCellColorName({ row, column }: Cell): 'yellow' | 'white' {
  return isOdd(row + column) ? 'white' : 'yellow';
}

export function buildPlainBoard(): Shape {
  const cells = BOARD_CELLS.map((cell) => ({ ...cell, fill: TONES.yellow.tint }));
  const background = createRect({
    id: 'background',
    width: LAYOUT.columnCount * LAYOUT.cellSize,
    height: LAYOUT.rowCount * LAYOUT.cellSize,
    fill: LINE_COLOR,
    stroke: LINE_COLOR,
  });
  const children = [background, ...buildCells({ id: 'cell', layout: LAYOUT, cells })];
  return createGroup({ id: 'board', children, entrance: 'fade' });
}

/** The white cells are a separate shape, so that they fade in on the plain board. */
export function buildCheckerboard(): Shape[] {
  const whiteCells = BOARD_CELLS.filter((cell) => getCellColorName(cell) === 'white');
  const cells = whiteCells.map((cell) => ({ ...cell, fill: WHITE }));
  const children = buildCells({ id: 'cell', layout: LAYOUT, cells });
  return [buildPlainBoard(), createGroup({ id: 'white-cells', children, entrance: 'fade' })];
}

export function buildBoardSprite(name: SpriteName, cell: Cell): Shape {
  return createSprite({ id: name, name, size: 42, ...getCellCenter(LAYOUT, cell) });
}
