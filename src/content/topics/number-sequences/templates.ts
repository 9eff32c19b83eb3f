import type { Template } from '../../../domain/template';
import { alternatingJumps } from './alternating-jumps';
import { doubleOrHalf } from './double-or-half';
import { equalJumps } from './equal-jumps';
import { growingJumps } from './growing-jumps';
import { growingTotal } from './growing-total';
import { interleavedSequences } from './interleaved-sequences';
import { numberTriangles } from './number-triangles';
import { sumOfPreviousTwo } from './sum-of-previous-two';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  equalJumps,
  growingJumps,
  doubleOrHalf,
  alternatingJumps,
  interleavedSequences,
  sumOfPreviousTwo,
  numberTriangles,
  growingTotal,
];
