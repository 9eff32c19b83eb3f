import type { Template } from '../../../domain/template';
import { busRiders } from './bus-riders';
import { comparisonChain } from './comparison-chain';
import { gapAfterChanges } from './gap-after-changes';
import { gapInBarChart } from './gap-in-bar-chart';
import { gapInPictureGraph } from './gap-in-picture-graph';
import { missingPart } from './missing-part';
import { reversedComparison } from './reversed-comparison';
import { totalFromGap } from './total-from-gap';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  missingPart,
  gapInBarChart,
  gapInPictureGraph,
  reversedComparison,
  totalFromGap,
  comparisonChain,
  busRiders,
  gapAfterChanges,
];
