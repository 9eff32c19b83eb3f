import { buildArrow } from '../../../diagrams/arrow';
import { appendNote } from '../../../diagrams/note';
import { createLabel, createSprite, markBlue, markPink, type Shape, type Step } from '../../../scene';
import { buildAnimal, buildLegSwapArt } from './animals';
import type { Species } from './species';
import { buildSwapScene } from './swap-scene';

/** swapCount of animalCount animals change from one species to another. */
interface Conversion {
  before: Species;
  after: Species;
  animalCount: number;
  swapCount: number;
  /** The number of legs before any swap. */
  legTotal: number;
  /** The effect of a swap on legTotal, as an operator and in words. */
  sign: string;
  verb: string;
}

export function buildConversionScene(
  { before, after, animalCount, swapCount }: Conversion,
  swappedCount: number,
): Shape[] {
  const art = buildLegSwapArt(before, after);
  return buildSwapScene({ art, itemCount: animalCount, swapCount }, { swappedCount });
}

function buildSample(species: Species, x: number): Shape[] {
  return [
    buildAnimal(species, { id: species.singular, x, scaleX: 1.8, scaleY: 1.8 }),
    createLabel({
      id: `${species.singular}-caption`,
      text: `${species.legCount} legs`,
      x,
      y: 68,
      fontSize: 17,
    }),
  ];
}

export function buildConversionSketch({ before, after }: Conversion): Shape[] {
  return [
    ...buildSample(before, -100),
    createSprite({ id: 'wand', name: 'magic-wand', size: 54, y: -30 }),
    ...buildArrow({ id: 'arrow', from: { x: -36, y: 12 }, to: { x: 36, y: 12 } }),
    ...buildSample(after, 100),
  ];
}

export function listFirstSwapSteps(conversion: Conversion): Step[] {
  const { before, after, animalCount, legTotal, sign, verb } = conversion;
  return [
    {
      text: `Start with ${animalCount} ${before.plural} and ${markBlue(legTotal)} legs.`,
      shapes: appendNote(buildConversionScene(conversion, 0), { text: `${legTotal} legs`, tone: 'blue' }),
    },
    {
      text: `Swap one ${before.singular} for a ${after.singular}. To go from ${before.legCount} legs to ${after.legCount}, you ${verb} ${markPink(2)}.`,
      shapes: appendNote(buildConversionScene(conversion, 1), { text: `Each swap: ${sign} 2`, tone: 'pink' }),
    },
  ];
}
