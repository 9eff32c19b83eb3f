import { createCircle, createGroup, createPolygon, createRect, TONES } from '../scene';
import type { Shape, ShapeProps } from '../scene';

/** The parts are drawn for a lamp of this size and scaled as a group. */
const DRAWING_SIZE = 60;
const SHADE_POINTS = [
  { x: -12, y: -17 },
  { x: 12, y: -17 },
  { x: 22, y: 12 },
  { x: -22, y: 12 },
];

/** A table lamp with its shade centred on (x, y). It is `size` wide and about 1.25 times as tall. */
export function buildLamp({ isOn, size, ...props }: ShapeProps & { isOn: boolean; size: number }): Shape {
  const { main, bright } = isOn ? TONES.yellow : TONES.grey;
  const style = { fill: bright, stroke: main, strokeWidth: 2 };
  const children = [
    // The glow is transparent when isOn is false, so that both states have the same bounds.
    createCircle({ id: 'glow', radius: DRAWING_SIZE / 2, fill: TONES.yellow.tint, opacity: isOn ? 1 : 0 }),
    createRect({ id: 'stem', y: 28, width: 5, height: 24, fill: TONES.purple.main }),
    createRect({ id: 'base', y: 41, width: 30, height: 8, radius: 4, fill: TONES.purple.main }),
    createCircle({ id: 'bulb', y: 13, radius: 7, ...style }),
    createPolygon({ id: 'shade', points: SHADE_POINTS, ...style }),
  ];
  const scale = size / DRAWING_SIZE;
  return createGroup({ ...props, scaleX: scale, scaleY: scale, origin: { x: 0, y: 0 }, children });
}
