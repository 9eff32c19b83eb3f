import { range } from 'es-toolkit';

import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
  createRect,
  createSprite,
  INK,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps } from '../../../scene';

/** A crate of 10 carrots, about 76 wide and 62 tall, centred on (x, y). */
export function buildCarrotCrate(props: ShapeProps): Shape {
  const carrots = range(10).map((index) => {
    const position = { x: ((index % 5) - 2) * 12, y: index < 5 ? -23 : -13 };
    return createSprite({ id: `carrot-${index}`, name: 'carrot', size: 27, rotation: -45, ...position });
  });
  const children = [
    ...carrots,
    createRect({ id: 'box', y: 7, width: 68, height: 28, radius: 6, fill: TONES.blue.main }),
    createLabel({ id: 'text', text: 10, y: 7, fontSize: 22, color: WHITE }),
  ];
  return createGroup({ x: 0, y: 0, ...props, children });
}

/** A cloud with a face that blows to the right. */
export function buildWindCloud(props: ShapeProps): Shape {
  const face = [-1, 1].flatMap((side) => [
    createCircle({ id: `eye${side}`, x: 10 + side * 15, y: -8, radius: 4, fill: INK }),
    createCircle({ id: `cheek${side}`, x: 12 + side * 27, y: 9, radius: 9, fill: TONES.pink.bright }),
  ]);
  const gustData = 'M68 0H104A11 11 0 1 0 93 -11M72 13H136M68 26H96A9 9 0 1 1 87 35';
  const children = [
    createPath({
      id: 'cloud',
      data: 'M-34 34A24 24 0 0 1 -34 -14A35 35 0 0 1 34 -14A24 24 0 0 1 34 34Z',
      fill: WHITE,
      stroke: TONES.blue.bright,
    }),
    ...face,
    createCircle({ id: 'mouth', x: 14, y: 13, radius: 6, stroke: INK }),
    createPath({ id: 'gust', data: gustData, stroke: TONES.blue.main, strokeWidth: 4 }),
  ];
  return createGroup({ ...props, children });
}
