import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildBadge, buildHighlight } from '../../../diagrams/marks';
import { createGroup, createLabel, createRect, createSprite, sequenceShapes, TONES } from '../../../scene';
import type { Shape, ShapeProps } from '../../../scene';
import { formatCount } from '../../text';

const CHILD_SIZE = 42;
const CHILD_PITCH = 43;
const FIRST_CHILD_X = -82;

export const SIBLING_GROUPS = {
  boy: { relation: 'brother', tone: 'blue', rowY: 0 },
  girl: { relation: 'sister', tone: 'pink', rowY: 96 },
} as const;

export type Gender = keyof typeof SIBLING_GROUPS;

/** "Each `speaker` has statedCount brothers or sisters", about the actualCount children of `subject`. */
export interface SiblingClue {
  speaker: Gender;
  subject: Gender;
  statedCount: number;
  actualCount: number;
}

function buildChild(gender: Gender, props: ShapeProps): Shape {
  const accessory =
    gender === 'boy'
      ? createSprite({ id: 'cap', name: 'billed-cap', size: 25, x: -2, y: -57 })
      : createSprite({ id: 'bow', name: 'ribbon', size: 21, y: -58 });
  const children = [buildCharacter({ id: 'mouse', name: 'Mouse', size: CHILD_SIZE }), accessory];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** The speaker of each clue with its words, side by side. */
export function buildSpeakers(clues: readonly SiblingClue[]): Shape[] {
  return clues.flatMap(({ speaker, subject, statedCount }, index) => {
    const { relation, tone } = SIBLING_GROUPS[subject];
    const x = index === 0 ? -78 : 78;
    return [
      buildChild(speaker, { id: `speaker-${index}`, x, scaleX: 1.3, scaleY: 1.3 }),
      buildPill({
        id: `clue-${index}`,
        text: `I have\n${formatCount(statedCount, relation)}.`,
        tone,
        x,
        y: -124,
      }),
    ];
  });
}

/** One labelled panel for the boys and one for the girls. */
export function buildFamilyPanels(): Shape[] {
  return Object.entries(SIBLING_GROUPS).flatMap(([gender, { tone, rowY }]) => [
    createRect({
      id: `${gender}-panel`,
      y: rowY - 30,
      width: 318,
      height: 90,
      radius: 14,
      fill: TONES[tone].tint,
      entrance: 'fade',
    }),
    createLabel({
      id: `${gender}-heading`,
      text: `${gender}s`,
      x: -132,
      y: rowY - 30,
      fontSize: 18,
      color: TONES[tone].main,
    }),
  ]);
}

/** The first `count` children of a row. Child 0 is the one who speaks. */
export function buildChildren(gender: Gender, count: number): Shape[] {
  const child = buildChild(gender, { id: gender, y: SIBLING_GROUPS[gender].rowY });
  return sequenceShapes(
    range(count).map((index) => ({
      ...child,
      id: `${gender}-${index}`,
      x: FIRST_CHILD_X + index * CHILD_PITCH,
    })),
  );
}

export function buildSpeakerHighlight({ speaker }: SiblingClue): Shape {
  return buildHighlight({ id: 'speaker', around: buildChildren(speaker, 1), padding: 2 });
}

/** Numbers the last `count` children of the clue's subject. */
export function buildSiblingBadges({ subject, actualCount }: SiblingClue, count: number): Shape[] {
  const { tone, rowY } = SIBLING_GROUPS[subject];
  const firstIndex = actualCount - count;
  return sequenceShapes(
    range(count).map((index) => {
      const x = FIRST_CHILD_X + (firstIndex + index) * CHILD_PITCH;
      return buildBadge({ id: `${subject}-badge-${index}`, text: index + 1, tone, x, y: rowY + 1 });
    }),
  );
}
