import { buildCard } from '../../../diagrams/card';
import { createSprite, type Shape } from '../../../scene';

export const tile: Shape[] = [
  buildCard({ id: 'seven', text: 7, tone: 'blue', height: 64, fontSize: 42, x: -46, rotation: 8 }),
  buildCard({ id: 'three', text: 3, tone: 'pink', height: 64, fontSize: 42, x: 46, rotation: -8 }),
  createSprite({ id: 'heart', name: 'red-heart', size: 46 }),
];
