import { range } from 'es-toolkit';

import { buildAstronaut } from '../../../diagrams/astronaut';
import { buildCard } from '../../../diagrams/card';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import {
  applyMotion,
  createGroup,
  createLabel,
  createRect,
  createSprite,
  markBlue,
  markPink,
  sequenceShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { BRICK_STYLE, type Climb } from './well';

export const storyClimb: Climb = { depth: 5, dayRise: 3, nightSlip: 2 };

const WALL_X = 122;
const WALL_WIDTH = 104;
const METER_HEIGHT = 46;

const wallBlocks = range(1, storyClimb.depth + 1).flatMap((altitude) => {
  const y = (0.5 - altitude) * METER_HEIGHT;
  return [
    createRect({
      id: `block-${altitude}`,
      y,
      width: WALL_WIDTH,
      height: METER_HEIGHT,
      radius: 6,
      ...BRICK_STYLE,
    }),
    createLabel({ id: `altitude-${altitude}`, text: `${altitude} m`, y: y - 8 }),
  ];
});
const wall = createGroup({ id: 'wall', x: WALL_X, children: wallBlocks, entrance: 'grow-up' });
const tiger = buildAstronaut({ id: 'Tiger', name: 'Tiger', size: 84, x: -104 });
const strawberry = buildStandingSprite({
  id: 'strawberry',
  name: 'strawberry',
  size: 56,
  x: WALL_X + 20,
  y: -storyClimb.depth * METER_HEIGHT,
});
const snail = buildStandingSprite({ id: 'story-snail', name: 'snail', size: 72, x: 28, scaleX: -1 });
const snailOnTop: Shape = { ...snail, x: WALL_X - 14, y: snail.y - storyClimb.depth * METER_HEIGHT };
const scene = [wall, tiger, strawberry];

function positionSnailOnWall(altitude: number): Shape {
  return { ...snail, x: WALL_X - WALL_WIDTH / 2 - 31, y: -altitude * METER_HEIGHT, rotation: -90 };
}

const dayRule = [
  createSprite({ id: 'day-sign', name: 'sun', size: 54, x: -144, y: -272 }),
  buildCard({ id: 'day-rule', text: 'up 3 m', tone: 'blue', height: 46, width: 140, x: -42, y: -272 }),
];
const nightRule = [
  createSprite({ id: 'night-sign', name: 'crescent-moon', size: 46, x: -144, y: -210 }),
  buildCard({ id: 'night-rule', text: 'down 2 m', tone: 'pink', height: 46, width: 140, x: -42, y: -210 }),
];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Tiger has the only strawberry on the moon. He hides it on a wall, 5 m high.',
      frames: [[wall, tiger, { ...strawberry, x: -58, y: -44 }]],
      shapes: [wall, tiger, { ...strawberry, arcHeight: 60, syncWord: 'hides' }],
    },
    {
      text: `But here comes hungry Snail! Each day he climbs ${markBlue('3 m')}.`,
      frames: [[...scene, { ...snail, entrance: 'slide-right' }]],
      shapes: [...scene, ...applyMotion([...dayRule, positionSnailOnWall(3)], { syncWord: 'day' })],
    },
    {
      text: `Each night he falls asleep, and slips down ${markPink('2 m')}.`,
      shapes: [...scene, ...dayRule, ...nightRule, { ...positionSnailOnWall(1), syncWord: 'slips' }],
    },
    {
      text: 'Only 1 m a day, thinks Tiger. That takes 5 days, so I can nap until day 4!',
      shapes: [
        ...scene,
        positionSnailOnWall(1),
        buildSpeechBubble({
          speaker: tiger,
          text: '5 days!\nTime for a nap.',
          fontSize: 26,
          syncWord: 'That',
        }),
      ],
    },
    {
      text: 'Tiger wakes up on day 4. Oh no! The strawberry is gone!',
      frames: [
        [
          wall,
          { ...tiger, x: -32, y: -26, rotation: -80 },
          strawberry,
          positionSnailOnWall(4),
          createSprite({ id: 'snore', name: 'zzz', size: 56, x: -90, y: -130 }),
        ],
      ],
      shapes: [
        wall,
        tiger,
        snailOnTop,
        buildSpeechBubble({
          speaker: tiger,
          text: 'How did he get there so soon?',
          fontSize: 26,
          syncWord: 'Oh',
        }),
      ],
    },
  ],
};

const friends = (['Frog', 'Tiger', 'Panda'] as const).map((name, index) =>
  buildAstronaut({ id: name, name, size: 68, x: -132 + index * 78, isCheering: true }),
);
const gifts = range(3).map((index) =>
  createSprite({
    id: `gift-${index}`,
    name: 'strawberry',
    size: 50,
    x: -132 + index * 78,
    y: -140,
    entrance: 'drop',
  }),
);
const saucer = createSprite({
  id: 'saucer',
  name: 'flying-saucer',
  size: 120,
  x: -54,
  y: -240,
  entrance: 'slide-right',
});

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'And look! More strawberries have come, so everyone gets one. Now it is your turn!',
      frames: [[wall, snailOnTop, ...friends, saucer]],
      shapes: [
        wall,
        snailOnTop,
        ...sequenceShapes(friends, { emphasis: 'hop', syncWord: 'Now' }),
        saucer,
        ...sequenceShapes(gifts, { syncWord: 'strawberries' }),
      ],
    },
  ],
};
