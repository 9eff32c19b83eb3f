import type { Shape } from '../../../scene';
import { buildGapBars } from './gap-bars';

export const tile: Shape[] = buildGapBars(
  [
    { name: 'Mouse', value: 8, tone: 'blue' },
    { name: 'Pig', value: 5, tone: 'pink' },
  ],
  { gapLabel: '?', width: 184 },
);
