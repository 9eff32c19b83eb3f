import { memoize, range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createGroup,
  createPath,
  createRect,
  scaleShapes,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { BottleDeal } from './bottle-rounds';

const BOTTLE_DATA = 'M-3 -17h6v7q4.5 3 4.5 8V14q0 3 -3 3h-9q-3 0 -3 -3V-2q0 -5 4.5 -8Z';

/** A 'drunk' bottle was emptied in its own row, and an 'empty' one came from an earlier row. */
const BOTTLE_COLORS = {
  full: { fill: TONES.orange.bright, stroke: TONES.orange.main, sticker: TONES.yellow.tint },
  drunk: { fill: WHITE, stroke: TONES.orange.main, sticker: TONES.orange.bright },
  empty: { fill: WHITE, stroke: TONES.grey.main, sticker: TONES.grey.bright },
};

export const getBottle = memoize((state: keyof typeof BOTTLE_COLORS): Shape => {
  const { fill, stroke, sticker } = BOTTLE_COLORS[state];
  const body = [
    createPath({ id: 'glass', data: BOTTLE_DATA, fill, stroke, strokeWidth: 1.5 }),
    createRect({ id: 'sticker', y: 6, width: 13, height: 8, fill: sticker }),
  ];
  const cap = createRect({ id: 'cap', y: -15, width: 9, height: 5, radius: 1.5, fill: TONES.green.main });
  return createGroup({
    id: 'bottle',
    origin: { x: 0, y: 0 },
    children: state === 'full' ? [...body, cap] : body,
  });
});

/** The bottles at the start, below a panel that shows the swap. */
export function buildBottleDeal({ fullCount, emptyCount, swapPrice }: BottleDeal): Shape[] {
  const price = range(swapPrice).map((index) => ({ ...getBottle('empty'), id: `price-${index}` }));
  const arrow = buildArrow({ id: 'swap', from: { x: 0, y: 0 }, to: { x: 30, y: 0 }, tone: 'blue' });
  const offer = translateShapes(scaleShapes(arrangeRow([...price, ...arrow, getBottle('full')], 6), 1.4), {
    y: -68,
  });
  const bottles = range(emptyCount + fullCount).map((index) => ({
    ...getBottle(index < emptyCount ? 'empty' : 'full'),
    id: `bottle-${index}`,
  }));
  return [
    buildHighlight({ id: 'offer', around: offer, tone: 'blue', padding: 9 }),
    ...offer,
    ...scaleShapes(arrangeRow(bottles, 2.5), 1.25),
  ];
}
