import type { Template } from '../../../domain/template';
import { bracketsFirst } from './brackets-first';
import { equalSides } from './equal-sides';
import { flipOnePlus } from './flip-one-plus';
import { joinDigits } from './join-digits';
import { largestResult } from './largest-result';
import { oneMissingSign } from './one-missing-sign';
import { placeBrackets } from './place-brackets';
import { plusOrMinus } from './plus-or-minus';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  bracketsFirst,
  oneMissingSign,
  equalSides,
  plusOrMinus,
  placeBrackets,
  largestResult,
  flipOnePlus,
  joinDigits,
];
