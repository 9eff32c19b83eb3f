import { buildColumnSum } from '../../../diagrams/column-sum';
import type { Shape } from '../../../scene';
import { buildCover } from './covers';

export const tile: Shape[] = buildColumnSum({
  operator: '+',
  rows: ['24s', '1b7', '383'],
  symbols: { s: buildCover('snail', 'blue'), b: buildCover('beetle', 'green') },
});
