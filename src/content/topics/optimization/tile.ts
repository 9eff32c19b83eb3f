import { createSprite, type Shape } from '../../../scene';
import { buildKitchen } from './pancake-kitchen';

export const tile: Shape[] = [
  ...buildKitchen({ pancakeCount: 2, panCapacity: 2 }, 1, [0]).map((shape) =>
    shape.id === 'pancake-1' ? { ...shape, rotation: 24 } : shape,
  ),
  createSprite({ id: 'clock', name: 'alarm-clock', size: 56, x: -100, y: -24, rotation: -10 }),
];
