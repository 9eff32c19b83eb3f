import { range, sumBy, without } from 'es-toolkit';

import { getCyclicItem, getItem } from '../domain/lists';
import { createGroup, createPath, createRect, getBounds, SCENE_WIDTH, TONES } from '../scene';
import type { Motion, Shape, Tone } from '../scene';
import { buildBracket } from './bracket';
import { buildCharacter, CHARACTER_NAMES, type CharacterName } from './character';
import { buildBadge, buildHighlight } from './marks';
import { buildStandingSprite } from './story';

const MAX_DRAWN_COUNT = 10;
const MAX_PITCH = 58;
const FLAG_WIDTH = 22;
const BUSH_PITCH_RATIO = 0.85;
const BUSH_DRAWING_PITCH = 40;
const BUSH_DATA =
  'M-10 0A9 9 0 0 1 -13 -16A9 9 0 0 1 -9 -32A9 9 0 0 1 9 -32A9 9 0 0 1 13 -16A9 9 0 0 1 10 0Z';
const BUSH_LEAF_DATA = 'M-3 -35q3 4 6 0M-15 -24q3 4 6 0M8 -10q3 4 6 0M-13 -8q3 4 6 0';

/** A named animal. Ranks count from 1 at the front of the line. */
export interface QueueMember extends Motion {
  name: CharacterName;
  rank: number;
}

export interface QueueSpan extends Motion {
  from: number;
  to: number;
  side: 'above' | 'below';
  tone: Tone;
  /** With a label the span is a bracket. Without one, its animals are counted from `from` to `to`. */
  label?: string | number;
}

export interface Queue {
  count: number;
  members: readonly QueueMember[];
  /** Ranks that are hidden behind a bush. By default, the middles of the groups of a long line. */
  omittedRanks?: readonly number[];
}

interface QueueOptions {
  spans?: readonly QueueSpan[];
  /** Animals behind this rank are not drawn yet. */
  lastVisibleRank?: number;
}

export interface QueueSlot {
  rank: number;
  isOmitted: boolean;
  shape: Shape;
}

function listOmittedRanks({ count, members }: Queue): number[] {
  if (count <= MAX_DRAWN_COUNT) return [];
  return range(2, count).filter((rank) => members.every((member) => Math.abs(member.rank - rank) > 1));
}

/** A bush hides omitted animals. Three dots would be counted as three animals. */
function buildBush(rank: number, x: number, pitch: number): Shape {
  const { main, bright } = TONES.green;
  const children = [
    createPath({ id: 'foliage', data: BUSH_DATA, fill: bright }),
    createPath({ id: 'leaves', data: BUSH_LEAF_DATA, stroke: main, strokeWidth: 1.4, opacity: 0.5 }),
  ];
  const scale = pitch / BUSH_DRAWING_PITCH;
  return createGroup({
    id: `bush-${rank}`,
    x,
    origin: { x: 0, y: 0 },
    scaleX: scale,
    scaleY: scale,
    children,
  });
}

/** The unnamed animals at ranks 1 and count appear at no other rank, so a sketch and its full line agree. */
function buildAnimal({ count, members }: Queue, rank: number, x: number, size: number): Shape {
  const member = members.find((candidate) => candidate.rank === rank);
  if (member) return buildCharacter({ id: member.name, x, size, ...member });
  // The index ignores members, so an animal keeps its identity when a member overtakes it.
  const index = rank - 1 - members.filter((candidate) => candidate.rank < rank).length;
  const id = `animal-${index}`;
  const memberNames = members.map(({ name }) => name);
  const backName: CharacterName = memberNames.includes('Rabbit') ? 'Dog' : 'Rabbit';
  if (rank === count) return buildCharacter({ id, name: backName, x, size });
  const otherNames = without(CHARACTER_NAMES, backName, ...memberNames);
  const name = index === 0 ? getItem(otherNames, 0) : getCyclicItem(otherNames.slice(1), index - 1);
  return buildCharacter({ id, name, x, size });
}

/** Positions each animal, and one bush for each run of omitted ranks, with their feet on y = 0. */
export function layOutQueue(queue: Queue): QueueSlot[] {
  const omittedRanks = queue.omittedRanks ?? listOmittedRanks(queue);
  const slots = range(1, queue.count + 1)
    .map((rank) => ({ rank, isOmitted: omittedRanks.includes(rank) }))
    .filter(({ rank, isOmitted }) => !(isOmitted && omittedRanks.includes(rank - 1)));
  const widthInPitches = sumBy(slots, (slot) => (slot.isOmitted ? BUSH_PITCH_RATIO : 1));
  const pitch = Math.min(MAX_PITCH, (SCENE_WIDTH - FLAG_WIDTH - 12) / widthInPitches);
  let right = (FLAG_WIDTH - widthInPitches * pitch) / 2;
  return slots.map(({ rank, isOmitted }) => {
    const width = isOmitted ? pitch * BUSH_PITCH_RATIO : pitch;
    right += width;
    const x = right - width / 2;
    const shape = isOmitted ? buildBush(rank, x, pitch) : buildAnimal(queue, rank, x, pitch);
    return { rank, isOmitted, shape };
  });
}

function buildSpan(slots: readonly QueueSlot[], { from, to, label, ...span }: QueueSpan): Shape[] {
  const id = `span-${span.side}-${span.tone}-${from}`;
  const spanSlots = slots.filter(({ rank }) => rank >= Math.min(from, to) && rank <= Math.max(from, to));
  const around = spanSlots.map((slot) => slot.shape);
  const lineBounds = getBounds(slots.map((slot) => slot.shape));
  const isAbove = span.side === 'above';
  if (label !== undefined) {
    const spanBounds = getBounds(around);
    const offset = isAbove ? spanBounds.top - lineBounds.top : lineBounds.bottom + 3 - spanBounds.bottom;
    return buildBracket({ ...span, id, around, label, offset });
  }
  const y = isAbove ? lineBounds.top - 15 : lineBounds.bottom + 19;
  const animalSlots = spanSlots.filter((slot) => !slot.isOmitted);
  if (from > to) animalSlots.reverse();
  return animalSlots.map(({ rank, shape }, sequenceIndex) =>
    buildBadge({
      ...span,
      id: `${id}-${rank}`,
      text: Math.abs(rank - from) + 1,
      x: shape.x,
      y,
      sequenceIndex,
    }),
  );
}

/** A line of animals behind a flag, with its members highlighted. */
export function buildQueue(
  queue: Queue,
  { spans = [], lastVisibleRank = queue.count }: QueueOptions = {},
): Shape[] {
  const slots = layOutQueue(queue);
  const { left, right } = getBounds(slots.map((slot) => slot.shape));
  const groundWidth = right - left + FLAG_WIDTH;
  const memberRanks = queue.members.map((member) => member.rank);
  const visibleSlots = slots.filter((slot) => slot.rank <= lastVisibleRank);
  const members = visibleSlots.filter((slot) => memberRanks.includes(slot.rank)).map((slot) => slot.shape);
  const others = visibleSlots.filter((slot) => !memberRanks.includes(slot.rank)).map((slot) => slot.shape);
  return [
    createRect({
      id: 'ground',
      y: 2,
      width: groundWidth,
      height: 8,
      radius: 4,
      fill: '#C9EDB2',
      entrance: 'fade',
    }),
    buildStandingSprite({ id: 'flag', name: 'triangular-flag', x: left - FLAG_WIDTH / 2, y: 1, size: 30 }),
    ...members.map((member) =>
      buildHighlight({ id: `${member.id}-highlight`, around: [member], padding: 1 }),
    ),
    ...others,
    ...members,
    ...spans.flatMap((span) => buildSpan(slots, span)),
  ];
}
