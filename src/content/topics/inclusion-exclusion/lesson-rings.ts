import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { buildVenn, type VennRegion } from '../../../diagrams/venn';
import type { Point, Shape, Tone } from '../../../scene';

export const TITLES = { first: 'Ski: 4', second: 'Skate: 3' };

interface Member {
  id: string;
  name: CharacterName;
  apart: Point;
  merged: Point;
}

export const SKIERS: Member[] = [
  { id: 'Panda', name: 'Panda', apart: { x: -103, y: -20 }, merged: { x: -90, y: -20 } },
  { id: 'Lion', name: 'Lion', apart: { x: -103, y: 26 }, merged: { x: -90, y: 26 } },
  { id: 'Pig', name: 'Pig', apart: { x: -53, y: -20 }, merged: { x: 0, y: -21 } },
  { id: 'Frog', name: 'Frog', apart: { x: -53, y: 26 }, merged: { x: 0, y: 21 } },
];
export const SKATERS: Member[] = [
  { id: 'Pig-copy', name: 'Pig', apart: { x: 53, y: -20 }, merged: { x: 0, y: -21 } },
  { id: 'Frog-copy', name: 'Frog', apart: { x: 53, y: 26 }, merged: { x: 0, y: 21 } },
  { id: 'Cat', name: 'Cat', apart: { x: 110, y: 2 }, merged: { x: 98, y: 2 } },
];

export function buildHeads(members: readonly Member[], layout: 'apart' | 'merged'): Shape[] {
  return members.map((member) =>
    buildCharacterHead({ id: `head-${member.id}`, name: member.name, size: 44, ...member[layout] }),
  );
}

export function buildRings(highlightedRegions: VennRegion[] = []): Shape[] {
  return [
    ...buildVenn({ titles: TITLES, highlightedRegions }),
    ...buildHeads([...SKIERS, ...SKATERS], 'merged'),
  ];
}

export function buildBadges(
  members: readonly Member[],
  badge: { tone: Tone; firstNumber: number; offsetX: number },
): Shape[] {
  return members.map(({ id, merged }, index) => {
    const text = badge.firstNumber + index;
    return buildBadge({
      id: `badge-${id}`,
      text,
      tone: badge.tone,
      x: merged.x + badge.offsetX,
      y: merged.y + 8,
      sequenceIndex: text,
    });
  });
}
