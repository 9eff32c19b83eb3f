import type { Template } from '../../../domain/template';
import { compareLines } from './compare-lines';
import { pairTotals } from './pair-totals';
import { repeatedShape } from './repeated-shape';
import { sumAndProduct } from './sum-and-product';
import { sumsOnBothSides } from './sums-on-both-sides';
import { swapShapes } from './swap-shapes';
import { threeLineChain } from './three-line-chain';
import { twoLineChain } from './two-line-chain';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  sumsOnBothSides,
  repeatedShape,
  twoLineChain,
  threeLineChain,
  swapShapes,
  compareLines,
  sumAndProduct,
  pairTotals,
];
