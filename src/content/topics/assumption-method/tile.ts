import { arrangeRow } from '../../../diagrams/token-row';
import type { Shape } from '../../../scene';
import { buildAnimal } from './animals';
import { HEN, RABBIT } from './species';

export const tile: Shape[] = arrangeRow(
  [buildAnimal(HEN, { id: 'hen' }), buildAnimal(RABBIT, { id: 'rabbit', legTone: 'pink' })],
  18,
);
