import { range, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { getItem } from '../../src/domain/lists';
import { countParamSets, enumerateParams, generateParams } from '../../src/domain/params';
import { createRandom } from '../../src/domain/random';
import type { Params, Template } from '../../src/domain/template';

const EXTREME_SAMPLE_COUNT = 400;
const EXTREME_SAMPLE_SEED = 1;

/** Returns every valid parameter set when the ranges hold at most maxCount sets, else a seeded sample. */
export function sampleParams(template: Template, maxCount: number, seed: number): Params[] {
  if (countParamSets(template) <= maxCount) return [...enumerateParams(template)];
  const random = createRandom(seed);
  const paramSets = range(maxCount).map(() => generateParams(template, random, null));
  return uniqBy(paramSets, (params) => JSON.stringify(params));
}

/** Returns the sampled parameter sets that lie nearest the low end and the high end of their ranges. */
export function findExtremeParams(template: Template): Params[] {
  function getMagnitude(params: Params): number {
    return sumBy(
      Object.entries(template.params),
      ([name, { min, max }]) => ((params[name] ?? min) - min) / (max - min + 1),
    );
  }
  const paramSets = sortBy(sampleParams(template, EXTREME_SAMPLE_COUNT, EXTREME_SAMPLE_SEED), [getMagnitude]);
  return [getItem(paramSets, 0), getItem(paramSets, -1)];
}
