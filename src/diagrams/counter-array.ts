import { range } from 'es-toolkit';

import {
  createCircle,
  createGroup,
  createLabel,
  createRect,
  createSprite,
  DIMMED_OPACITY,
  TONES,
} from '../scene';
import type { Shape, ShapeProps, SpriteName, Tone } from '../scene';
import { getCenteredOffset } from './spacing';

const DOT_RADIUS_RATIO = 0.34;
const SPRITE_SIZE_RATIO = 0.88;
const MAX_TOTAL_FONT_SIZE = 20;

type CounterProps = ShapeProps & {
  /** Distance between the centres of neighbouring counters. */
  pitch: number;
  tone: Tone;
  /** Without a sprite, a counter is a dot. */
  sprite?: SpriteName;
};

export type CounterArray = CounterProps & {
  rowCount: number;
  columnCount: number;
  /** Dims this many counters at the end of the reading order. */
  dimmedCount?: number;
};

export function buildCounter({ pitch, tone, sprite, ...props }: CounterProps): Shape {
  if (sprite) return createSprite({ ...props, name: sprite, size: pitch * SPRITE_SIZE_RATIO });
  const { bright, main } = TONES[tone];
  return createCircle({
    ...props,
    radius: pitch * DOT_RADIUS_RATIO,
    fill: bright,
    stroke: main,
    strokeWidth: 1.2,
  });
}

/** Equal rows of counters on a tray that is centred on (x, y) and moves as one shape. */
export function buildCounterArray(array: CounterArray): Shape {
  const { rowCount, columnCount, pitch, tone, sprite, dimmedCount = 0 } = array;
  const counterCount = rowCount * columnCount;
  const tray = createRect({
    id: 'tray',
    width: columnCount * pitch,
    height: rowCount * pitch,
    radius: pitch / 4,
    fill: TONES[tone].tint,
    stroke: TONES[tone].bright,
    strokeWidth: 1.5,
  });
  const counters = range(counterCount).map((index) =>
    buildCounter({
      id: `counter-${index}`,
      x: ((index % columnCount) - (columnCount - 1) / 2) * pitch,
      y: (Math.floor(index / columnCount) - (rowCount - 1) / 2) * pitch,
      opacity: index < counterCount - dimmedCount ? 1 : DIMMED_OPACITY,
      pitch,
      tone,
      sprite,
    }),
  );
  return createGroup({ ...array, children: [tray, ...counters] });
}

/** Cuts an array below row topRowCount and moves the two parts `gap` apart. */
export function splitCounterArray(
  array: CounterArray,
  split: { topRowCount: number; gap: number; bottomTone: Tone },
): Shape[] {
  const { id, rowCount, pitch, y = 0 } = array;
  const { topRowCount, gap, bottomTone } = split;
  const bottomRowCount = rowCount - topRowCount;
  const parts = [
    { id: `${id}-top`, rowCount: topRowCount, y: y - (bottomRowCount * pitch + gap) / 2 },
    {
      id: `${id}-bottom`,
      rowCount: bottomRowCount,
      y: y + (topRowCount * pitch + gap) / 2,
      tone: bottomTone,
    },
  ];
  return parts.map((part) => buildCounterArray({ ...array, ...part, entrance: 'fade' }));
}

/** The running total to the right of each row. The totals enter one by one. */
export function buildRowTotals({ id, rowCount, columnCount, pitch, x = 0, y = 0 }: CounterArray): Shape[] {
  return range(rowCount).map((rowIndex) =>
    createLabel({
      id: `${id}-total-${rowIndex}`,
      text: (rowIndex + 1) * columnCount,
      x: x + (columnCount * pitch) / 2 + 20,
      y: y + getCenteredOffset(rowIndex, rowCount, pitch),
      fontSize: Math.min(MAX_TOTAL_FONT_SIZE, pitch),
      color: TONES.purple.main,
      sequenceIndex: rowIndex,
    }),
  );
}
