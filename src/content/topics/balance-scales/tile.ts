import { buildBalance } from '../../../diagrams/balance';
import type { Shape } from '../../../scene';
import { buildFruits } from './pan-items';

export const tile: Shape[] = buildBalance({
  left: buildFruits('pineapple', 1, 66),
  right: buildFruits('red-apple', 2, 42),
  heavierSide: 'left',
  width: 200,
});
