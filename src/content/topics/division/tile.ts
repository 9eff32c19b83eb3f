import { buildDealing } from '../../../diagrams/counter-rings';
import type { Shape } from '../../../scene';

export const tile: Shape[] = buildDealing({
  counterCount: 8,
  ringCount: 2,
  ringCapacity: 4,
  sprite: 'strawberry',
  order: 'share',
});
