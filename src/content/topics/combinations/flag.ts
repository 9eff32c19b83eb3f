import { range, zip } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import {
  createCircle,
  createEllipse,
  createGroup,
  createRect,
  INK,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const FLAG_SIZE = { width: 230, height: 92 };

const PAINT_TONES: Tone[] = ['red', 'yellow', 'blue', 'green', 'purple'];

export interface Flag {
  stripeCount: number;
  colorCount: number;
  /** Indexes of the white stripes. Each has at most one painted neighbour when its turn comes. */
  paintOrder: number[];
}

function getStripeX({ stripeCount }: Flag, stripeIndex: number): number {
  return ((stripeIndex + 0.5) / stripeCount - 0.5) * FLAG_SIZE.width;
}

/** The tone of each stripe after turnCount turns of one valid colouring. A white stripe has null. */
function listStripeTones(flag: Flag, turnCount: number): (Tone | null)[] {
  const whiteStripes = flag.paintOrder.slice(turnCount);
  const tones = PAINT_TONES.slice(0, flag.colorCount);
  return range(flag.stripeCount).map((index) =>
    whiteStripes.includes(index) ? null : getCyclicItem(tones, index),
  );
}

/** For each turn, the tones that differ from the painted neighbours of its stripe. */
export function listAllowedTones(flag: Flag): Tone[][] {
  return flag.paintOrder.map((stripeIndex, turnIndex) => {
    const stripeTones = listStripeTones(flag, turnIndex);
    const neighborTones = [stripeTones[stripeIndex - 1], stripeTones[stripeIndex + 1]];
    return PAINT_TONES.slice(0, flag.colorCount).filter((tone) => !neighborTones.includes(tone));
  });
}

function buildPaintPot(tone: Tone): Shape {
  const { bright, main } = TONES[tone];
  const children = [
    createRect({ id: 'pot', width: 32, height: 26, radius: 6, fill: bright, stroke: main, strokeWidth: 2 }),
    createEllipse({
      id: 'paint',
      y: -11,
      radiusX: 17,
      radiusY: 5,
      fill: bright,
      stroke: main,
      strokeWidth: 2,
    }),
  ];
  return createGroup({ id: `pot-${tone}`, children });
}

/** The paint pots and the flag after turnCount turns. */
export function buildFlag(flag: Flag, turnCount: number): Shape[] {
  const size = { width: FLAG_SIZE.width / flag.stripeCount, height: FLAG_SIZE.height };
  const stripes = listStripeTones(flag, turnCount).map((tone, index) =>
    createRect({
      id: `stripe-${index}`,
      x: getStripeX(flag, index),
      ...size,
      fill: tone ? TONES[tone].bright : WHITE,
      stroke: INK,
      strokeWidth: 2,
    }),
  );
  return [
    ...translateShapes(arrangeRow(PAINT_TONES.slice(0, flag.colorCount).map(buildPaintPot), 12), { y: -72 }),
    ...stripes,
    createRect({
      id: 'pole',
      x: -FLAG_SIZE.width / 2 - 4,
      y: 10,
      width: 8,
      height: 130,
      radius: 4,
      fill: '#B9814A',
    }),
  ];
}

/** For each turn, a dot of each allowed tone on its stripe. */
export function buildOptionDots(flag: Flag): Shape[][] {
  return zip(flag.paintOrder, listAllowedTones(flag)).map(([stripeIndex, tones]) => {
    const pitch = Math.min(28, (FLAG_SIZE.height - 4) / tones.length);
    return tones.map((tone, index) =>
      createCircle({
        id: `dot-${stripeIndex}-${tone}`,
        x: getStripeX(flag, stripeIndex),
        y: (index - (tones.length - 1) / 2) * pitch,
        radius: pitch * 0.44,
        fill: TONES[tone].bright,
        sequenceIndex: index,
      }),
    );
  });
}

/** For each turn, the number of allowed tones below its stripe. */
export function buildOptionCards(flag: Flag): Shape[] {
  return zip(flag.paintOrder, listAllowedTones(flag)).map(([stripeIndex, tones]) =>
    buildCard({
      id: `options-${stripeIndex}`,
      text: tones.length,
      tone: 'blue',
      height: 32,
      x: getStripeX(flag, stripeIndex),
      y: 70,
      sequenceIndex: 2,
    }),
  );
}
