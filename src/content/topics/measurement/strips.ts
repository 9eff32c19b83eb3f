import { buildBracket } from '../../../diagrams/bracket';
import { applyMotion, createLabel, createRect, TONES, type Shape, type Tone } from '../../../scene';

const PICTURE_WIDTH = 310;
const STRIP_HEIGHT = 50;
const STRIP_OFFSET_Y = 5;

export interface Strips {
  blueCm: number;
  pinkCm: number;
  overlapCm: number;
}

function buildStrip(tone: Tone, box: { x: number; y: number; width: number; height?: number }): Shape {
  return createRect({
    id: `${tone}-strip`,
    height: STRIP_HEIGHT,
    ...box,
    radius: 4,
    fill: TONES[tone].bright,
    stroke: TONES[tone].main,
    strokeWidth: 2,
  });
}

/** An overlapCm of 0 draws the strips end to end. */
export function buildStrips({ blueCm, pinkCm, overlapCm }: Strips, totalLabel: string): Shape[] {
  const unitWidth = PICTURE_WIDTH / (blueCm + pinkCm);
  const blue = buildStrip('blue', {
    x: ((overlapCm - pinkCm) * unitWidth) / 2,
    y: -STRIP_OFFSET_Y,
    width: blueCm * unitWidth,
  });
  const pink = buildStrip('pink', {
    x: ((blueCm - overlapCm) * unitWidth) / 2,
    y: STRIP_OFFSET_Y,
    width: pinkCm * unitWidth,
  });
  const shapes = [
    blue,
    pink,
    ...buildBracket({ id: 'blue', around: [blue], side: 'above', label: `${blueCm} cm`, fontSize: 18 }),
    ...buildBracket({
      id: 'pink',
      around: [pink],
      side: 'below',
      label: `${pinkCm} cm`,
      tone: 'pink',
      fontSize: 18,
    }),
  ];
  if (overlapCm > 0) {
    const box = {
      x: ((blueCm - pinkCm) * unitWidth) / 2,
      y: 0,
      width: overlapCm * unitWidth,
      height: STRIP_HEIGHT - 2 * STRIP_OFFSET_Y,
    };
    const label = createLabel({ id: 'overlap', text: `${overlapCm}\ncm`, x: box.x, fontSize: 15 });
    shapes.push(...applyMotion([buildStrip('purple', box), label], { entrance: 'fade', sequenceIndex: 2 }));
  }
  return [
    ...shapes,
    ...buildBracket({ id: 'total', around: shapes, side: 'below', label: totalLabel, tone: 'green' }),
  ];
}
