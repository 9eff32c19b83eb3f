import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import { createGroup, createPolyline, TONES } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { buildLegend } from './legend';
import { HEN, RABBIT, type Species } from './species';
import type { SwapArt } from './swap-scene';

const MAX_LEG_PITCH = 11;
const LEG_SPAN = 46;
const LEG_POINTS = [
  { x: 0, y: 6 },
  { x: 0, y: 27 },
  { x: -3, y: 27 },
];

/** The legs from left to right. */
export function buildLegs(legCount: number, tone: Tone): Shape[] {
  const pitch = Math.min(MAX_LEG_PITCH, LEG_SPAN / legCount);
  return range(legCount).map((index) =>
    createPolyline({
      id: `leg-${index}`,
      points: LEG_POINTS,
      x: getCenteredOffset(index, legCount, pitch) - 1,
      stroke: TONES[tone].main,
      strokeWidth: 3.2,
    }),
  );
}

export function buildAnimal(species: Species, props: ShapeProps & { legTone?: Tone }): Shape {
  const children = [...buildLegs(species.legCount, props.legTone ?? 'blue'), ...species.buildBody()];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** A swap between a hen and a rabbit, in either direction. The rabbit's outer legs are the difference. */
export function buildLegSwapArt(assumed: Species, swapped: Species): SwapArt {
  const innerLegs = buildLegs(HEN.legCount, 'blue');
  const rabbitLegs = buildLegs(RABBIT.legCount, 'pink');
  return {
    assumedItem: [...innerLegs, ...assumed.buildBody()],
    swappedItem: [...innerLegs, ...swapped.buildBody()],
    parts: [getItem(rabbitLegs, 0), getItem(rabbitLegs, -1)],
    removesParts: assumed.legCount > swapped.legCount,
  };
}

export function buildSpeciesLegend(speciesList: readonly Species[], summary: string): Shape[] {
  const entries = speciesList.map((species) => ({
    shapes: [buildAnimal(species, { id: 'animal' })],
    caption: `${species.legCount} legs`,
  }));
  return buildLegend({ entries, summary });
}

export function describeSpecies(speciesList: readonly Species[]): string {
  return speciesList.map(({ singular, legCount }) => `A ${singular} has ${legCount} legs.`).join(' ');
}
