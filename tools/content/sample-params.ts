import { range, uniqBy } from 'es-toolkit';

import { countParamSets, enumerateParams, generateParams } from '../../src/domain/params';
import { createRandom } from '../../src/domain/random';
import type { Params, Template } from '../../src/domain/template';

/** Returns every valid parameter set when the ranges hold at most maxCount sets, else a seeded sample. */
export function sampleParams(template: Template, maxCount: number, seed: number): Params[] {
  if (countParamSets(template) <= maxCount) return [...enumerateParams(template)];
  const random = createRandom(seed);
  const paramSets = range(maxCount).map(() => generateParams(template, random, null));
  return uniqBy(paramSets, (params) => JSON.stringify(params));
}
