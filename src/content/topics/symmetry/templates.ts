import type { Template } from '../../../domain/template';
import { clearSheets } from './clear-sheets';
import { completeSymmetry } from './complete-symmetry';
import { flipsAndTurns } from './flips-and-turns';
import { matchingHalves } from './matching-halves';
import { mirrorImage } from './mirror-image';
import { punchedPaper } from './punched-paper';
import { turnedCopy } from './turned-copy';
import { wheelSeat } from './wheel-seat';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  matchingHalves,
  mirrorImage,
  completeSymmetry,
  turnedCopy,
  wheelSeat,
  clearSheets,
  punchedPaper,
  flipsAndTurns,
];
