import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildStandingSprite } from '../../../diagrams/story';
import { createGroup, createRect, createSprite, type Motion, type Shape, type Tone } from '../../../scene';
import { buildCarrotCrate, buildWindCloud } from './lesson-props';

const SIGN_Y = -150;
const FRIEND_NAMES: CharacterName[] = ['Rabbit', 'Panda', 'Mouse', 'Pig'];
const DIGIT_TONES: Tone[] = ['purple', 'blue', 'pink', 'orange', 'green'];

export function buildFriends(isCheering: boolean): Shape[] {
  return FRIEND_NAMES.map((name, index) =>
    buildCharacter({ id: name, name, x: -129 + index * 86, y: 14, size: 82, isCheering }),
  );
}

function buildLargeCard(digit: number): Shape {
  return buildCard({
    id: `card-${digit}`,
    text: digit,
    tone: DIGIT_TONES[digit % DIGIT_TONES.length],
    height: 66,
    fontSize: 44,
  });
}

export function buildSignCards(digits: readonly number[], motion: Motion = {}): Shape[] {
  return digits.map((digit, index) => ({
    ...buildLargeCard(digit),
    x: -30 + index * 60,
    y: SIGN_Y - 1,
    ...motion,
  }));
}

function buildLooseCarrot(index: number, x: number): Shape {
  return createSprite({ id: `carrot-${index}`, name: 'carrot', x, y: -8, size: 40, rotation: -45 });
}

export const nameCard = buildCard({
  id: 'title',
  text: 'Hello from Miss Maple!',
  tone: 'orange',
  y: -205,
  height: 72,
  width: 330,
  fontSize: 27,
  entrance: 'drop',
});
export const balloons = [-140, -70, 0, 70, 140].map((x, index) =>
  createSprite({ id: `balloon-${index}`, name: 'balloon', x, y: index % 2 === 0 ? -272 : -282, size: 66 }),
);
export const digitCards = range(10).map((digit): Shape => ({
  ...buildLargeCard(digit),
  x: ((digit % 5) - 2) * 66,
  y: digit < 5 ? -262 : -178,
  rotation: digit % 2 === 0 ? -6 : 6,
}));
export const lenses = buildFriends(true).map(({ id, x }) =>
  createSprite({ id: `${id}-lens`, name: 'magnifying-glass-tilted-left', x: x + 16, y: -24, size: 46 }),
);

export const sign = createGroup({
  id: 'sign',
  entrance: 'grow-up',
  children: [
    createRect({ id: 'post', y: -60, width: 14, height: 120, radius: 4, fill: '#9A6636' }),
    createRect({
      id: 'board',
      y: SIGN_Y,
      width: 140,
      height: 90,
      radius: 14,
      fill: '#D9A066',
      stroke: '#9A6636',
    }),
  ],
});
const rabbitProps = { id: 'Rabbit', name: 'Rabbit', x: -129, y: 14, size: 82 } as const;
const pigProps = { id: 'Pig', name: 'Pig', x: 129, y: 14, size: 82 } as const;
export const rabbit = buildCharacter(rabbitProps);
export const pig = buildCharacter({ ...pigProps, entrance: 'slide-left' });
export const sleepingRabbit: Shape = { ...rabbit, x: -44, y: -20, rotation: -90, syncWord: 'nap' };
export const snore = createSprite({ id: 'snore', name: 'zzz', x: -128, y: -92, size: 54, syncWord: 'nap' });
export const wind = buildWindCloud({ id: 'wind', x: -72, y: -252, entrance: 'slide-right' });
export const leaves = [45, 100, 145].map((x, index) =>
  createSprite({
    id: `leaf-${index}`,
    name: 'leaf-fluttering-in-wind',
    x,
    y: -288 + index * 50,
    size: 46,
    entrance: 'slide-right',
  }),
);
export const airborneCards: Shape[] = [
  { ...buildLargeCard(3), x: 84, y: -255, rotation: 40 },
  { ...buildLargeCard(1), x: -6, y: -240, rotation: -35 },
];
export const sheep = buildStandingSprite({
  id: 'sheep',
  name: 'ewe',
  x: 126,
  y: 14,
  size: 100,
  entrance: 'slide-left',
});

export const shortDelivery = [
  buildCarrotCrate({ id: 'crate-0', x: -44, y: -12 }),
  ...range(3).map((index) => buildLooseCarrot(index, 18 + index * 22)),
];
export const fullDelivery = [
  buildCarrotCrate({ id: 'crate-0', x: -48, y: -12 }),
  buildCarrotCrate({ id: 'crate-1', x: 24, y: -12 }),
  buildCarrotCrate({ id: 'crate-2', x: -12, y: -68 }),
  buildLooseCarrot(0, 74),
];
export const swappedScene = [sign, ...buildSignCards([1, 3])];

export const solvedScene = [sign, ...buildSignCards([3, 1], { arcHeight: 44, syncWord: 'swaps' })];
export const cheeringPair = [rabbitProps, pigProps].map((props) =>
  buildCharacter({ ...props, isCheering: true }),
);
