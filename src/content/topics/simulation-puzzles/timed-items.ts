import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import { createCircle, createGroup, createPath, createRect, INK, TONES, WHITE } from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const ITEM_PITCH = 42;
const DIAL_Y = -70;
const EGG_DATA = 'M0 -40C11 -40 16 -22 16 -15C16 5 -16 5 -16 -15C-16 -22 -11 -40 0 -40Z';
const BROWN_LINE = { stroke: '#9A5A1E', strokeWidth: 1.5 };

interface TimedStory {
  noun: string;
  /** The verb phrase for what the items do together. */
  action: string;
  /** The parts of one item that stands on y = 0. */
  buildParts: (isDone: boolean) => Shape[];
  buildHolder: (width: number) => Shape;
}

function buildEggParts(isDone: boolean): Shape[] {
  const shell = createPath({ id: 'shell', data: EGG_DATA, fill: isDone ? WHITE : '#F6D3AE', ...BROWN_LINE });
  return isDone
    ? [shell, createCircle({ id: 'yolk', y: -16, radius: 9, fill: TONES.yellow.bright })]
    : [shell];
}

function buildCookieParts(isDone: boolean): Shape[] {
  return [
    createCircle({ id: 'dough', y: -18, radius: 18, fill: isDone ? '#D68B3E' : '#FFF1C9', ...BROWN_LINE }),
    createPath({
      id: 'chips',
      data: 'M-8 -24h1M4 -28h1M9 -16h1M-1 -17h1M-9 -11h1M2 -7h1',
      stroke: '#5C3317',
      strokeWidth: 4.5,
    }),
  ];
}

function buildCandleParts(isDone: boolean): Shape[] {
  const height = isDone ? 7 : 30;
  return [
    createRect({ id: 'wax', y: -height / 2, width: 15, height, radius: 3, fill: TONES.red.bright }),
    isDone
      ? createPath({ id: 'smoke', data: 'M0 -9q7 -9 0 -18t0 -18', stroke: TONES.grey.bright, strokeWidth: 2 })
      : createPath({
          id: 'flame',
          data: 'M0 -46q11 14 0 14q-11 0 0 -14Z',
          fill: TONES.yellow.bright,
          stroke: TONES.orange.bright,
          strokeWidth: 2,
        }),
  ];
}

function buildPot(width: number): Shape {
  const data = `M${-width / 2} -44V-10q0 14 14 14H${width / 2 - 14}q14 0 14 -14V-44`;
  return createPath({ id: 'holder', data, fill: TONES.blue.tint, stroke: TONES.grey.main, strokeWidth: 6 });
}

function buildTray(width: number): Shape {
  return createPath({
    id: 'holder',
    data: `M${-width / 2} -3l6 7H${width / 2 - 6}l6 -7`,
    stroke: TONES.grey.main,
    strokeWidth: 6,
  });
}

export const TIMED_STORIES: TimedStory[] = [
  { noun: 'eggs', action: 'boil', buildParts: buildEggParts, buildHolder: buildPot },
  { noun: 'cookies', action: 'bake', buildParts: buildCookieParts, buildHolder: buildTray },
  { noun: 'candles', action: 'burn down', buildParts: buildCandleParts, buildHolder: buildTray },
];

export interface Batch {
  id: string;
  story: TimedStory;
  itemCount: number;
  tone: Tone;
}

function listItemXs(itemCount: number): number[] {
  return range(itemCount).map((index) => getCenteredOffset(index, itemCount, ITEM_PITCH));
}

/** A row of items on their holder. */
export function buildBatch({ id, story, itemCount }: Batch, isDone = false): Shape[] {
  const item = createGroup({
    id,
    origin: { x: 0, y: 0 },
    children: story.buildParts(isDone),
    entrance: 'drop',
  });
  const items = listItemXs(itemCount).map((x, index) => ({ ...item, id: `${id}-item-${index}`, x }));
  return [story.buildHolder(itemCount * ITEM_PITCH + 14), ...items];
}

/** A timer above each item. With isElapsed, its dial is filled and its hand has made one full turn. */
export function buildTimers({ id, itemCount, tone }: Batch, isElapsed = false): Shape[] {
  const hand = createPath({
    id,
    data: 'M0 0V-10',
    origin: { x: 0, y: 0 },
    y: DIAL_Y,
    stroke: INK,
    rotation: isElapsed ? 360 : 0,
  });
  const dial = createPath({
    id,
    data: 'M0 -15a15 15 0 0 1 0 30a15 15 0 0 1 0 -30v-5m-4 0h8',
    origin: { x: 0, y: 0 },
    y: DIAL_Y,
    fill: isElapsed ? TONES[tone].bright : TONES[tone].tint,
    stroke: TONES[tone].main,
  });
  return listItemXs(itemCount).flatMap((x, index) => [
    { ...dial, id: `${id}-dial-${index}`, x },
    { ...hand, id: `${id}-hand-${index}`, x },
  ]);
}
