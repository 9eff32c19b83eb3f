import { buildAstronaut } from '../../../diagrams/astronaut';
import { buildSpeechBubble } from '../../../diagrams/story';
import {
  createSprite,
  getShape,
  markBlue,
  markGreen,
  markRed,
  sequenceShapes,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildBall } from './balls';
import { bag, bubbles, flame, rocket } from './lesson-props';

const MONKEY = { id: 'Monkey', name: 'Monkey', size: 84, x: 126 } as const;
const RED = markRed('red');
const LARGE_BALL = { scaleX: 2.2, scaleY: 2.2 };

const monkey = buildAstronaut(MONKEY);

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
        buildAstronaut({ ...MONKEY, isCheering: true }),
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
        buildBall('blue', { id: 'blue-sample', x: -30, y: -30, ...LARGE_BALL }),
        ...sequenceShapes(bubbles, { syncWord: 'makes' }),
      ],
    },
    {
      text: `This bag has ${markRed('2 red')} and ${markBlue('3 blue')} balls. But Monkey cannot look inside.`,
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
  x: -50 + index * 60,
  y: -190,
  ...LARGE_BALL,
  arcHeight: 30,
}));
const remainingBag = bag.filter(({ id }) => !PICKED_IDS.includes(id));
const crewedRocket = [rocket, buildAstronaut({ ...MONKEY, size: 50, x: rocket.x, y: -36 })];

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
          ...pickedBalls.map((ball) => ({ ...ball, x: rocket.x, y: -60, scaleX: 0.5, scaleY: 0.5 })),
          { ...flame, y: 8, scaleX: 0.3, scaleY: 0.3 },
          ...crewedRocket,
        ],
      ],
      shapes: [
        ...remainingBag,
        ...sequenceShapes(translateShapes(bubbles, { x: 20, y: -20 })),
        ...translateShapes([flame, ...crewedRocket], { y: -124 }),
        createSprite({ id: 'sparkles', name: 'sparkles', size: 60, x: 132, y: -284, syncWord: 'Now' }),
      ],
    },
  ],
};
