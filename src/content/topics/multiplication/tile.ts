import { buildCounterArray } from '../../../diagrams/counter-array';
import type { Shape } from '../../../scene';

export const tile: Shape[] = [
  buildCounterArray({
    id: 'apples',
    rowCount: 2,
    columnCount: 4,
    pitch: 40,
    tone: 'yellow',
    sprite: 'red-apple',
  }),
];
