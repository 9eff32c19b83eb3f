import type { Template } from '../../../domain/template';
import { allAtOnce } from './all-at-once';
import { bottleSwaps } from './bottle-swaps';
import { familyCount } from './family-count';
import { fewestWeighings } from './fewest-weighings';
import { hopsToCatchUp } from './hops-to-catch-up';
import { hopsToMeet } from './hops-to-meet';
import { snailInWell } from './snail-in-well';
import { steadyPace } from './steady-pace';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  allAtOnce,
  familyCount,
  steadyPace,
  hopsToMeet,
  hopsToCatchUp,
  snailInWell,
  bottleSwaps,
  fewestWeighings,
];
