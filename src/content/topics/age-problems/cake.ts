import { range } from 'es-toolkit';

import { createEllipse, createGroup, createLabel, createRect, TONES } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

export const CAKE_HEIGHT = 48;
/** An age cake is drawn for this width and scaled as a group. */
const CAKE_DRAWING_WIDTH = 66;
const DRIP_WIDTH = 22;

/** An iced cake on a plate, with the centre of its top edge at (0, 0). */
export function buildCakeParts(width: number, icingColor: string): Shape[] {
  const dripCount = Math.round(width / DRIP_WIDTH);
  const radiusX = width / dripCount / 2;
  const drips = range(dripCount).map((index) =>
    createEllipse({
      id: `drip-${index}`,
      x: (2 * index + 1) * radiusX - width / 2,
      y: 6,
      radiusX,
      radiusY: 6,
      fill: icingColor,
    }),
  );
  return [
    createRect({ id: 'sponge', y: CAKE_HEIGHT / 2, width, height: CAKE_HEIGHT, radius: 6, fill: '#FFE9BE' }),
    createRect({ id: 'icing', y: 3.5, width, height: 7, radius: 3.5, fill: icingColor }),
    ...drips,
    createRect({
      id: 'plate',
      y: CAKE_HEIGHT + 1,
      width: width + 6,
      height: 5,
      radius: 2.5,
      fill: TONES.grey.bright,
    }),
  ];
}

/** A cake with an age on its side and its base at (x, y). It is `size` wide and about 1.2 times as tall. */
export function buildAgeCake(props: ShapeProps & { age: string | number; tone: Tone; size: number }): Shape {
  const { main, bright } = TONES[props.tone];
  const scale = props.size / CAKE_DRAWING_WIDTH;
  const children = [
    createEllipse({ id: 'flame', y: -25, radiusX: 4.5, radiusY: 7, fill: TONES.yellow.bright }),
    createRect({ id: 'candle', y: -8, width: 7, height: 18, radius: 2, fill: main }),
    ...buildCakeParts(CAKE_DRAWING_WIDTH, bright),
    createLabel({ id: 'age', text: props.age, y: 30, fontSize: 28, color: main }),
  ];
  return createGroup({
    y: 0,
    ...props,
    scaleX: scale,
    scaleY: scale,
    origin: { x: 0, y: CAKE_HEIGHT },
    children,
  });
}
