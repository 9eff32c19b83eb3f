import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildCoins, type CoinValue } from '../../../diagrams/coins';
import { buildPriceTag } from '../../../diagrams/price-tag';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  applyMotion,
  createGroup,
  createPolyline,
  createRect,
  createSprite,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
  type Point,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

export const PIG_COINS: CoinValue[] = [2, 2, 1, 1, 1, 1];
export const MOUSE_COINS: CoinValue[] = [10, 5];

const PIG = { id: 'Pig', name: 'Pig', x: -122, y: -44, size: 78 } as const;
const MOUSE = { id: 'Mouse', name: 'Mouse', x: 122, y: -44, size: 70 } as const;

const pig = buildCharacter({ ...PIG, entrance: 'slide-right' });
const mouse = buildCharacter({ ...MOUSE, entrance: 'slide-left' });
const koala = buildCharacter({ id: 'Koala', name: 'Koala', y: -56, size: 76 });
const stripes = range(5).map((index) =>
  createRect({
    id: `stripe-${index}`,
    x: (index - 2) * 24,
    y: -36,
    width: 24,
    height: 76,
    fill: index % 2 === 0 ? TONES.red.bright : WHITE,
  }),
);
const stall = createGroup({
  id: 'stall',
  children: [
    ...stripes,
    createRect({ id: 'top', y: -76, width: 134, height: 12, radius: 6, fill: TONES.orange.main }),
  ],
});
const kite = createSprite({ id: 'kite', name: 'kite', x: -36, y: -272, size: 88 });
const kiteTag = buildPriceTag({ id: 'kite-tag', price: 15, x: -126, y: -284, scaleX: 1.4, scaleY: 1.4 });
const shop = [koala, stall, kite, kiteTag];

function arrangeCoins(
  id: string,
  values: readonly CoinValue[],
  position: Point & { pitch: number },
): Shape[] {
  return sequenceShapes(
    translateShapes(
      arrangeArray(buildCoins(id, values), { columnCount: 3, pitch: position.pitch, rowPitch: 33 }),
      position,
    ),
  );
}

const pigCoins = arrangeCoins('pig-coin', PIG_COINS, { x: PIG.x, y: -26, pitch: 35 });
const mouseCoins = arrangeCoins('mouse-coin', MOUSE_COINS, { x: MOUSE.x, y: -14, pitch: 44 });
const pigPayment = applyMotion(translateShapes(pigCoins, { x: -PIG.x, y: -24 }), { arcHeight: 40 });
const mousePayment = applyMotion(translateShapes(mouseCoins, { x: -MOUSE.x, y: -24 }), { arcHeight: 40 });
const mouseWithKite = [
  createPolyline({
    id: 'string',
    points: [
      { x: 88, y: -91 },
      { x: 14, y: -280 },
    ],
    strokeWidth: 1.5,
    entrance: 'draw',
  }),
  buildCharacter({ ...MOUSE, isCheering: true }),
  { ...kite, x: 22, y: -272, arcHeight: -40 },
];

function buildBubble(speaker: Shape, text: string): Shape {
  return buildSpeechBubble({ speaker: { ...speaker, y: speaker.y + 6 }, text });
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    { text: 'Hello! Koala’s shop has one kite left. It costs 15 cents.', shapes: shop },
    {
      text: 'Here comes Pig with 6 coins. Pig feels very rich!',
      shapes: [...shop, pig, ...pigCoins, buildBubble(pig, 'I am rich!')],
    },
    {
      text: 'Little Mouse has only 2 coins.',
      shapes: [...shop, pig, mouse, ...pigCoins, ...mouseCoins, buildBubble(mouse, 'Only 2…')],
    },
    {
      text: 'Pig puts down every coin. Sorry, says Koala. That is not enough!',
      shapes: [
        ...shop,
        pig,
        mouse,
        ...pigPayment,
        ...mouseCoins,
        { ...buildBubble(koala, 'Not enough!'), syncWord: 'Sorry' },
      ],
    },
    {
      text: 'Mouse pays with 2 coins, and gets the kite! How can that be?',
      shapes: [
        koala,
        stall,
        pig,
        ...mouseWithKite,
        ...pigCoins,
        ...mousePayment,
        { ...buildBubble(pig, 'But I had 6!'), syncWord: 'How' },
      ],
    },
  ],
};

const doughnut = createSprite({ id: 'doughnut', name: 'doughnut', x: -96, y: -274, size: 84 });

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'And what about Pig? Look, a doughnut costs exactly 8 cents!',
      shapes: [
        koala,
        stall,
        pig,
        ...mouseWithKite,
        ...pigCoins,
        doughnut,
        buildPriceTag({ id: 'doughnut-tag', price: 8, x: -96, y: -208, scaleX: 1.4, scaleY: 1.4 }),
      ],
    },
    {
      text: 'You cannot eat a kite anyway. Now it is your turn!',
      shapes: [
        koala,
        stall,
        buildCharacter({ ...PIG, isCheering: true }),
        ...mouseWithKite,
        ...pigPayment,
        { ...doughnut, x: -84, y: -100, scaleX: 0.7, scaleY: 0.7 },
        buildBubble(pig, 'Tastier than a kite!'),
      ],
    },
  ],
};
