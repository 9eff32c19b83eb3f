import type { Template } from '../../../domain/template';
import { changeAfterSwap } from './change-after-swap';
import { crossOutDigits } from './cross-out-digits';
import { numberByRank } from './number-by-rank';
import { numberFromBlocks } from './number-from-blocks';
import { numberFromCards } from './number-from-cards';
import { numberFromClues } from './number-from-clues';
import { regroupTens } from './regroup-tens';
import { sumFromCards } from './sum-from-cards';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  numberFromBlocks,
  regroupTens,
  numberByRank,
  numberFromCards,
  numberFromClues,
  changeAfterSwap,
  crossOutDigits,
  sumFromCards,
];
