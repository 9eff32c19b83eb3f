import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import { createCircle, TONES, type Shape, type Tone } from '../../../scene';

const DOT_PITCH = 9.4;
const FIRST_ROW_Y = 16;

/** A row of up to 5 dots below an item, one for each cent or point. rowIndex is 0 or 1. */
export function buildDotRow(count: number, rowIndex: number, tone: Tone): Shape[] {
  return range(count).map((index) =>
    createCircle({
      id: `dot-${rowIndex}-${index}`,
      x: getCenteredOffset(index, count, DOT_PITCH),
      y: FIRST_ROW_Y + rowIndex * DOT_PITCH,
      radius: 4,
      fill: TONES[tone].main,
    }),
  );
}
