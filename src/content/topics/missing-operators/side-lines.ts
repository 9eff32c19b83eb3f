import { range } from 'es-toolkit';

import { buildVerdict } from '../../../diagrams/marks';
import { buildNumberLine, getLinePoint, type NumberLineLayout } from '../../../diagrams/number-line';
import { createRect, TONES, translateShapes, type Shape, type Tone } from '../../../scene';
import { applySign, type Sign } from './expression';

const LINE_Y = { left: 90, right: 183 };
const MISMATCH_Y = 143;
const MATCH_BAND = { y: 148, width: 34, height: 142, radius: 12 };

export const SIDE_TONES = { left: 'blue', right: 'pink' } as const satisfies Record<string, Tone>;

/** One side of an equation: `start sign jump`. */
export interface Side {
  name: keyof typeof SIDE_TONES;
  start: number;
  sign: Sign;
  jump: number;
}

export function formatSide({ start, sign, jump }: Side): string {
  return `${start} ${sign} ${jump}`;
}

export function evaluateSide({ start, sign, jump }: Side): number {
  return applySign(start, sign, jump);
}

/** The number line of one side, below a row. With endTone, it also shows the jump and its end value. */
export function buildSideLine(layout: NumberLineLayout, side: Side, endTone?: Tone): Shape[] {
  const { name, start, sign, jump } = side;
  const tone = SIDE_TONES[name];
  const end = evaluateSide(side);
  const line = buildNumberLine({
    id: `${name}-line`,
    layout,
    tickValues: range(layout.min, layout.max + 1),
    marks: [{ value: start, tone }, ...(endTone ? [{ value: end, tone: endTone, sequenceIndex: 2 }] : [])],
    jumps: endTone ? [{ from: start, to: end, label: `${sign}${jump}`, tone, bend: 14, fontSize: 20 }] : [],
  });
  return translateShapes(line, { y: LINE_Y[name] });
}

/** A cross between the two number lines at `value`. */
export function buildMismatchCross(layout: NumberLineLayout, value: number): Shape {
  const { x } = getLinePoint(layout, value);
  return buildVerdict({ id: 'mismatch', isCorrect: false, x, y: MISMATCH_Y, syncWord: 'cannot' });
}

/** A vertical band across both number lines at `value`. List it before the lines. */
export function buildMatchBand(layout: NumberLineLayout, value: number): Shape {
  return createRect({ id: 'match', x: getLinePoint(layout, value).x, ...MATCH_BAND, fill: TONES.green.tint });
}
