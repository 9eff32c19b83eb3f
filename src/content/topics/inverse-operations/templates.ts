import type { Template } from '../../../domain/template';
import { doublingPond } from './doubling-pond';
import { halfAndMore } from './half-and-more';
import { miscopiedDifference } from './miscopied-difference';
import { miscopiedSum } from './miscopied-sum';
import { repeatedHalving } from './repeated-halving';
import { secretNumber } from './secret-number';
import { undoGainsAndLosses } from './undo-gains-and-losses';
import { undoTransfers } from './undo-transfers';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  undoGainsAndLosses,
  secretNumber,
  repeatedHalving,
  doublingPond,
  miscopiedSum,
  miscopiedDifference,
  halfAndMore,
  undoTransfers,
];
