import type { Template } from '../../../domain/template';
import { differentPiles } from './different-piles';
import { digitOccurrences } from './digit-occurrences';
import { equalRows } from './equal-rows';
import { numbersFromDigitRule } from './numbers-from-digit-rule';
import { numbersWithZero } from './numbers-with-zero';
import { oddOrEvenNumbers } from './odd-or-even-numbers';
import { sharesAmongThree } from './shares-among-three';
import { twoPiles } from './two-piles';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  twoPiles,
  numbersWithZero,
  oddOrEvenNumbers,
  numbersFromDigitRule,
  equalRows,
  differentPiles,
  sharesAmongThree,
  digitOccurrences,
];
