import { markBlue, markOrange, markPink } from '../../../scene';
import type { Corners } from './triangle-row';

interface TriangleRule {
  description: string;
  computeCenter: (corners: Corners) => number;
  formatExpression: (corners: Corners) => string;
}

export const TRIANGLE_RULES: TriangleRule[] = [
  {
    description: 'The middle is bigger than any two corners together. So add all three corners.',
    computeCenter: ({ top, left, right }) => top + left + right,
    formatExpression: ({ top, left, right }) => `${markOrange(top)} + ${markBlue(left)} + ${markPink(right)}`,
  },
  {
    description: 'All three corners make too much. Add the bottom two, and take away the top.',
    computeCenter: ({ top, left, right }) => left + right - top,
    formatExpression: ({ top, left, right }) => `${markBlue(left)} + ${markPink(right)} − ${markOrange(top)}`,
  },
  {
    description: 'All three corners make too much. Add the top and the left, and take away the right.',
    computeCenter: ({ top, left, right }) => top + left - right,
    formatExpression: ({ top, left, right }) => `${markOrange(top)} + ${markBlue(left)} − ${markPink(right)}`,
  },
];

/** Any two consecutive entries determine the rule: no single corner plus a constant fits both. */
export const EXAMPLE_CORNERS: Corners[] = [
  { top: 2, left: 9, right: 6 },
  { top: 2, left: 8, right: 1 },
  { top: 3, left: 6, right: 1 },
  { top: 7, left: 5, right: 4 },
  { top: 1, left: 9, right: 2 },
];
