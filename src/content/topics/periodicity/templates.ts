import type { Template } from '../../../domain/template';
import { beadAtRank } from './bead-at-rank';
import { countHearts } from './count-hearts';
import { hiddenBead } from './hidden-bead';
import { lastDigitCycle } from './last-digit-cycle';
import { rankOfHeart } from './rank-of-heart';
import { sumOfCycle } from './sum-of-cycle';
import { turnInRing } from './turn-in-ring';
import { twoCycles } from './two-cycles';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  hiddenBead,
  beadAtRank,
  countHearts,
  sumOfCycle,
  turnInRing,
  rankOfHeart,
  twoCycles,
  lastDigitCycle,
];
