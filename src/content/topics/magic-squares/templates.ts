import type { Template } from '../../../domain/template';
import { additionPyramid } from './addition-pyramid';
import { blankInLine } from './blank-in-line';
import { crossCenter } from './cross-center';
import { magicSquareCell } from './magic-square-cell';
import { overlappingRings } from './overlapping-rings';
import { repeatingStrip } from './repeating-strip';
import { sudokuCell } from './sudoku-cell';
import { triangleSides } from './triangle-sides';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  blankInLine,
  additionPyramid,
  sudokuCell,
  magicSquareCell,
  triangleSides,
  overlappingRings,
  repeatingStrip,
  crossCenter,
];
