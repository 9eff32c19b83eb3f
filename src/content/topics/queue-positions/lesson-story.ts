import { range } from 'es-toolkit';

import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createRect,
  createSprite,
  getShape,
  markBlue,
  markPink,
  sequenceShapes,
  TONES,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const CART_X = -128;
const CUSTOMER_NAMES: CharacterName[] = ['Panda', 'Pig', 'Frog', 'Lion', 'Rabbit'];

const awningStripes = range(5).map((index) =>
  createRect({
    id: `stripe-${index}`,
    x: (index - 2) * 19,
    y: -132,
    width: 20,
    height: 32,
    radius: 9,
    fill: index % 2 === 0 ? TONES.red.bright : WHITE,
  }),
);
const cartSides = [-1, 1].flatMap((side) => [
  createRect({ id: `pole${side}`, x: side * 39, y: -88, width: 5, height: 70, fill: '#B9814A' }),
  createCircle({
    id: `wheel${side}`,
    x: side * 25,
    y: -10,
    radius: 9,
    fill: WHITE,
    stroke: TONES.purple.main,
    strokeWidth: 5,
  }),
]);
const cartParts = [
  createRect({ id: 'counter', y: -34, width: 88, height: 46, radius: 9, fill: TONES.pink.bright }),
  createSprite({ id: 'sign', name: 'soft-ice-cream', y: -36, size: 34 }),
  ...cartSides,
  ...awningStripes,
];
const cart = createGroup({ id: 'cart', x: CART_X, children: cartParts, entrance: 'slide-right' });
const bear = buildCharacter({
  id: 'Bear',
  name: 'Bear',
  x: CART_X,
  y: -26,
  size: 62,
  entrance: 'slide-right',
});

const customers = CUSTOMER_NAMES.map((name, index) =>
  buildCharacter({ id: name, name, x: -55 + index * 50, size: 54 }),
);
const frog = getShape(customers, 'Frog');
const scene = [bear, cart, ...customers];

const cones = range(6).map((index) =>
  createSprite({ id: `cone-${index}`, name: 'soft-ice-cream', x: -135 + index * 54, y: -258, size: 62 }),
);
const servedCones = customers.map((customer, index): Shape => ({
  ...getItem(cones, index),
  x: customer.x,
  y: -22,
  scaleX: 0.55,
  scaleY: 0.55,
}));
const spareCone: Shape = { ...getItem(cones, -1), x: 70, y: -200, scaleX: 2.4, scaleY: 2.4 };
const sumBubble = buildSpeechBubble({
  speaker: cart,
  text: `${markBlue(3)} + ${markPink(3)} = 6`,
  fontSize: 26,
});

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! It is a hot day, and the animals line up for ice cream.',
      shapes: [bear, cart, ...sequenceShapes(customers, { entrance: 'slide-left', syncWord: 'hot' })],
    },
    {
      text: 'Bear cannot see the whole line. How many cones should he make?',
      shapes: [
        ...scene,
        buildSpeechBubble({ speaker: cart, text: 'How many of you are there?', fontSize: 26 }),
      ],
    },
    {
      text: `Frog calls out: I am ${markBlue('3rd')} from the front and ${markPink('3rd')} from the back!`,
      shapes: [
        ...scene.map((shape): Shape => (shape === frog ? { ...frog, emphasis: 'hop' } : shape)),
        buildSpeechBubble({
          speaker: frog,
          text: `${markBlue('3rd')} from the front!\n${markPink('3rd')} from the back!`,
        }),
      ],
    },
    {
      text: 'Bear adds 3 and 3, and makes 6 cones.',
      shapes: [...scene, sumBubble, ...sequenceShapes(cones, { syncWord: 'makes' })],
    },
    {
      text: 'Everyone in the line gets a cone.',
      shapes: [...scene, ...sequenceShapes(servedCones), getItem(cones, -1)],
    },
    {
      text: 'Oh! One cone is left over. Let us find out why.',
      shapes: [
        ...scene,
        ...servedCones,
        spareCone,
        buildSpeechBubble({ speaker: cart, text: 'Why?', fontSize: 30, syncWord: 'over' }),
      ],
    },
  ],
};
