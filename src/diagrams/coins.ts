import { createCircle, createGroup, createLabel, TONES } from '../scene';
import type { Shape, ShapeProps, Tone } from '../scene';

/** In cents, from largest to smallest. */
export const COIN_VALUES = [50, 20, 10, 5, 2, 1] as const;

export type CoinValue = (typeof COIN_VALUES)[number];

export const COIN_STYLES: Record<CoinValue, { radius: number; fontSize: number; tone: Tone }> = {
  50: { radius: 27, fontSize: 20, tone: 'yellow' },
  20: { radius: 24, fontSize: 18, tone: 'purple' },
  10: { radius: 21, fontSize: 16, tone: 'blue' },
  5: { radius: 19, fontSize: 18, tone: 'green' },
  2: { radius: 17, fontSize: 16, tone: 'pink' },
  1: { radius: 15, fontSize: 16, tone: 'orange' },
};

const RIM_WIDTH = 3.5;

export function buildCoin({ value, ...props }: ShapeProps & { value: CoinValue }): Shape {
  const { radius, fontSize, tone } = COIN_STYLES[value];
  const { main, bright, tint } = TONES[tone];
  const children = [
    createCircle({ id: 'edge', y: 2, radius, fill: main }),
    createCircle({ id: 'rim', radius, fill: bright }),
    createCircle({ id: 'face', radius: radius - RIM_WIDTH, fill: tint }),
    createLabel({ id: 'value', text: `${value}¢`, fontSize }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** One coin per value, with the ids `${id}-0`, `${id}-1` and so on, ready to be arranged. */
export function buildCoins(id: string, values: readonly CoinValue[]): Shape[] {
  return values.map((value, index) => buildCoin({ id: `${id}-${index}`, value }));
}
