import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import {
  applyMotion,
  createEllipse,
  createGroup,
  createPath,
  createRect,
  createSprite,
  getShape,
  markBlue,
  markGreen,
  markPink,
  markPurple,
  sequenceShapes,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const MUSHROOM_X = -52;
const OWL_X = 62;
const START_X = -136;
const MIDDLE_X = 0;
const END_X = 136;

const mushroom = buildStandingSprite({ id: 'mushroom', name: 'mushroom', size: 116, x: MUSHROOM_X, y: -8 });
const stumpParts = [
  createPath({
    id: 'trunk',
    data: 'M-31 -68V-24Q-32 -12 -42 -6Q0 2 42 -6Q32 -12 31 -24V-68Z',
    fill: '#D9A066',
  }),
  createEllipse({ id: 'top', y: -68, radiusX: 30, radiusY: 7, fill: '#FFEAD5', stroke: '#B9814A' }),
];
const stump = createGroup({ id: 'stump', x: OWL_X, children: stumpParts });
const owl = buildStandingSprite({ id: 'owl', name: 'owl', size: 84, x: OWL_X, y: -64 });
const scenery = [mushroom, stump, owl];
const sparkles = createSprite({
  id: 'sparkles',
  name: 'sparkles',
  size: 70,
  x: -112,
  y: -130,
  syncWord: 'doubles',
});

function buildSign(text: string): Shape {
  return buildCard({ id: 'sign', text, x: MUSHROOM_X, y: -150, height: 56, width: 84, fontSize: 34 });
}

function buildMouse(x: number, isCheering = false): Shape[] {
  return [
    buildCharacter({ id: 'Mouse', name: 'Mouse', size: 76, x, y: 18, isCheering, arcHeight: 16 }),
    createSprite({ id: 'basket', name: 'basket', size: 54, x: x + 12, y: -6, arcHeight: 16 }),
  ];
}

function buildSpeakingMouse(x: number, text: string, isCheering = false): Shape[] {
  const mouse = buildMouse(x, isCheering);
  return [...mouse, buildSpeechBubble({ speaker: getShape(mouse, 'Mouse'), text, fontSize: 24 })];
}

const nutPanel = createRect({
  id: 'nut-panel',
  y: -254,
  width: 268,
  height: 112,
  radius: 24,
  fill: WHITE,
  entrance: 'fade',
});
const nuts = translateShapes(
  arrangeArray(createSpriteTokens({ id: 'nut', name: 'chestnut', count: 10, size: 46 }), {
    columnCount: 5,
    pitch: 49,
  }),
  { y: -278 },
);
const remainingNuts = nuts.slice(0, 6);
const smallNuts = nuts.slice(6).map((nut) => ({ ...nut, scaleX: 0.58, scaleY: 0.58 }));
const owlNuts = translateShapes(arrangeArray(smallNuts, { columnCount: 2, pitch: 26 }), { x: OWL_X, y: -49 });

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Mouse picked some nuts, but forgot to count them.',
      shapes: [...scenery, ...buildSpeakingMouse(START_X, 'Yum, nuts!')],
    },
    {
      text: `A magic mushroom ${markBlue('doubles')} the nuts in his basket. Pop!`,
      shapes: [
        { ...mushroom, emphasis: 'shake' },
        stump,
        owl,
        ...applyMotion(buildMouse(START_X), { emphasis: 'hop', syncWord: 'Pop' }),
        sparkles,
        { ...buildSign(markBlue('× 2')), syncWord: 'doubles' },
      ],
    },
    {
      text: `Then greedy Owl takes ${markBlue(4)} of them.`,
      shapes: [
        ...scenery,
        ...buildMouse(MIDDLE_X),
        ...sequenceShapes(owlNuts, { syncWord: 'takes' }),
        buildSpeechBubble({ speaker: owl, text: `${markBlue(4)} for me!`, fontSize: 30 }),
      ],
    },
    {
      text: `At last Mouse looks in his basket. He has ${markPurple(6)} nuts.`,
      shapes: [
        ...scenery,
        ...owlNuts,
        ...buildMouse(END_X),
        nutPanel,
        ...sequenceShapes(remainingNuts, { syncWord: 'basket' }),
      ],
    },
    {
      text: 'How many did he pick? Let us go backwards!',
      shapes: [...scenery, ...owlNuts, nutPanel, ...remainingNuts, ...buildSpeakingMouse(END_X, '? ?')],
    },
  ],
};

export const storyEnding: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Mouse walks backwards. Owl gives ${markPink(4)} nuts back.`,
      frames: [[...scenery, nutPanel, ...remainingNuts, ...owlNuts, ...buildMouse(END_X)]],
      shapes: [
        ...scenery,
        nutPanel,
        ...remainingNuts,
        ...sequenceShapes(nuts.slice(6), { syncWord: 'gives' }),
        ...buildMouse(MIDDLE_X),
      ],
    },
    {
      text: `The mushroom takes half, and leaves his ${markGreen(5)} nuts. Now it is your turn!`,
      shapes: [
        ...scenery,
        nutPanel,
        ...translateShapes(nuts.slice(0, 5), { y: 24 }),
        ...buildSpeakingMouse(START_X, `I picked ${markGreen(5)}!`, true),
      ],
    },
  ],
};
