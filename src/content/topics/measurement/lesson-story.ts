import { buildCharacter } from '../../../diagrams/character';
import { buildRuler } from '../../../diagrams/ruler';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { applyMotion, createRect, createSprite, sequenceShapes, WHITE, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildFish, RULER } from './fish';

const RULER_Y = -236;

export const RABBIT_FISH = { id: 'rabbit-fish', start: 0, length: 7, tone: 'blue' } as const;
export const DOG_FISH = { id: 'dog-fish', start: 5, length: 4, tone: 'orange' } as const;

const rabbit = buildCharacter({ id: 'Rabbit', name: 'Rabbit', x: -112, size: 76 });
const dog = buildCharacter({ id: 'Dog', name: 'Dog', x: 116, size: 76 });
const crab = buildStandingSprite({ id: 'crab', name: 'crab', x: 4, size: 76 });
const trophy = createSprite({ id: 'trophy', name: 'trophy', x: 4, y: -90, size: 60 });
const board = [
  createRect({ id: 'board', y: -247, width: 340, height: 128, radius: 18, fill: WHITE, entrance: 'fade' }),
  buildRuler({ id: 'ruler', ruler: RULER, y: RULER_Y }),
];
const scene = [...board, rabbit, dog, crab, trophy];
const measuredRabbitFish = buildFish({ ...RABBIT_FISH, y: RULER_Y });
const measuredDogFish = buildFish({ ...DOG_FISH, y: RULER_Y });
const heldRabbitFish = buildFish({
  ...RABBIT_FISH,
  x: -172,
  y: 0,
  scaleX: 0.72,
  scaleY: 0.72,
  hasGuides: false,
});
const heldDogFish = buildFish({ ...DOG_FISH, x: 82, y: 0, scaleX: 0.72, scaleY: 0.72, hasGuides: false });

function buildBubble(speaker: Shape, text: string, syncWord: string | number): Shape {
  return buildSpeechBubble({ speaker: { ...speaker, y: speaker.y + 8 }, text, syncWord, maxWidth: 300 });
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Welcome to the beach! Crab has a prize for the longest toy fish.',
      shapes: [...board, crab, { ...trophy, entrance: 'drop', syncWord: 'prize' }],
    },
    {
      text: 'Rabbit brings a long blue fish. Dog brings a little orange one.',
      shapes: [
        ...board,
        crab,
        trophy,
        ...applyMotion([rabbit, heldRabbitFish], { entrance: 'slide-right' }),
        ...applyMotion([dog, heldDogFish], { entrance: 'slide-left', syncWord: 'Dog' }),
      ],
    },
    {
      text: 'Rabbit lays her fish on the ruler. Its nose reaches 7.',
      shapes: [...scene, measuredRabbitFish, heldDogFish, buildBubble(rabbit, '7 cm!', 'nose')],
    },
    {
      text: 'Dog tosses his fish on. Plop! Its nose reaches 9.',
      shapes: [
        ...scene,
        heldRabbitFish,
        { ...measuredDogFish, arcHeight: 40 },
        buildBubble(dog, '9 cm! I win!', 'nose'),
      ],
    },
    {
      text: 'Crab scratches his shell. How can the little fish be longer?',
      shapes: [
        ...board,
        rabbit,
        dog,
        { ...crab, emphasis: 'shake' },
        trophy,
        heldRabbitFish,
        measuredDogFish,
        buildBubble(trophy, 'Something is fishy!', 'How'),
      ],
    },
  ],
};

const sparkles = [-160, -62].map((x) =>
  createSprite({ id: `sparkles${x}`, name: 'sparkles', x, y: -150, size: 34 }),
);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Dog slides his fish back to 0. Oops! It is only 4 cm long.',
      frames: [[...scene, heldRabbitFish, measuredDogFish]],
      shapes: [
        ...scene,
        heldRabbitFish,
        buildFish({ ...DOG_FISH, start: 0, y: RULER_Y }),
        buildBubble(dog, 'Oops! 4 cm.', 'Oops'),
      ],
    },
    {
      text: 'Rabbit wins the prize! Now it is your turn to measure.',
      shapes: [
        ...board,
        buildCharacter({ id: 'Rabbit', name: 'Rabbit', x: rabbit.x, size: 76, isCheering: true }),
        { ...dog, emphasis: 'hop' },
        crab,
        { ...trophy, x: rabbit.x, y: -144, arcHeight: 40 },
        measuredRabbitFish,
        heldDogFish,
        ...sequenceShapes(sparkles, { syncWord: 'prize' }),
      ],
    },
  ],
};
