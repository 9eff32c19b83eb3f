import { once, range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createLabel,
  createPolygon,
  createRect,
  createSprite,
  SCENE_WIDTH,
  TONES,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const FULL_PAD_COUNT = 8;
const PAD_PITCH = 52;
const POND_SIZE = { width: 220, height: 116 };
const MAX_SNAPSHOT_PITCH = 100;
const SNAPSHOT_GAP = 10;

/** Indexed by the number of days before the pond is full. */
const COVERAGE_LABELS = ['full', 'half', 'a quarter', 'an eighth'];

const buildPadParts = once((): Shape[] => [
  createCircle({ id: 'leaf', radius: 24, fill: TONES.green.bright }),
  createPolygon({
    id: 'notch',
    points: [
      { x: 0, y: 0 },
      { x: 0, y: -25 },
      { x: 13, y: -22 },
    ],
    fill: TONES.blue.tint,
  }),
  createSprite({ id: 'flower', name: 'lotus', size: 24, x: -3, y: 6 }),
]);

/** A pond centred on (0, 0), halvingCount days before lily pads cover all of it. */
export function buildPond(halvingCount: number): Shape[] {
  const pads = range(FULL_PAD_COUNT / 2 ** halvingCount).map((index) =>
    createGroup({
      id: `pad-${index}`,
      x: (Math.floor(index / 2) - 1.5) * PAD_PITCH,
      y: ((index % 2) - 0.5) * PAD_PITCH,
      children: buildPadParts(),
    }),
  );
  const { tint, bright } = TONES.blue;
  return [
    createRect({
      id: 'water',
      ...POND_SIZE,
      radius: 32,
      fill: tint,
      stroke: bright,
      strokeWidth: 5,
    }),
    ...pads,
  ];
}

interface PondSnapshot {
  halvingCount: number;
  day: number | '?';
  tone: Tone;
  x: number;
  scale: number;
}

/** A scaled pond that stands on y = 0, above its coverage and its day. */
export function buildPondSnapshot({ halvingCount, day, tone, x, scale }: PondSnapshot): Shape[] {
  const id = `snapshot-${halvingCount}`;
  return [
    createGroup({ id, x, y: -60 * scale, scaleX: scale, scaleY: scale, children: buildPond(halvingCount) }),
    createLabel({
      id: `${id}-coverage`,
      text: getItem(COVERAGE_LABELS, halvingCount),
      x,
      y: 12,
      fontSize: 16,
    }),
    buildCard({ id: `${id}-day`, text: `Day ${day}`, tone, x, y: 41, width: 72, height: 32, fontSize: 17 }),
  ];
}

/** A row of slotCount days that ends on fullDay. Days more than halvingCount before it are empty slots. */
export function buildPondHistory(fullDay: number, halvingCount: number, slotCount: number): Shape[] {
  const pitch = Math.min(MAX_SNAPSHOT_PITCH, SCENE_WIDTH / slotCount);
  const scale = (pitch - SNAPSHOT_GAP) / POND_SIZE.width;
  return range(slotCount).flatMap((index) => {
    const x = ((slotCount - 1) / 2 - index) * pitch;
    if (index > halvingCount) {
      const size = { width: POND_SIZE.width * scale, height: POND_SIZE.height * scale };
      return [
        buildCard({
          id: `slot-${index}`,
          text: '?',
          tone: 'grey',
          isSlot: true,
          x,
          y: -size.height / 2,
          ...size,
        }),
      ];
    }
    const tone = index === slotCount - 1 ? 'green' : 'purple';
    return buildPondSnapshot({ halvingCount: index, day: fullDay - index, tone, x, scale });
  });
}
