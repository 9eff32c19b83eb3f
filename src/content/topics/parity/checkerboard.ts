import { buildGrid, getCellCenter, listCells, type Cell, type GridLayout } from '../../../diagrams/grid';
import { createGroup, createSprite, TONES, WHITE, type Shape, type SpriteName } from '../../../scene';
import { isOdd } from './parity';

const LAYOUT: GridLayout = { rowCount: 3, columnCount: 6, cellSize: 50 };

export const BOARD_CELLS = listCells(LAYOUT);

export function getCellColorName({ row, column }: Cell): 'yellow' | 'white' {
  return isOdd(row + column) ? 'white' : 'yellow';
}

export function buildCheckerboard(): Shape {
  const cells = BOARD_CELLS.map((cell) => ({
    ...cell,
    fill: getCellColorName(cell) === 'white' ? WHITE : TONES.yellow.tint,
  }));
  return createGroup({
    id: 'board',
    children: buildGrid({ id: 'grid', layout: LAYOUT, cells }),
    entrance: 'fade',
  });
}

export function buildBoardSprite(name: SpriteName, cell: Cell): Shape {
  return createSprite({ id: name, name, size: 42, ...getCellCenter(LAYOUT, cell) });
}
