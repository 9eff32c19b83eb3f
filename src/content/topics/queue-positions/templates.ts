import type { Template } from '../../../domain/template';
import { countBetweenCrossedRanks } from './count-between-crossed-ranks';
import { countBetweenRanks } from './count-between-ranks';
import { rankAfterOvertaking } from './rank-after-overtaking';
import { rankFromOtherEnd } from './rank-from-other-end';
import { totalFromBothEnds } from './total-from-both-ends';
import { totalFromMiddle } from './total-from-middle';
import { totalFromNeighbours } from './total-from-neighbours';
import { totalFromTwoRanks } from './total-from-two-ranks';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  totalFromNeighbours,
  totalFromBothEnds,
  rankFromOtherEnd,
  countBetweenRanks,
  totalFromMiddle,
  rankAfterOvertaking,
  totalFromTwoRanks,
  countBetweenCrossedRanks,
];
