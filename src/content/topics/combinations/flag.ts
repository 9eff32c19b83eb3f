import { range, zip } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildFigure } from '../../../diagrams/figure';
import { getCenteredOffset, getSlotCenter } from '../../../diagrams/spacing';
import { arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import { createEllipse, createGroup, createRect, INK, TONES, translateShapes, WHITE } from '../../../scene';
import type { Shape } from '../../../scene';
import { buildEmblem, SWATCHES, type Swatch } from './swatches';

const FLAG_SIZE = { width: 230, height: 92 };

const PAINTS: Swatch[] = [SWATCHES.red, SWATCHES.yellow, SWATCHES.blue, SWATCHES.green, SWATCHES.purple];

export interface Flag {
  stripeCount: number;
  colorCount: number;
  /** Indexes of the white stripes. Each has at most one painted neighbour when its turn comes. */
  paintOrder: number[];
}

function getStripeX({ stripeCount }: Flag, stripeIndex: number): number {
  return getSlotCenter(stripeIndex, stripeCount, FLAG_SIZE.width);
}

/** The paint of each stripe after turnCount turns of one valid colouring. A white stripe has null. */
function listStripePaints(flag: Flag, turnCount: number): (Swatch | null)[] {
  const whiteStripes = flag.paintOrder.slice(turnCount);
  const paints = PAINTS.slice(0, flag.colorCount);
  return range(flag.stripeCount).map((index) =>
    whiteStripes.includes(index) ? null : getCyclicItem(paints, index),
  );
}

/** For each turn, the paints that differ from the painted neighbours of its stripe. */
export function listAllowedPaints(flag: Flag): Swatch[][] {
  return flag.paintOrder.map((stripeIndex, turnIndex) => {
    const stripePaints = listStripePaints(flag, turnIndex);
    const neighborPaints = [stripePaints[stripeIndex - 1], stripePaints[stripeIndex + 1]];
    return PAINTS.slice(0, flag.colorCount).filter((paint) => !neighborPaints.includes(paint));
  });
}

function buildPaintPot(paint: Swatch): Shape {
  const style = { fill: TONES[paint.tone].bright, stroke: TONES[paint.tone].main, strokeWidth: 2 };
  const children = [
    createRect({ id: 'pot', ...style, width: 32, height: 30, radius: 6 }),
    createEllipse({ id: 'paint', ...style, y: -13, radiusX: 17, radiusY: 4 }),
    buildEmblem(paint, { id: 'emblem', y: 3, size: 16 }),
  ];
  return createGroup({ id: `pot-${paint.tone}`, children });
}

/** The paint pots and the flag after turnCount turns. */
export function buildFlag(flag: Flag, turnCount: number): Shape[] {
  const outline = { width: FLAG_SIZE.width / flag.stripeCount, height: FLAG_SIZE.height, stroke: INK };
  const stripes = listStripePaints(flag, turnCount).flatMap((paint, index) => {
    const x = getStripeX(flag, index);
    const fill = paint ? TONES[paint.tone].bright : WHITE;
    const stripe = createRect({ id: `stripe-${index}`, ...outline, strokeWidth: 2, x, fill });
    return paint ? [stripe, buildEmblem(paint, { id: `emblem-${index}`, x, size: 26 })] : [stripe];
  });
  return [
    ...translateShapes(arrangeRow(PAINTS.slice(0, flag.colorCount).map(buildPaintPot), 12), { y: -72 }),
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

/** For each turn, the figure of each allowed paint on its stripe. */
export function buildOptionFigures(flag: Flag): Shape[][] {
  return zip(flag.paintOrder, listAllowedPaints(flag)).map(([stripeIndex, paints]) => {
    const pitch = Math.min(28, (FLAG_SIZE.height - 4) / paints.length);
    return paints.map(({ tone, figureName }, index) =>
      buildFigure({
        id: `option-${stripeIndex}-${tone}`,
        x: getStripeX(flag, stripeIndex),
        y: getCenteredOffset(index, paints.length, pitch),
        name: figureName,
        tone,
        size: pitch * 0.85,
        sequenceIndex: index,
      }),
    );
  });
}

/** For each turn, the number of allowed paints below its stripe. */
export function buildOptionCards(flag: Flag): Shape[] {
  return zip(flag.paintOrder, listAllowedPaints(flag)).map(([stripeIndex, paints]) =>
    buildCard({
      id: `options-${stripeIndex}`,
      text: paints.length,
      tone: 'blue',
      height: 32,
      x: getStripeX(flag, stripeIndex),
      y: 70,
      sequenceIndex: 2,
    }),
  );
}
