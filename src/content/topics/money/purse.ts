import { createCircle, createGroup, createRect, TONES, type Shape } from '../../../scene';

/** A clasp purse whose body is centred on (0, 0). */
export function buildPurse(width: number, height: number): Shape {
  const metal = { fill: TONES.yellow.bright, stroke: TONES.yellow.main, strokeWidth: 1.5 };
  const children = [
    ...[-1, 1].map((side) =>
      createCircle({ id: `clasp${side}`, x: side * 7, y: -height / 2 - 11, radius: 7, ...metal }),
    ),
    createRect({
      id: 'body',
      width,
      height,
      radius: height / 3,
      fill: TONES.red.tint,
      stroke: TONES.red.bright,
    }),
    createRect({ id: 'frame', y: -height / 2, width: width - height / 2, height: 10, radius: 5, ...metal }),
  ];
  return createGroup({ id: 'purse', children });
}
