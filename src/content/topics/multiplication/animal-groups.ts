import { range } from 'es-toolkit';

import { buildCounterArray } from '../../../diagrams/counter-array';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { createGroup, createLabel, createPath, createSprite, sequenceShapes, TONES } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

interface Species {
  singular: string;
  plural: string;
  sprite: SpriteName;
  legCount: number;
  /** Drawn behind a sprite that has no legs of its own. */
  legShapes?: Shape[];
}
export interface AnimalGroup extends Species {
  count: number;
  tone: Tone;
  y: number;
}

const DUCK_LEGS = createPath({
  id: 'legs',
  data: 'M-4 16V26H-9M7 16V26H2',
  stroke: TONES.orange.bright,
  strokeWidth: 2.5,
});

export const SPECIES: Species[] = [
  { singular: 'duck', plural: 'ducks', sprite: 'duck', legCount: 2, legShapes: [DUCK_LEGS] },
  { singular: 'sheep', plural: 'sheep', sprite: 'ewe', legCount: 4 },
  { singular: 'beetle', plural: 'beetles', sprite: 'lady-beetle', legCount: 6 },
];

export function buildAnimals({ sprite, count, y, legShapes = [] }: AnimalGroup): Shape[] {
  const children = [...legShapes, createSprite({ id: 'body', name: sprite, size: 42 })];
  return range(count).map((index) =>
    createGroup({
      id: `${sprite}-${index}`,
      origin: { x: 0, y: 0 },
      children,
      x: -53 + getCenteredOffset(index, count, 42),
      y,
    }),
  );
}

/** The animals, each above one dot per leg, and a caption on their right. */
export function buildLegRow(group: AnimalGroup, caption: string): Shape[] {
  const { sprite, legCount, tone, y } = group;
  const animals = buildAnimals(group);
  const legs = animals.map(({ id, x }) =>
    buildCounterArray({
      id: `${id}-legs`,
      rowCount: 2,
      columnCount: legCount / 2,
      pitch: 12,
      tone,
      x,
      y: y + 42,
    }),
  );
  return [
    ...animals,
    ...sequenceShapes(legs),
    createLabel({ id: `${sprite}-caption`, text: caption, x: 108, y: y + 14, fontSize: 19 }),
  ];
}
