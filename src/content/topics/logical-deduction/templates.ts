import type { Template } from '../../../domain/template';
import { hiddenAliens } from './hidden-aliens';
import { lockCode } from './lock-code';
import { matchTwoFeatures } from './match-two-features';
import { oneTrueStatement } from './one-true-statement';
import { orderFromClues } from './order-from-clues';
import { ownerFromNotClues } from './owner-from-not-clues';
import { rowFromCounts } from './row-from-counts';
import { seatFromNeighbours } from './seat-from-neighbours';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  orderFromClues,
  ownerFromNotClues,
  seatFromNeighbours,
  matchTwoFeatures,
  rowFromCounts,
  hiddenAliens,
  oneTrueStatement,
  lockCode,
];
