import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildCard } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import { createGroup, createPolyline, createRect, createSprite, TONES, type Shape } from '../../../scene';

const STOOL_PITCH = 62;
const WAITING_Y = -72;

export const SITTER_NAMES: CharacterName[] = ['Cat', 'Bear', 'Frog', 'Panda', 'Pig'];

export interface Photo {
  friendCount: number;
  starStools: number[];
  /** The stool index of each of SITTER_NAMES in the one seating that is drawn. */
  seating: number[];
  /** The stool indexes that each friend may choose once the previous friends are seated. */
  options: number[][];
}

function getColumnX({ friendCount }: Photo, index: number): number {
  return getCenteredOffset(index, friendCount, STOOL_PITCH);
}

function buildStool(photo: Photo, index: number): Shape {
  const hasStar = photo.starStools.includes(index);
  const legPoints = [
    { x: -20, y: 34 },
    { x: -15, y: 5 },
    { x: 15, y: 5 },
    { x: 20, y: 34 },
  ];
  const children = [
    createPolyline({ id: 'legs', points: legPoints, stroke: '#B9814A', strokeWidth: 5 }),
    createRect({ id: 'seat', y: 4, width: 50, height: 11, radius: 5, fill: TONES.purple.bright }),
    ...(hasStar ? [createSprite({ id: 'star', name: 'star', y: 21, size: 30 })] : []),
  ];
  return createGroup({ id: `stool-${index}`, x: getColumnX(photo, index), children });
}

/** The first seatedCount friends are on their stools, and the others wait at waitingY. */
export function buildPhoto(photo: Photo, seatedCount: number, waitingY = WAITING_Y): Shape[] {
  const friends = SITTER_NAMES.slice(0, photo.friendCount).map((name, index) => {
    const isSeated = index < seatedCount;
    const x = getColumnX(photo, isSeated ? getItem(photo.seating, index) : index);
    return buildCharacter({ id: name, name, size: 44, x, y: isSeated ? 0 : waitingY, arcHeight: 20 });
  });
  return [...range(photo.friendCount).map((index) => buildStool(photo, index)), ...friends];
}

/** An arrow from a waiting friend to each stool that the friend may choose. */
export function buildOptionArrows(photo: Photo, friendIndex: number): Shape[] {
  const from = { x: getColumnX(photo, friendIndex), y: WAITING_Y + 5 };
  return getItem(photo.options, friendIndex).flatMap((stoolIndex, sequenceIndex) =>
    buildArrow({
      id: `option-${friendIndex}-${stoolIndex}`,
      from,
      to: { x: getColumnX(photo, stoolIndex), y: -8 },
      tone: 'blue',
      sequenceIndex,
    }),
  );
}

/** The number of options above each friend, when all are seated. */
export function buildOptionCounts(photo: Photo): Shape[] {
  return photo.options.map((options, index) =>
    buildCard({
      id: `option-count-${index}`,
      text: options.length,
      tone: 'blue',
      height: 36,
      x: getColumnX(photo, getItem(photo.seating, index)),
      y: -92,
      sequenceIndex: index,
    }),
  );
}
