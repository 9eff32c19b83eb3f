import { buildCharacter } from '../../../diagrams/character';
import { buildClock } from '../../../diagrams/clock';
import { getTimeMin } from '../../../diagrams/clock-time';
import { createSprite, stackHorizontally, type Shape } from '../../../scene';

export const tile: Shape[] = stackHorizontally(
  [
    [buildCharacter({ id: 'Pig', name: 'Pig', size: 52 })],
    buildClock({
      timeMin: getTimeMin(10, 10),
      radius: 44,
      hasNumerals: false,
      sectors: [{ fromMin: 0, toMin: 10, tone: 'yellow' }],
    }),
    [createSprite({ id: 'cake', name: 'birthday-cake', size: 50 })],
  ],
  6,
);
