import type { Shape } from '../../../scene';
import { buildAgeCake } from './cake';

export const tile: Shape[] = [
  buildAgeCake({ id: 'older', age: 7, tone: 'blue', x: -46, size: 84 }),
  buildAgeCake({ id: 'younger', age: 4, tone: 'pink', x: 52, size: 68 }),
];
