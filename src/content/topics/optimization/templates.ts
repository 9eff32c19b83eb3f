import type { Template } from '../../../domain/template';
import { jobsDuringWait } from './jobs-during-wait';
import { pancakesInPan } from './pancakes-in-pan';
import { riverCrossings } from './river-crossings';
import { servingOrder } from './serving-order';
import { takeAwayGame } from './take-away-game';
import { toysFromParts } from './toys-from-parts';
import { twoJugs } from './two-jugs';
import { workingTogether } from './working-together';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  jobsDuringWait,
  toysFromParts,
  servingOrder,
  pancakesInPan,
  riverCrossings,
  workingTogether,
  twoJugs,
  takeAwayGame,
];
