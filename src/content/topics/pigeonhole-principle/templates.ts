import type { Template } from '../../../domain/template';
import { certainOrImpossible } from './certain-or-impossible';
import { everyColor } from './every-color';
import { fullestRocket } from './fullest-rocket';
import { matchingPair } from './matching-pair';
import { oneOfAColor } from './one-of-a-color';
import { severalAlike } from './several-alike';
import { severalOfAColor } from './several-of-a-color';
import { twoDifferentColors } from './two-different-colors';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  certainOrImpossible,
  oneOfAColor,
  matchingPair,
  twoDifferentColors,
  severalOfAColor,
  fullestRocket,
  everyColor,
  severalAlike,
];
