import type { Template } from '../../../domain/template';
import { boatsNeeded } from './boats-needed';
import { fractionOfSet } from './fraction-of-set';
import { largestTotal } from './largest-total';
import { leftoverOrExtra } from './leftover-or-extra';
import { shareOrGroup } from './share-or-group';
import { totalFromGroups } from './total-from-groups';
import { twoRemainders } from './two-remainders';
import { unitRate } from './unit-rate';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  shareOrGroup,
  fractionOfSet,
  unitRate,
  leftoverOrExtra,
  boatsNeeded,
  totalFromGroups,
  largestTotal,
  twoRemainders,
];
