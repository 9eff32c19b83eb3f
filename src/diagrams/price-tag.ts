import { createCircle, createGroup, createLabel, createPath, createSprite, TONES, WHITE } from '../scene';
import type { Shape, ShapeProps, SpriteName, Tone } from '../scene';

const TAG_DATA = 'M-32 0L-20 -15H25Q31 -15 31 -9V9Q31 15 25 15H-20Z';
const TAG_OFFSET = 18;

type PriceTagProps = ShapeProps & {
  /** In cents, at most 99. */
  price: number | '?';
  tone?: Tone;
};

/** A tag of 65 x 32 centred on (x, y). */
export function buildPriceTag({ price, tone = 'yellow', ...props }: PriceTagProps): Shape {
  const { bright, tint } = TONES[tone];
  const children = [
    createPath({ id: 'tag', data: TAG_DATA, fill: tint, stroke: bright, strokeWidth: 2 }),
    createCircle({ id: 'hole', x: -21, radius: 3, fill: WHITE, stroke: bright, strokeWidth: 1.5 }),
    createLabel({ id: 'price', text: `${price}¢`, x: 6, fontSize: 20 }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** A sprite centred on (x, y), with its price tag below it. */
export function buildPricedItem({
  name,
  size,
  price,
  tone,
  ...props
}: PriceTagProps & { name: SpriteName; size: number }): Shape {
  const children = [
    createSprite({ id: 'item', name, size }),
    buildPriceTag({ id: 'tag', price, tone, x: 0, y: size / 2 + TAG_OFFSET }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}
