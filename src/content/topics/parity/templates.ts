import type { Template } from '../../../domain/template';
import { consecutiveOddNumbers } from './consecutive-odd-numbers';
import { countLitLamps } from './count-lit-lamps';
import { countOddNumbers } from './count-odd-numbers';
import { evensInRange } from './evens-in-range';
import { impossibleScore } from './impossible-score';
import { lampAfterPresses } from './lamp-after-presses';
import { parityOfSum } from './parity-of-sum';
import { reachableSquare } from './reachable-square';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  countOddNumbers,
  evensInRange,
  parityOfSum,
  lampAfterPresses,
  countLitLamps,
  consecutiveOddNumbers,
  impossibleScore,
  reachableSquare,
];
