import type { Template } from '../../../domain/template';
import { flowersBetweenTrees } from './flowers-between-trees';
import { lampsOnBothSides } from './lamps-on-both-sides';
import { pagesInRange } from './pages-in-range';
import { postsWithSharedCorners } from './posts-with-shared-corners';
import { rowLength } from './row-length';
import { treesAtBothEnds } from './trees-at-both-ends';
import { treesRoundPond } from './trees-round-pond';
import { treesWithBlockedEnds } from './trees-with-blocked-ends';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  pagesInRange,
  rowLength,
  treesAtBothEnds,
  treesWithBlockedEnds,
  treesRoundPond,
  flowersBetweenTrees,
  lampsOnBothSides,
  postsWithSharedCorners,
];
