import { range, sumBy, without } from 'es-toolkit';

import { getCyclicItem, getItem } from '../domain/lists';
import { createGroup, createPath, SCENE_WIDTH, TONES, type Motion, type Shape } from '../scene';
import { buildCharacter, CHARACTER_NAMES, type CharacterName } from './character';

const MAX_DRAWN_COUNT = 10;
const MAX_PITCH = 58;
export const FLAG_WIDTH = 22;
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

export interface Queue {
  count: number;
  members: readonly QueueMember[];
  /** Ranks that are hidden behind a bush. By default, the middles of the groups of a long line. */
  omittedRanks?: readonly number[];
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
