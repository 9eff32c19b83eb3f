import { getItem } from '../domain/lists';
import { getBounds, measureText, SCENE_WIDTH } from '../scene';
import type { Motion, Shape, Tone } from '../scene';
import { buildArrow } from './arrow';
import { buildCard, type CardProps } from './card';
import { getCenteredOffset } from './spacing';

const ROW_WIDTH = SCENE_WIDTH - 8;
const MAX_PITCH = 76;
const CARD_GAP = 6;
const CARD_HEIGHT = 48;
const TEXT_PADDING = 8;
const MAX_FONT_SIZE = 27;
const ARC_BEND = 11;
const ARC_GAP = 4;

export interface Jump extends Motion {
  /** Indexes into the row. */
  from: number;
  to: number;
  label: string;
  tone?: Tone;
  /** Default 'below'. */
  side?: 'above' | 'below';
}

/** Equal cards across the scene on y = 0, with the ids `term-0`, `term-1` and so on. */
export function buildCardRow(cards: readonly Omit<CardProps, 'id'>[]): Shape[] {
  const pitch = Math.min(MAX_PITCH, ROW_WIDTH / cards.length);
  const width = pitch - CARD_GAP;
  return cards.map((card, index) => {
    // Padding gives one-digit and two-digit numbers the same font size.
    const textWidthEm = measureText(String(card.text).padStart(2, '0'), 1);
    const fontSize = Math.min(MAX_FONT_SIZE, (width - TEXT_PADDING) / textWidthEm);
    const x = getCenteredOffset(index, cards.length, pitch);
    return buildCard({ id: `term-${index}`, x, width, height: CARD_HEIGHT, fontSize, ...card });
  });
}

/** Labelled arcs between the shapes of a row. An arc has the id `${id}-${from}`. */
export function buildJumps(row: readonly Shape[], jumps: readonly Jump[], id = 'jump'): Shape[] {
  return jumps.flatMap(({ from, to, side = 'below', tone = 'blue', ...props }) => {
    const source = getItem(row, from);
    const { top, bottom } = getBounds(row.filter((shape) => shape.y === source.y));
    const y = side === 'above' ? top - ARC_GAP : bottom + ARC_GAP;
    return buildArrow({
      ...props,
      id: `${id}-${from}`,
      from: { x: source.x + ARC_GAP, y },
      to: { x: getItem(row, to).x - ARC_GAP, y },
      bend: side === 'above' ? ARC_BEND : -ARC_BEND,
      tone,
    });
  });
}

/** Lists the jump from each term to the one `stride` later, labelled "+3" or "−3". */
export function listJumps(terms: readonly number[], stride = 1): Jump[] {
  return terms.slice(stride).map((term, from) => {
    const difference = term - getItem(terms, from);
    return { from, to: from + stride, label: `${difference < 0 ? '−' : '+'}${Math.abs(difference)}` };
  });
}
