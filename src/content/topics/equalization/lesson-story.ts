import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { listPilePositions } from '../../../diagrams/spacing';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import type { Point, Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildAcorn } from './acorn';

export const BEAR_COUNT = 10;
export const MOUSE_COUNT = 4;
const PILE_ROW_LENGTHS = [4, 3, 2, 1];
const ACORN_SIZE = 27;
const BEAR_PILE_X = -60;
const MOUSE_PILE_X = 76;
const PILE_BASE_Y = 22;

function listAcornPositions(centerX: number): Point[] {
  return listPilePositions(PILE_ROW_LENGTHS, ACORN_SIZE, { x: centerX, y: PILE_BASE_Y });
}

/** Both piles and their counts after a gift from Bear. The acorns have the same ids as in buildAcornRows. */
function buildPiles(giftCount: number, syncWord?: string): Shape[] {
  const bearCount = BEAR_COUNT - giftCount;
  const mouseCount = MOUSE_COUNT + giftCount;
  const bearPositions = listAcornPositions(BEAR_PILE_X).slice(0, bearCount);
  const mousePositions = listAcornPositions(MOUSE_PILE_X).slice(0, mouseCount);
  const giftPositions = mousePositions.slice(MOUSE_COUNT).reverse();
  const acornProps = { size: ACORN_SIZE, entrance: 'drop', arcHeight: 70, syncWord } as const;
  const cardProps = { y: -116, width: 52, height: 44, syncWord, sequenceIndex: 3 };
  return [
    ...range(MOUSE_COUNT).map((index) =>
      buildAcorn({ id: `Mouse-acorn-${index}`, ...getItem(mousePositions, index), ...acornProps }),
    ),
    ...[...bearPositions, ...giftPositions].map((position, index) =>
      buildAcorn({ id: `Bear-acorn-${index}`, ...position, ...acornProps, sequenceIndex: index % 3 }),
    ),
    buildCard({ id: 'Bear-count', text: bearCount, tone: 'blue', x: BEAR_PILE_X, ...cardProps }),
    buildCard({ id: 'Mouse-count', text: mouseCount, tone: 'pink', x: MOUSE_PILE_X, ...cardProps }),
  ];
}

const bearProps = { id: 'Bear', name: 'Bear', x: -132, y: -22, size: 88 } as const;
const mouseProps = { id: 'Mouse', name: 'Mouse', x: 140, y: -22, size: 70 } as const;
const bear = buildCharacter(bearProps);
const mouse = buildCharacter(mouseProps);
const cheeringFriends = [bearProps, mouseProps].map((props) =>
  buildCharacter({ ...props, isCheering: true }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Acorns are falling in the forest! Bear finds 10, and Mouse finds 4.',
      shapes: [...cheeringFriends, ...buildPiles(0)],
    },
    {
      text: 'Bear wants to be fair. He has 6 more, so he gives Mouse 6.',
      shapes: [
        bear,
        mouse,
        ...buildPiles(6, 'gives'),
        buildSpeechBubble({ speaker: bear, text: 'Let us be fair.\nHere, take 6!', fontSize: 26 }),
      ],
    },
    {
      text: 'Oops! Now Mouse has 6 more. So she gives 6 back.',
      shapes: [
        { ...bear, emphasis: 'shake' },
        mouse,
        ...buildPiles(0, 'gives'),
        // The x offset keeps the tail away from the owl in the backdrop.
        buildSpeechBubble({
          speaker: { ...mouse, x: mouse.x - 18 },
          text: 'Too many!\nTake 6 back!',
          fontSize: 26,
        }),
      ],
    },
    {
      text: 'The acorns fly back and forth all day. What gift would make it fair?',
      frames: [6, 0, 6].map((giftCount) => [bear, mouse, ...buildPiles(giftCount)]),
      shapes: [
        { ...bear, emphasis: 'shake' },
        { ...mouse, emphasis: 'shake' },
        ...buildPiles(0),
        buildSpeechBubble({ speaker: bear, text: 'I feel dizzy!', fontSize: 28 }),
      ],
    },
  ],
};

const fairPiles = buildPiles(3, 'gives');
const lastAcorn = buildAcorn({
  id: 'last-acorn',
  variant: 'gift',
  x: bear.x,
  y: -140,
  size: 40,
  rotation: 15,
});
const seedling = buildStandingSprite({ id: 'seedling', name: 'seedling', x: 8, y: -40, size: 64 });

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Bear gives Mouse just 3 acorns. Now they have 7 each. Fair at last!',
      frames: [[bear, mouse, ...buildPiles(0)]],
      shapes: [...cheeringFriends, ...fairPiles],
    },
    {
      text: 'Oh no! One more acorn lands on Bear’s head.',
      frames: [[bear, mouse, ...fairPiles, { ...lastAcorn, y: -262 }]],
      shapes: [
        { ...bear, emphasis: 'shake', syncWord: 'lands' },
        mouse,
        ...fairPiles,
        lastAcorn,
        buildSpeechBubble({ speaker: lastAcorn, text: 'Not again!', fontSize: 28, syncWord: 'lands' }),
      ],
    },
    {
      text: 'They plant that one, and share the tree. Now it is your turn!',
      frames: [[bear, mouse, ...fairPiles, { ...lastAcorn, x: seedling.x, y: -40, arcHeight: 70 }]],
      shapes: [...cheeringFriends, { ...seedling, entrance: 'grow-up' }, ...fairPiles],
    },
  ],
};
