import { buildQueue } from '../../../diagrams/queue';
import type { Shape } from '../../../scene';

export const tile: Shape[] = buildQueue({ count: 3, members: [{ name: 'Frog', rank: 2 }] });
