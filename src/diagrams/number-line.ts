import { createCircle, createLabel, createPath, INK, TONES, WHITE } from '../scene';
import type { Motion, Point, Shape, Tone } from '../scene';
import { buildArrow } from './arrow';

const DEFAULT_LENGTH = 276;
const OVERHANG = 14;
const TICK_HALF_HEIGHT = 6;
const MAX_JUMP_HEIGHT = 44;

/** A horizontal line on y = 0, centred on x = 0. */
export interface NumberLineLayout {
  min: number;
  max: number;
  length?: number;
}

export interface NumberLineMark extends Motion {
  value: number;
  /** Defaults to value. Use it to draw a line that is not to scale. */
  label?: string | number;
  tone?: Tone;
}

export interface NumberLineJump extends Motion {
  from: number;
  to: number;
  label?: string | number;
  tone?: Tone;
  /** Height of the arc. Defaults to a height that suits its width. */
  bend?: number;
  fontSize?: number;
}

interface NumberLineProps {
  id: string;
  layout: NumberLineLayout;
  tickValues?: readonly number[];
  marks?: readonly NumberLineMark[];
  jumps?: readonly NumberLineJump[];
}

export function getLinePoint({ min, max, length = DEFAULT_LENGTH }: NumberLineLayout, value: number): Point {
  return { x: ((value - min) / (max - min) - 0.5) * length, y: 0 };
}

/** A number line with ticks, labelled marks below it and arched jumps above it. */
export function buildNumberLine({
  id,
  layout,
  tickValues = [],
  marks = [],
  jumps = [],
}: NumberLineProps): Shape[] {
  const endX = getLinePoint(layout, layout.max).x + OVERHANG;
  const ticks = tickValues.map(
    (value) => `M${getLinePoint(layout, value).x} ${-TICK_HALF_HEIGHT}V${TICK_HALF_HEIGHT}`,
  );
  const data = `M${-endX} 0H${endX}${ticks.join('')}`;
  const line = createPath({ id, data, stroke: TONES.grey.main, strokeWidth: 2.5, entrance: 'grow-right' });

  const markShapes = marks.flatMap(({ value, label = value, tone, ...motion }) => {
    const { x } = getLinePoint(layout, value);
    const color = tone ? TONES[tone].main : INK;
    const dotStyle = { radius: 6.5, fill: color, stroke: WHITE, strokeWidth: 2 };
    return [
      createCircle({ id: `${id}-dot-${value}`, x, ...dotStyle, ...motion }),
      createLabel({ id: `${id}-label-${value}`, text: label, x, y: 23, color, ...motion }),
    ];
  });

  const jumpShapes = jumps.flatMap((jump) => {
    const from = { x: getLinePoint(layout, jump.from).x, y: -10 };
    const to = { x: getLinePoint(layout, jump.to).x, y: -10 };
    const bend = jump.bend ?? Math.min(MAX_JUMP_HEIGHT, 8 + Math.abs(to.x - from.x) / 5);
    return buildArrow({ ...jump, id: `${id}-jump-${jump.from}-${jump.to}`, from, to, bend });
  });

  return [line, ...markShapes, ...jumpShapes];
}
