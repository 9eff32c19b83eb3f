import { buildArrow } from '../../../diagrams/arrow';
import { createSprite, type Shape } from '../../../scene';

export const tile: Shape[] = [
  createSprite({ id: 'snail', name: 'snail', size: 58, x: -44, y: 4, scaleX: -1 }),
  ...buildArrow({ id: 'first-climb', from: { x: -12, y: 30 }, to: { x: 4, y: -10 }, tone: 'blue' }),
  ...buildArrow({ id: 'slip', from: { x: 9, y: -8 }, to: { x: 19, y: 16 }, tone: 'pink' }),
  ...buildArrow({ id: 'second-climb', from: { x: 25, y: 14 }, to: { x: 39, y: -22 }, tone: 'blue' }),
  createSprite({ id: 'strawberry', name: 'strawberry', size: 32, x: 60, y: -20 }),
];
