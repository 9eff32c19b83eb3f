import type { Template } from '../../../domain/template';
import { countInNeither } from './count-in-neither';
import { countInOneGroup } from './count-in-one-group';
import { countInRegion } from './count-in-region';
import { numberInOverlap } from './number-in-overlap';
import { overlapFromTotal } from './overlap-from-total';
import { overlapWithNeither } from './overlap-with-neither';
import { smallestOverlap } from './smallest-overlap';
import { totalFromOverlap } from './total-from-overlap';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  countInRegion,
  numberInOverlap,
  countInOneGroup,
  totalFromOverlap,
  overlapFromTotal,
  countInNeither,
  overlapWithNeither,
  smallestOverlap,
];
