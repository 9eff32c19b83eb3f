import { buildCharacterHead } from '../../../diagrams/character';
import { buildVenn } from '../../../diagrams/venn';
import { createSprite, type Shape } from '../../../scene';

export const tile: Shape[] = buildVenn({
  items: {
    first: [createSprite({ id: 'skis', name: 'skis', size: 68 })],
    both: [buildCharacterHead({ id: 'Pig', name: 'Pig', size: 72 })],
    second: [createSprite({ id: 'skate', name: 'ice-skate', size: 68 })],
  },
});
