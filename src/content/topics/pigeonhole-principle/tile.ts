import { createCircle, TONES, type Shape } from '../../../scene';
import { buildBall } from './balls';
import { buildSack } from './sack';

export const tile: Shape[] = [
  buildSack({ width: 84, height: 66 }),
  buildBall('blue', { id: 'top', y: -11 }),
  buildBall('blue', { id: 'left', x: -15, y: 12 }),
  buildBall('yellow', { id: 'right', x: 15, y: 12 }),
  createCircle({ id: 'glow', x: 86, radius: 31, fill: TONES.yellow.tint }),
  buildBall('red', { id: 'picked', x: 86, scaleX: 1.9, scaleY: 1.9 }),
];
