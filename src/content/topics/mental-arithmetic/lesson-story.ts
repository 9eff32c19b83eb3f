import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import {
  applyMotion,
  createGroup,
  createPolygon,
  createRect,
  createSprite,
  sequenceShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

export const BASKET_COUNTS = [7, 6, 9, 4, 1, 3];

const BASKET_POINTS = [
  { x: -42, y: -13 },
  { x: 42, y: -13 },
  { x: 33, y: 21 },
  { x: -33, y: 21 },
];

function buildBasket(count: number): Shape {
  const berries = createSpriteTokens({ id: 'berry', name: 'strawberry', count, size: 21 });
  const children = [
    ...translateShapes(arrangeArray(berries, { columnCount: 5, pitch: 16, rowPitch: -16 }), { y: -22 }),
    createPolygon({ id: 'basket', points: BASKET_POINTS, fill: '#D9A066', stroke: '#9A6636' }),
    buildCard({ id: 'count', text: count, y: 3, height: 26, width: 36, fontSize: 24 }),
  ];
  return createGroup({ id: `basket-${count}`, origin: { x: 0, y: 0 }, children });
}

/** Two rows of three. */
function arrangeBaskets(counts: readonly number[]): Shape[] {
  return counts.map((count, index) => ({
    ...buildBasket(count),
    x: ((index % 3) - 1) * 108,
    y: index < 3 ? -266 : -186,
  }));
}

const stall = createGroup({
  id: 'stall',
  entrance: 'fade',
  children: [
    createRect({ id: 'back', y: -239, width: 330, height: 154, fill: '#FFF6E3' }),
    ...[-240, -160].map((y) => createRect({ id: `shelf${y}`, y, width: 330, height: 8, fill: '#9A6636' })),
    ...[-166, 166].map((x) =>
      createRect({ id: `post${x}`, x, y: -168, width: 10, height: 300, radius: 4, fill: '#9A6636' }),
    ),
  ],
});
const baskets = arrangeBaskets(BASKET_COUNTS);
const pairedBaskets = arrangeBaskets([7, 6, 9, 3, 4, 1]);
const monkeyProps = { id: 'Monkey', name: 'Monkey', x: -100, y: 18, size: 78 } as const;
const monkey = buildCharacter(monkeyProps);
const cheeringMonkey = buildCharacter({ ...monkeyProps, isCheering: true });
const fallenMonkey: Shape = { ...monkey, x: -44, y: -42, rotation: -100, syncWord: 'toes' };
const dizzyMark = createSprite({ id: 'dizzy', name: 'dizzy', x: -128, y: -84, size: 48, syncWord: 'toes' });
const snail = buildStandingSprite({ id: 'snail', name: 'snail', x: 104, y: 16, size: 100 });
const trophy = buildStandingSprite({ id: 'trophy', name: 'trophy', x: 4, y: 16, size: 66 });
const tenCards = [-108, 0, 108].map((x) =>
  buildCard({ id: `ten${x}`, text: 10, tone: 'green', x, y: -138, height: 38, fontSize: 28 }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Welcome to the great adding race! Speedy Monkey is racing slow old Snail.',
      shapes: [
        buildCard({
          id: 'banner',
          text: 'The Great Adding Race',
          tone: 'orange',
          y: -258,
          height: 70,
          fontSize: 27,
          width: 330,
          entrance: 'drop',
        }),
        trophy,
        { ...cheeringMonkey, entrance: 'slide-right' },
        { ...snail, entrance: 'slide-left', syncWord: 'slow' },
        buildSpeechBubble({ speaker: monkey, text: 'Too easy!', syncWord: 'Snail' }),
      ],
    },
    {
      text: 'How many strawberries are in all these baskets? Ready, steady, add!',
      shapes: [stall, trophy, monkey, snail, ...sequenceShapes(baskets)],
    },
    {
      text: 'Monkey counts on his fingers. Then on his toes. Oops! He runs out of toes.',
      shapes: [
        stall,
        trophy,
        fallenMonkey,
        dizzyMark,
        snail,
        ...sequenceShapes(baskets, { emphasis: 'pulse' }),
      ],
    },
    {
      text: 'Snail just smiles and says: 30. How was she so quick?',
      shapes: [
        stall,
        trophy,
        fallenMonkey,
        dizzyMark,
        { ...snail, emphasis: 'hop' },
        ...baskets,
        buildSpeechBubble({ speaker: snail, text: '30!', fontSize: 34, syncWord: 30 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Monkey tries again, and finds the friends. Ten, twenty, thirty!',
      frames: [[stall, trophy, monkey, snail, ...baskets]],
      shapes: [
        stall,
        trophy,
        monkey,
        snail,
        ...applyMotion(pairedBaskets, { syncWord: 'finds' }),
        ...sequenceShapes(tenCards, { syncWord: 'Ten' }),
      ],
    },
    {
      text: 'No toes needed! Now it is your turn to be as quick as a snail.',
      shapes: [
        stall,
        cheeringMonkey,
        snail,
        { ...trophy, x: 116, y: -90, arcHeight: 30, syncWord: 'quick' },
        ...pairedBaskets,
      ],
    },
  ],
};
