import type { Template } from '../../../domain/template';
import { changeOneStick } from './change-one-stick';
import { extremeNumber } from './extreme-number';
import { fewestSticksRemoved } from './fewest-sticks-removed';
import { mendEquation } from './mend-equation';
import { rowFromSticks } from './row-from-sticks';
import { squaresLeft } from './squares-left';
import { sticksForRow } from './sticks-for-row';
import { sticksInNumber } from './sticks-in-number';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  sticksInNumber,
  changeOneStick,
  sticksForRow,
  rowFromSticks,
  squaresLeft,
  extremeNumber,
  mendEquation,
  fewestSticksRemoved,
];
