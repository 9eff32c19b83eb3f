import type { Template } from '../../../domain/template';
import { bicyclesFromWheels } from './bicycles-from-wheels';
import { equalNumbers } from './equal-numbers';
import { headsAndLegs } from './heads-and-legs';
import { legsAfterSwaps } from './legs-after-swaps';
import { legsAndGap } from './legs-and-gap';
import { quizWithPenalties } from './quiz-with-penalties';
import { spareAndShort } from './spare-and-short';
import { twoCoinValues } from './two-coin-values';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  legsAfterSwaps,
  headsAndLegs,
  bicyclesFromWheels,
  equalNumbers,
  twoCoinValues,
  legsAndGap,
  quizWithPenalties,
  spareAndShort,
];
