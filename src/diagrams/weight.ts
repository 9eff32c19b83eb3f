import { createGroup, createLabel, createPath, createRect, TONES } from '../scene';
import type { Shape, ShapeProps, Tone } from '../scene';

type WeightProps = ShapeProps & { value: number | string; unit: 'g' | 'kg'; tone?: Tone };

/** A labelled metal weight, 46 wide. */
export function buildWeight({ value, unit, tone = 'grey', ...props }: WeightProps): Shape {
  const line = { stroke: TONES[tone].main, strokeWidth: 2 };
  const children = [
    createRect({ id: 'knob', y: -22, width: 16, height: 10, radius: 4, fill: TONES[tone].bright, ...line }),
    createPath({
      id: 'body',
      data: 'M-14 -19H14Q18 -19 19 -14L22 19H-22L-19 -14Q-18 -19 -14 -19Z',
      fill: TONES[tone].tint,
      ...line,
    }),
    createLabel({ id: 'value', text: value, y: -7, fontSize: 18, color: line.stroke }),
    createLabel({ id: 'unit', text: unit, y: 9, fontSize: 14, color: line.stroke }),
  ];
  return createGroup({ ...props, children });
}
