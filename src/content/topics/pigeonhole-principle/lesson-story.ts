import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import {
  createCircle,
  createSprite,
  getShape,
  markBlue,
  markGreen,
  markTone,
  scaleShapes,
  sequenceShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildBall } from './balls';
import { buildSack } from './sack';

const MONKEY = { id: 'Monkey', name: 'Monkey', size: 84, x: 126 } as const;
const RED = markTone('red', 'red');
const LARGE_BALL = { scaleX: 2.2, scaleY: 2.2 };

const monkey = buildCharacter(MONKEY);
const rocket = buildStandingSprite({ id: 'rocket', name: 'rocket', size: 132, x: -110, entrance: 'drop' });
const bag = translateShapes(
  scaleShapes(
    [
      buildSack({ width: 92, height: 70 }),
      ...[-13, 13].map((x, index) => buildBall('red', { id: `red-${index}`, x, y: -13 })),
      ...[-26, 0, 26].map((x, index) => buildBall('blue', { id: `blue-${index}`, x, y: 11 })),
    ],
    1.36,
  ),
  { x: 14, y: -48 },
);
const bubbles = [
  { x: -128, y: -150, radius: 14 },
  { x: -84, y: -178, radius: 22 },
  { x: -136, y: -220, radius: 26 },
  { x: -70, y: -256, radius: 32 },
  { x: 8, y: -272, radius: 20 },
].map((bubble, index) =>
  createCircle({
    id: `bubble-${index}`,
    ...bubble,
    fill: TONES.blue.bright,
    stroke: TONES.blue.tint,
    opacity: 0.7,
  }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Monkey is stuck on the moon. His rocket has no power.',
      shapes: [
        rocket,
        monkey,
        buildSpeechBubble({ speaker: monkey, text: 'Oh no!', fontSize: 30, syncWord: 'rocket' }),
      ],
    },
    {
      text: `One ${RED} power ball will make it fly.`,
      shapes: [
        { ...rocket, emphasis: 'hop', syncWord: 'fly' },
        buildCharacter({ ...MONKEY, isCheering: true }),
        buildBall('red', {
          id: 'red-sample',
          x: 0,
          y: -190,
          scaleX: 4.5,
          scaleY: 4.5,
          syncWord: 'red',
        }),
      ],
    },
    {
      text: `A ${markBlue('blue')} ball only makes it blow bubbles!`,
      shapes: [
        { ...rocket, emphasis: 'shake' },
        monkey,
        buildBall('blue', { id: 'blue-sample', x: -44, y: -30, ...LARGE_BALL }),
        ...sequenceShapes(bubbles, { syncWord: 'makes' }),
      ],
    },
    {
      text: `This bag has ${markTone('red', '2 red')} and ${markBlue('3 blue')} balls. But Monkey cannot look inside.`,
      shapes: [
        rocket,
        monkey,
        ...sequenceShapes(bag),
        buildSpeechBubble({
          speaker: getShape(bag, 'sack'),
          text: 'No looking!',
          fontSize: 26,
          syncWord: 'But',
        }),
      ],
    },
    {
      text: `How many must he take to be sure of a ${RED} one?`,
      shapes: [
        rocket,
        monkey,
        ...bag,
        buildSpeechBubble({ speaker: monkey, text: 'How many,\njust to be sure?', fontSize: 28 }),
      ],
    },
  ],
};

const PICKED_IDS = ['blue-0', 'blue-1', 'blue-2', 'red-0'];
const pickedBalls = PICKED_IDS.map((id, index): Shape => ({
  ...getShape(bag, id),
  x: -90 + index * 60,
  y: -180,
  ...LARGE_BALL,
  arcHeight: 30,
}));
const remainingBag = bag.filter(({ id }) => !PICKED_IDS.includes(id));
const crewedRocket = [
  rocket,
  buildCharacterHead({ id: 'pilot', name: 'Monkey', size: 44, x: rocket.x + 20, y: rocket.y - 20 }),
];

export const storyEnding: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Monkey takes ${markGreen(4)} balls. Blue, blue, blue, and ${RED}!`,
      frames: [[rocket, monkey, ...bag]],
      shapes: [rocket, monkey, ...remainingBag, ...sequenceShapes(pickedBalls, { syncWord: 'Blue' })],
    },
    {
      text: 'Off he flies! Now it is your turn!',
      frames: [
        [
          ...remainingBag,
          ...pickedBalls.map((ball) => ({ ...ball, x: rocket.x, y: rocket.y, scaleX: 0.5, scaleY: 0.5 })),
          ...crewedRocket,
        ],
      ],
      shapes: [
        ...remainingBag,
        ...sequenceShapes(translateShapes(bubbles, { y: 110 })),
        ...translateShapes(crewedRocket, { x: 200, y: -185 }),
        createSprite({ id: 'sparkles', name: 'sparkles', size: 60, x: -20, y: -260, syncWord: 'Now' }),
      ],
    },
  ],
};
