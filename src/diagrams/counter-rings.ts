import { range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import {
  createCircle,
  createRect,
  getBounds,
  getPointOnCircle,
  SCENE_WIDTH,
  TONES,
  translateShapes,
  WHITE,
} from '../scene';
import type { Point, Shape, SpriteName, Step, Tone } from '../scene';
import { arrangeArray, createSpriteTokens } from './token-row';

const COUNTER_SIZE = 26;
const PILE_LAYOUT = { columnCount: 10, pitch: 28, rowPitch: 25 };
const PILE_GAP = 24;
const RING_GAP = 5;
const RING_PADDING = 3;
const MAX_RING_RADIUS = 46;
/** A ring of this capacity or more has a counter at its centre. */
const MIN_CENTERED_CAPACITY = 6;

export interface Dealing {
  /** At most 40. */
  counterCount: number;
  /** At most 5. */
  ringCount: number;
  /** In [2, 9]. */
  ringCapacity: number;
  sprite: SpriteName;
  /** 'share' gives each ring one counter per round. 'group' fills one ring per round and hides empty rings. */
  order: 'share' | 'group';
  /** Tones by ring index. Default blue. */
  ringTones?: readonly Tone[];
}

function getRingRadius(ringCount: number): number {
  return Math.min(MAX_RING_RADIUS, (SCENE_WIDTH / ringCount - RING_GAP) / 2);
}

/** The empty rings, in a row on y = 0. */
function buildRings({ ringCount, ringTones }: Dealing): Shape[] {
  const radius = getRingRadius(ringCount);
  const rings = range(ringCount).map((index) => {
    const { tint, bright } = TONES[ringTones?.[index] ?? 'blue'];
    return createCircle({ id: `ring-${index}`, radius, fill: tint, stroke: bright, strokeWidth: 2.5 });
  });
  return arrangeArray(rings, { columnCount: ringCount, pitch: 2 * radius + RING_GAP });
}

/** Positions one heading above each ring. */
export function buildRingHeadings(dealing: Dealing, buildHeading: (ringIndex: number) => Shape): Shape[] {
  return buildRings(dealing).flatMap((ring, ringIndex) => {
    const heading = { ...buildHeading(ringIndex), x: ring.x };
    return translateShapes([heading], { y: getBounds([ring]).top - 2 - getBounds([heading]).bottom });
  });
}

/** The positions within the rings, in dealing order, and the counter size that fits each. */
function listSlots(dealing: Dealing): (Point & { size: number })[] {
  const { ringCount, ringCapacity, order } = dealing;
  const rings = buildRings(dealing);
  const innerRadius = getRingRadius(ringCount) - RING_PADDING;
  const hasCenterSlot = ringCapacity >= MIN_CENTERED_CAPACITY;
  const outerCount = hasCenterSlot ? ringCapacity - 1 : ringCapacity;
  // With fewer than MIN_CENTERED_CAPACITY sectors, the outer counters would overlap the centre slot.
  const sectorCount = hasCenterSlot ? Math.max(outerCount, MIN_CENTERED_CAPACITY) : outerCount;
  const sine = Math.sin(Math.PI / sectorCount);
  const counterRadius = (innerRadius * sine) / (1 + sine);
  return range(ringCount * ringCapacity).map((index) => {
    const ring = getItem(rings, order === 'share' ? index % ringCount : Math.floor(index / ringCapacity));
    const slotIndex = order === 'share' ? Math.floor(index / ringCount) : index % ringCapacity;
    const distance = slotIndex < outerCount ? innerRadius - counterRadius : 0;
    const size = Math.min(2 * counterRadius, COUNTER_SIZE * 1.2);
    return { ...getPointOnCircle(distance, (360 * slotIndex) / outerCount, ring), size };
  });
}

/** The counters in rows of ten, with the first row on y = 0. */
export function buildPile({ counterCount, sprite }: Pick<Dealing, 'counterCount' | 'sprite'>): Shape[] {
  return arrangeArray(
    createSpriteTokens({ id: 'counter', name: sprite, count: counterCount, size: COUNTER_SIZE }),
    PILE_LAYOUT,
  );
}

function countRounds({ order, ringCount, ringCapacity }: Dealing): number {
  return order === 'share' ? ringCapacity : ringCount;
}

/**
 * The rings after roundCount rounds, above the undealt counters. After the last round, the default,
 * a remainder lies on a pink mat and each unfilled slot is a dashed circle.
 */
export function buildDealing(dealing: Dealing, roundCount = countRounds(dealing)): Shape[] {
  const rings = buildRings(dealing);
  const slots = listSlots(dealing);
  const counters = buildPile(dealing);
  const dealtCount = (roundCount * slots.length) / countRounds(dealing);
  const pileY = getBounds(rings).bottom + PILE_GAP;
  const dealtCounters = counters.slice(0, dealtCount).map((counter, index) => {
    const { x, y, size } = getItem(slots, index);
    return { ...counter, x, y, scaleX: size / COUNTER_SIZE, scaleY: size / COUNTER_SIZE };
  });
  if (dealtCount < slots.length) {
    const visibleRings = dealing.order === 'share' ? rings : rings.slice(0, Math.max(1, roundCount));
    return [...visibleRings, ...dealtCounters, ...translateShapes(counters.slice(dealtCount), { y: pileY })];
  }

  const remainder = translateShapes(arrangeArray(counters.slice(dealtCount), PILE_LAYOUT), { y: pileY });
  const mat = createRect({
    id: 'remainder',
    y: pileY,
    width: remainder.length * PILE_LAYOUT.pitch + 12,
    height: COUNTER_SIZE + 6,
    radius: 12,
    fill: TONES.pink.tint,
    stroke: TONES.pink.bright,
    strokeWidth: 1.5,
  });
  const emptySlots = slots.slice(counters.length).map(({ x, y, size }, index) =>
    createCircle({
      id: `slot-${index}`,
      x,
      y,
      radius: size * 0.42,
      fill: WHITE,
      stroke: TONES.green.main,
      strokeWidth: 2,
      isDashed: true,
    }),
  );
  return [...rings, ...(remainder.length > 0 ? [mat] : []), ...emptySlots, ...dealtCounters, ...remainder];
}

/** Plays the rounds from firstRound to the last. fixedShapes are in every frame. */
export function animateDealing(
  dealing: Dealing,
  fixedShapes: readonly Shape[] = [],
  firstRound = 1,
): Omit<Step, 'text'> {
  const frames = range(firstRound, countRounds(dealing)).map((roundCount) => [
    ...fixedShapes,
    ...buildDealing(dealing, roundCount),
  ]);
  return { frames, shapes: [...fixedShapes, ...buildDealing(dealing)] };
}
