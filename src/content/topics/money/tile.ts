import { buildCoin } from '../../../diagrams/coins';
import type { Shape } from '../../../scene';

export const tile: Shape[] = [
  buildCoin({ id: 'ten', value: 10, x: -45, y: 10 }),
  buildCoin({ id: 'five', value: 5, x: 43, y: 12 }),
  buildCoin({ id: 'fifty', value: 50 }),
];
