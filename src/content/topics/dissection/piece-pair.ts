import type { Cell } from '../../../diagrams/grid';
import {
  formatPolyomino,
  normalizePolyomino,
  subtractCells,
  translateCells,
  type Polyomino,
} from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';

export interface PiecePair {
  /** formatPolyomino(cells). */
  id: string;
  cells: Cell[];
  leftCells: Cell[];
  rightCells: Cell[];
}

/** Slides `right` leftwards, rowOffset rows below `left`, until the two touch. They must share a row. */
export function joinPieces(left: Polyomino, right: Polyomino, rowOffset: number): PiecePair {
  const leftCells = translateCells(left, { row: Math.max(0, -rowOffset) });
  const loweredCells = translateCells(right, { row: Math.max(0, rowOffset) });
  const clearances = leftCells.flatMap((leftCell) =>
    loweredCells.filter(({ row }) => row === leftCell.row).map(({ column }) => leftCell.column - column + 1),
  );
  const rightCells = translateCells(loweredCells, { column: Math.max(...clearances) });
  const cells = [...leftCells, ...rightCells];
  return { id: formatPolyomino(cells), cells, leftCells, rightCells };
}

/** Returns whether translations of the two pieces cover `cells` exactly. Both pieces are in reading order. */
export function canCover(cells: Polyomino, first: Polyomino, second: Polyomino): boolean {
  const target = normalizePolyomino(cells);
  const corner = getItem(target, 0);
  // The first cell of the target has to be the first cell of one of the pieces.
  function fitsAtCorner(piece: Polyomino, otherPiece: Polyomino): boolean {
    const { row, column } = getItem(piece, 0);
    const gap = subtractCells(
      target,
      translateCells(piece, { row: corner.row - row, column: corner.column - column }),
    );
    return gap.length === otherPiece.length && formatPolyomino(gap) === formatPolyomino(otherPiece);
  }
  return fitsAtCorner(first, second) || fitsAtCorner(second, first);
}
