import { buildFigureTile, TILE_FIGURES } from '../../../diagrams/figure-tile';
import { buildMirrorLine, flipShape } from '../../../diagrams/rigid-motion';
import type { Shape } from '../../../scene';

const original = buildFigureTile({ id: 'original', figures: TILE_FIGURES, size: 84, x: -54 });

export const tile: Shape[] = [
  original,
  buildMirrorLine({ id: 'line', orientation: 'vertical', length: 96 }),
  flipShape({ ...original, id: 'image' }, 'vertical'),
];
