import { buildDotPairs } from '../../../diagrams/pairs';
import type { Shape } from '../../../scene';

export const tile: Shape[] = buildDotPairs({ id: 'dot', count: 7, pitch: 44 });
