import { sortBy } from 'es-toolkit';

import type { Cell } from '../../../diagrams/grid';
import { measurePolyomino, type Polyomino } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { buildTurnArrow, rotateShape } from '../../../diagrams/rigid-motion';
import { getItem } from '../../../domain/lists';
import { createGroup, type Shape } from '../../../scene';

function countNeighbors(cells: Polyomino, { row, column }: Cell): number {
  return cells.filter((cell) => Math.abs(cell.row - row) + Math.abs(cell.column - column) === 1).length;
}

/** A rotated piece in which the cell with the fewest neighbours is blue. cells must be normalized. */
export function buildMarkedPiece(cells: Polyomino, quarterTurnCount: number): Shape[] {
  const layout = { ...measurePolyomino(cells), cellSize: 36 };
  const markedCell = getItem(sortBy(cells, [(cell) => countNeighbors(cells, cell)]), 0);
  const children = [
    buildPiece({ id: 'cells', cells, layout, tone: 'orange' }),
    buildPiece({ id: 'marked-cell', cells: [markedCell], layout, tone: 'blue' }),
  ];
  return [
    rotateShape(createGroup({ id: 'piece', children }), quarterTurnCount),
    ...buildTurnArrow('arrow', 86),
  ];
}
