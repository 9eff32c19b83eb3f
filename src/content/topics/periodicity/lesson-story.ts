import { repeatBeads } from '../../../diagrams/bead-string';
import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createRect,
  createSprite,
  getShape,
  sequenceShapes,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { FRUIT_BLOCK } from './lesson-fruit';

const BANNER_Y = -274;
const TICKET_BADGE_Y = BANNER_Y + 40;
const BEAR_PROPS = { id: 'Bear', name: 'Bear', size: 84, x: 14 } as const;
const TIGER_PROPS = { id: 'Tiger', name: 'Tiger', size: 84, x: 126 } as const;

const monkey = buildCharacter({ id: 'Monkey', name: 'Monkey', size: 84, x: -130 });
const basket = buildStandingSprite({ id: 'basket', name: 'basket', size: 70, x: -66 });
const bear = buildCharacter({ ...BEAR_PROPS, entrance: 'slide-left' });
const tiger = buildCharacter({ ...TIGER_PROPS, entrance: 'slide-left' });
const bearTicket = buildCard({
  id: 'bear-ticket',
  text: 11,
  x: bear.x,
  y: -26,
  height: 38,
  sequenceIndex: 2,
});
const tigerTicket = buildCard({
  id: 'tiger-ticket',
  text: 12,
  x: tiger.x,
  y: -26,
  height: 38,
  sequenceIndex: 2,
});

const banner = createRect({
  id: 'banner',
  y: BANNER_Y,
  width: 336,
  height: 64,
  radius: 20,
  fill: WHITE,
  entrance: 'fade',
});
const fruits = translateShapes(arrangeRow(repeatBeads(FRUIT_BLOCK, 6, 'fruit'), 7), { y: BANNER_Y });
const basketFruits = fruits.map((fruit, index) => ({
  ...fruit,
  x: basket.x + ((index % 3) - 1) * 18,
  y: -44,
}));
const ticketBadges = fruits.map(({ x }, index) =>
  buildBadge({
    id: `ticket-${index}`,
    text: index + 1,
    tone: 'purple',
    x,
    y: TICKET_BADGE_Y,
    sequenceIndex: index,
  }),
);
const stall = [banner, monkey, ...fruits, ...ticketBadges, basket];
const customers = [bear, bearTicket, tiger, tigerTicket];

const strawberry: Shape = { ...getShape(fruits, 'fruit-4'), x: bear.x - 34, y: -42 };
const lemon: Shape = { ...getShape(fruits, 'fruit-5'), x: tiger.x - 34, y: -42, syncWord: 'Tiger' };

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Monkey is giving away fruit in the orchard, one for each ticket.',
      shapes: [
        monkey,
        ...basketFruits,
        basket,
        buildSpeechBubble({ speaker: monkey, text: 'Free fruit!\nTake a ticket!', fontSize: 30 }),
      ],
    },
    {
      text: 'He always keeps the same order. Pear, strawberry, lemon. Pear, strawberry, lemon.',
      shapes: [banner, monkey, ...sequenceShapes(fruits, { syncWord: 'Pear' }), basket],
    },
    { text: 'Ticket 1 gets a pear, ticket 2 gets a strawberry, and so on.', shapes: stall },
    {
      text: 'Bear has ticket 11. He is hoping for a sweet strawberry.',
      shapes: [
        ...stall,
        bear,
        bearTicket,
        buildSpeechBubble({ speaker: bear, text: 'Strawberry, please!', syncWord: 'hoping' }),
      ],
    },
    {
      text: 'Tiger has ticket 12. Sour lemons make his whiskers curl!',
      shapes: [
        ...stall,
        ...customers,
        buildSpeechBubble({ speaker: tiger, text: 'Not a lemon!', fontSize: 26, syncWord: 'Sour' }),
      ],
    },
    {
      text: 'What will they get? We can find out without waiting.',
      shapes: [
        ...stall,
        ...customers,
        ...[bear, tiger].map((speaker) => buildSpeechBubble({ speaker, text: '?', fontSize: 36 })),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Bear gets his strawberry, and Tiger gets the lemon.',
      frames: [[monkey, basket, banner, bear, tiger, ...fruits]],
      shapes: [
        monkey,
        basket,
        banner,
        bear,
        { ...tiger, emphasis: 'shake', syncWord: 'lemon' },
        ...fruits.slice(0, 4),
        strawberry,
        lemon,
      ],
    },
    {
      text: 'So he makes lemonade! Now it is your turn!',
      shapes: [
        monkey,
        basket,
        ...[BEAR_PROPS, TIGER_PROPS].map((props) => buildCharacter({ ...props, isCheering: true })),
        { ...strawberry, x: bear.x - 46, y: -74 },
        createSprite({ id: lemon.id, name: 'tropical-drink', size: 60, x: tiger.x - 46, y: -62 }),
        buildSpeechBubble({ speaker: tiger, text: 'Lemonade! Yum!', fontSize: 26 }),
      ],
    },
  ],
};
