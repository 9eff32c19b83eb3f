import { buildCharacter } from '../../../diagrams/character';
import { stackHorizontally, type Shape } from '../../../scene';
import { buildDateCard } from './date-cards';

export const tile: Shape[] = stackHorizontally([
  [buildCharacter({ id: 'Frog', name: 'Frog', size: 70, isCheering: true })],
  [buildDateCard({ heading: 'Sunday', text: '7', tone: 'pink' })],
]);
