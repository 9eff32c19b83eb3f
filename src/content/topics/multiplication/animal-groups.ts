import { range } from 'es-toolkit';

import { buildCounterArray } from '../../../diagrams/counter-array';
import { createLabel, createSprite, sequenceShapes } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

interface Species {
  singular: string;
  plural: string;
  sprite: SpriteName;
  legCount: number;
}
export interface AnimalGroup extends Species {
  count: number;
  tone: Tone;
  y: number;
}

export const SPECIES: Species[] = [
  { singular: 'duck', plural: 'ducks', sprite: 'duck', legCount: 2 },
  { singular: 'sheep', plural: 'sheep', sprite: 'ewe', legCount: 4 },
  { singular: 'beetle', plural: 'beetles', sprite: 'lady-beetle', legCount: 6 },
];

export function buildAnimals({ sprite, count, y }: AnimalGroup): Shape[] {
  return range(count).map((index) =>
    createSprite({
      id: `${sprite}-${index}`,
      name: sprite,
      size: 42,
      x: -53 + (index - (count - 1) / 2) * 42,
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
      y: y + 37,
    }),
  );
  return [
    ...animals,
    ...sequenceShapes(legs),
    createLabel({ id: `${sprite}-caption`, text: caption, x: 108, y: y + 14, fontSize: 19 }),
  ];
}
