import { range } from 'es-toolkit';

import { createGroup, createLabel, createPath, createRect, INK, TONES } from '../scene';
import type { Shape, ShapeProps } from '../scene';

const HEIGHT = 42;
const END_MARGIN = 13;
const TICK_LENGTH = 13;

/** A ruler from 0 to maxValue is centred on x = 0, with its top edge on y = 0. */
export interface Ruler {
  maxValue: number;
  unitWidth: number;
}

export function getRulerX({ maxValue, unitWidth }: Ruler, value: number): number {
  return (value - maxValue / 2) * unitWidth;
}

export function buildRuler({ ruler, ...props }: ShapeProps & { ruler: Ruler }): Shape {
  const size = { width: ruler.maxValue * ruler.unitWidth + 2 * END_MARGIN, height: HEIGHT };
  const ticks = range(ruler.maxValue + 1).map((value) => ({ value, x: getRulerX(ruler, value) }));
  const children = [
    createRect({
      id: 'body',
      y: HEIGHT / 2,
      ...size,
      radius: 5,
      fill: TONES.yellow.tint,
      stroke: TONES.yellow.main,
      strokeWidth: 2,
    }),
    createPath({
      id: 'ticks',
      data: ticks.map(({ x }) => `M${x} 0V${TICK_LENGTH}`).join(''),
      stroke: INK,
      strokeWidth: 2,
    }),
    ...ticks.map(({ value, x }) =>
      createLabel({ id: `label-${value}`, text: value, x, y: 27, fontSize: 15 }),
    ),
  ];
  return createGroup({ entrance: 'fade', ...props, origin: { x: 0, y: 0 }, children });
}
