import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildCard } from '../../../diagrams/card';
import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
  createRect,
  createSprite,
  TONES,
  type Motion,
  type Shape,
} from '../../../scene';

const TILE_PITCH = 34;
const FIRST_VALUE = 3;
const LAST_VALUE = 11;

export const BATTERY_VALUE = 7;
export const STORY_NUMBERS = [5, 4, 2];

export function getTileX(value: number): number {
  return (value - (FIRST_VALUE + LAST_VALUE) / 2) * TILE_PITCH;
}

/** Numbered tiles on y = 0, and the battery. */
export function buildTrack(): Shape[] {
  const tiles = range(FIRST_VALUE, LAST_VALUE + 1).map((value) =>
    buildCard({
      id: `tile-${value}`,
      text: value,
      x: getTileX(value),
      y: 0,
      width: 30,
      height: 30,
      fontSize: 19,
      tone: value === BATTERY_VALUE ? 'green' : undefined,
    }),
  );
  return [
    createGroup({ id: 'track', children: tiles, entrance: 'fade' }),
    createSprite({ id: 'battery', name: 'battery', x: getTileX(BATTERY_VALUE), y: -35, size: 42 }),
  ];
}

/** A robot on a spring, standing on the tile that shows `value`. */
export function buildRobot(value: number, motion: Motion = {}): Shape {
  const children = [
    createPath({ id: 'spring', data: 'M-9 0H9L-8 -5L8 -10L-6 -15', stroke: TONES.grey.main }),
    createPath({ id: 'arms', data: 'M-25 -40L-15 -31H15L25 -40', stroke: TONES.grey.main, strokeWidth: 5 }),
    createRect({ id: 'body', y: -28, width: 32, height: 27, radius: 8, fill: TONES.red.bright }),
    createCircle({ id: 'light', y: -26, radius: 5, fill: TONES.yellow.bright }),
    createSprite({ id: 'head', name: 'robot', y: -62, size: 56 }),
  ];
  return createGroup({
    id: 'robot',
    x: getTileX(value),
    y: -17,
    origin: { x: 0, y: 0 },
    children,
    arcHeight: 24,
    ...motion,
  });
}

/** A labelled arc below the track, from a tile back to a smaller one. */
export function buildJumpArrow({ from, to, ...motion }: Motion & { from: number; to: number }): Shape[] {
  return buildArrow({
    id: `hop-${from}-${to}`,
    from: { x: getTileX(from), y: 25 },
    to: { x: getTileX(to), y: 25 },
    bend: -10,
    label: `−${from - to}`,
    tone: 'pink',
    fontSize: 20,
    ...motion,
  });
}

/** A straight arrow across the gap panel, from the last tile to the battery. */
export function buildGapArrow(): Shape[] {
  const from = { x: getTileX(LAST_VALUE) - 6, y: 46 };
  const to = { x: getTileX(BATTERY_VALUE) + 6, y: 46 };
  return buildArrow({ id: 'gap-arrow', from, to, tone: 'pink', syncWord: 'gap' });
}

/** A labelled panel below the track, from the battery to the last tile. List it before the jump arrows. */
export function buildGapPanel(): Shape {
  const width = getTileX(LAST_VALUE) - getTileX(BATTERY_VALUE);
  const children = [
    createRect({ id: 'panel', width, height: 74, radius: 10, fill: TONES.yellow.tint }),
    createLabel({ id: 'text', text: `Gap: ${LAST_VALUE - BATTERY_VALUE}`, y: 20, fontSize: 22 }),
  ];
  return createGroup({
    id: 'gap',
    x: getTileX(BATTERY_VALUE) + width / 2,
    y: 59,
    children,
    entrance: 'grow-right',
    syncWord: 'gap',
  });
}
