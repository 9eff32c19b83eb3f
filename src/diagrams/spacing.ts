import { range } from 'es-toolkit';

import type { Point } from '../scene';

/** The position of item `index` in a row of `count` items that are `pitch` apart and centred on 0. */
export function getCenteredOffset(index: number, count: number, pitch: number): number {
  return (index - (count - 1) / 2) * pitch;
}

/** The centre of slot `index` when `width`, centred on 0, is divided into `count` equal slots. */
export function getSlotCenter(index: number, count: number, width: number): number {
  return ((index + 0.5) / count - 0.5) * width;
}

/** Lists positions row by row from the bottom. base is the centre of the bottom row. */
export function listPilePositions(rowLengths: readonly number[], pitch: number, base: Point): Point[] {
  return rowLengths.flatMap((length, rowIndex) =>
    range(length).map((index) => ({
      x: base.x + getCenteredOffset(index, length, pitch),
      y: base.y - rowIndex * pitch,
    })),
  );
}
