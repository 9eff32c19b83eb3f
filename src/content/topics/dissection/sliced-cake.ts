import { range } from 'es-toolkit';

import { listCells, type GridLayout } from '../../../diagrams/grid';
import { subtractCells } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import type { Shape } from '../../../scene';

/** A rectangle that holds acrossCount x downCount copies of the slice in its top left corner. */
interface SlicedCake {
  layout: GridLayout;
  sliceWidth: number;
  sliceHeight: number;
  acrossCount: number;
  downCount: number;
  pieceCount: number;
}

function buildSlice({ layout, sliceWidth, sliceHeight }: SlicedCake, isTinted = false): Shape {
  return buildPiece({
    id: 'slice',
    cells: listCells({ rowCount: sliceHeight, columnCount: sliceWidth }),
    layout,
    tone: 'pink',
    isTinted,
  });
}

/** The cake in pieceCount pieces: single columns on the right, the remainder, and the slice. */
export function buildCake(cake: SlicedCake): Shape[] {
  const { layout, sliceWidth, sliceHeight, pieceCount } = cake;
  const plainCells = listCells(layout).filter(
    ({ row, column }) => row >= sliceHeight || column >= sliceWidth,
  );
  const strips = range(1, pieceCount - 1).map((offset) =>
    plainCells.filter(({ column }) => column === layout.columnCount - offset),
  );
  const plainPieces = [...strips, subtractCells(plainCells, strips.flat())].map((cells, index) =>
    buildPiece({ id: `piece-${index}`, cells, layout, tone: 'yellow', isTinted: true }),
  );
  return [...plainPieces, buildSlice(cake)];
}

/** The same copies of the slice, first on top of the slice and then covering the cake. */
export function buildCopies(cake: SlicedCake): { stackedCopies: Shape[]; spreadCopies: Shape[] } {
  const { layout, sliceWidth, sliceHeight, acrossCount, downCount } = cake;
  const slice = buildSlice(cake);
  const paleSlice = buildSlice(cake, true);
  const spreadCopies = listCells({ rowCount: downCount, columnCount: acrossCount }).map(
    ({ row, column }, index) => ({
      ...(index === 0 ? slice : paleSlice),
      id: `copy-${index}`,
      x: slice.x + column * sliceWidth * layout.cellSize,
      y: slice.y + row * sliceHeight * layout.cellSize,
      sequenceIndex: index,
    }),
  );
  const stackedCopies = spreadCopies.map((copy): Shape => ({
    ...copy,
    x: slice.x,
    y: slice.y,
    entrance: 'fade',
    sequenceIndex: 0,
  }));
  return { stackedCopies, spreadCopies };
}
