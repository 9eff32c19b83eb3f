import { createSprite, type Shape } from '../../../scene';
import { buildDigitCard } from './digit-cards';

export const tile: Shape[] = [
  { ...buildDigitCard(3, { tone: 'purple' }), x: -50, rotation: -8 },
  { ...buildDigitCard(0, { tone: 'blue' }), y: -6 },
  { ...buildDigitCard(7, { tone: 'pink' }), x: 50, rotation: 8 },
  createSprite({ id: 'lens', name: 'magnifying-glass-tilted-left', x: 82, y: 26, size: 52 }),
];
