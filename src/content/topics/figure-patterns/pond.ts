import { range } from 'es-toolkit';

import { buildCharacterHead } from '../../../diagrams/character';
import { getCyclicItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import { createGroup, createRect, TONES, WHITE } from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { formatList } from '../../text';
import { PANEL_SIZE } from './panel';

/** Clockwise from the top left. */
const STONES = [
  { x: -1, y: -1, name: 'top left' },
  { x: 0, y: -1, name: 'top middle' },
  { x: 1, y: -1, name: 'top right' },
  { x: 1, y: 0, name: 'middle right' },
  { x: 1, y: 1, name: 'bottom right' },
  { x: 0, y: 1, name: 'bottom middle' },
  { x: -1, y: 1, name: 'bottom left' },
  { x: -1, y: 0, name: 'middle left' },
];
const STONE_PITCH = 22.5;
const OCCUPIED_FILLS = { Frog: TONES.yellow.bright, Rabbit: TONES.purple.main };

export interface Hopper {
  name: keyof typeof OCCUPIED_FILLS;
  /** Wraps around STONES. */
  stoneIndex: number;
  /** Stones per picture. Positive is clockwise. */
  stride: number;
}

export function moveHopper(hopper: Hopper, stoneCount: number): Hopper {
  return { ...hopper, stoneIndex: hopper.stoneIndex + stoneCount };
}

export function advanceHopper(hopper: Hopper, pictureCount: number): Hopper {
  return moveHopper(hopper, pictureCount * hopper.stride);
}

export function isSameStone(first: Hopper, second: Hopper): boolean {
  return (first.stoneIndex - second.stoneIndex) % STONES.length === 0;
}

export function describePond(hoppers: readonly Hopper[]): string {
  return formatList(
    hoppers.map(({ name, stoneIndex }) => `${name} at the ${getCyclicItem(STONES, stoneIndex).name}`),
  );
}

export function getStoneCenter(stoneIndex: number): Point {
  const { x, y } = getCyclicItem(STONES, stoneIndex);
  return { x: x * STONE_PITCH, y: y * STONE_PITCH };
}

/** A ring of eight stones in a pond, centred on (0, 0). */
export function buildPond(hoppers: readonly Hopper[]): Shape[] {
  const size = { width: 21, height: 21, radius: 6 };
  const stones = range(STONES.length).map((index) =>
    createRect({
      id: `stone-${index}`,
      ...getStoneCenter(index),
      ...size,
      fill: WHITE,
    }),
  );
  const markers = hoppers.map(({ name, stoneIndex }) => {
    const children = [
      createRect({ id: 'base', ...size, fill: OCCUPIED_FILLS[name] }),
      buildCharacterHead({ id: name, name, size: 20 }),
    ];
    return createGroup({ id: name, ...getStoneCenter(stoneIndex), children, arcHeight: 12 });
  });
  return [
    createRect({ id: 'water', width: PANEL_SIZE, height: PANEL_SIZE, radius: 8, fill: TONES.blue.bright }),
    ...stones,
    ...markers,
  ];
}

export function buildPondChoice(hoppers: readonly Hopper[]): Choice {
  return { id: describePond(hoppers), label: describePond(hoppers), shapes: buildPond(hoppers) };
}
