import { range } from 'es-toolkit';

import { createGroup, createRect, TONES, type Shape } from '../../../scene';

const HALF_HEIGHT = 22;

export function buildHoneyHalf(id: string, y = 0): Shape {
  return createRect({
    id,
    y,
    width: 44,
    height: HALF_HEIGHT,
    radius: 5,
    fill: TONES.yellow.bright,
    stroke: TONES.orange.bright,
    strokeWidth: 1.5,
  });
}

/** A glass jar that holds 0, 1 or 2 halves of its honey. */
export function buildJar(id: string, halfCount: number): Shape {
  const children = [
    createRect({ id: 'lid', y: -29, width: 42, height: 10, radius: 3, fill: TONES.red.bright }),
    createRect({
      id: 'glass',
      width: 52,
      height: 52,
      radius: 9,
      fill: TONES.blue.tint,
      stroke: TONES.blue.main,
      strokeWidth: 2,
    }),
    ...range(halfCount).map((index) => buildHoneyHalf(`honey-${index}`, (0.5 - index) * HALF_HEIGHT)),
  ];
  return createGroup({ id, children });
}
