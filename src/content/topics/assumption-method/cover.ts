import { createGroup, createLabel, createPolygon, createRect, INK, TONES } from '../../../scene';
import type { Point, Shape, ShapeProps } from '../../../scene';

const TENT_WIDTH = 100;

/** A tent that stands on (x, y). It is `size` wide and about 0.6 times as tall. */
export function buildTent({ size, ...props }: ShapeProps & { size: number }): Shape {
  const { main, bright } = TONES.purple;
  const peak = { x: -18, y: -60 };
  const corner = { x: 14, y: 0 };
  const children = [
    createPolygon({
      id: 'roof',
      points: [peak, { x: 24, y: -60 }, { x: 49, y: 0 }, corner],
      fill: main,
      stroke: main,
    }),
    createPolygon({ id: 'front', points: [peak, corner, { x: -49, y: 0 }], fill: bright, stroke: bright }),
    createPolygon({
      id: 'door',
      points: [
        { x: -18, y: -42 },
        { x: -5, y: 1.5 },
        { x: -31, y: 1.5 },
      ],
      fill: INK,
    }),
  ];
  const scale = size / TENT_WIDTH;
  return createGroup({ ...props, origin: { x: 0, y: 0 }, scaleX: scale, scaleY: scale, children });
}

/** A panel with a tent, centred on (x, y), that stands for an unknown number of animals. */
export function buildCover({ x, y, width, height }: Point & { width: number; height: number }): Shape {
  const children = [
    createRect({
      id: 'panel',
      width,
      height,
      radius: 12,
      stroke: TONES.grey.bright,
      strokeWidth: 2,
      isDashed: true,
    }),
    buildTent({ id: 'tent', size: 0.75 * height, y: 0.38 * height }),
    createLabel({
      id: 'unknown',
      text: 'How many?',
      y: -0.28 * height,
      fontSize: 16,
      color: TONES.grey.main,
    }),
  ];
  return createGroup({ id: 'cover', x, y, children, entrance: 'fade' });
}
