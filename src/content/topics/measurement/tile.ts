import { buildRuler, getRulerX, type Ruler } from '../../../diagrams/ruler';
import type { Shape } from '../../../scene';
import { buildFish, RULER } from './fish';

const ruler: Ruler = { ...RULER, maxValue: 7 };

export const tile: Shape[] = [
  buildRuler({ id: 'ruler', ruler }),
  buildFish({ id: 'fish', start: 1, length: 5, tone: 'blue', x: getRulerX(ruler, 1) }),
];
