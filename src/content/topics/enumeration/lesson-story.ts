import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildVerdict } from '../../../diagrams/marks';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPath,
  createPolygon,
  createPolyline,
  createRect,
  createSprite,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildCodeDigit, CODE_TREE } from './code-tree';

const HUT_X = 86;
const MONKEY_X = -92;
const DOOR = { x: HUT_X, y: -40, width: 72, height: 100, radius: 10 };

const roofPoints = [
  { x: -82, y: -106 },
  { x: 0, y: -168 },
  { x: 82, y: -106 },
];
const wallPoints = [
  { x: -72, y: 10 },
  { x: -72, y: -110 },
  { x: 0, y: -166 },
  { x: 72, y: -110 },
  { x: 72, y: 10 },
];
const hut = createGroup({
  id: 'hut',
  x: HUT_X,
  entrance: 'fade',
  children: [
    createPolygon({ id: 'wall', points: wallPoints, fill: '#B9814A' }),
    ...range(5).map((index) =>
      createRect({ id: `log-${index}`, y: -14 - index * 23, width: 144, height: 2, fill: '#8A5232' }),
    ),
    createPolyline({ id: 'roof', points: roofPoints, stroke: WHITE, strokeWidth: 16 }),
  ],
});
const lock = createSprite({ id: 'lock', name: 'locked', size: 60, x: HUT_X, y: -44 });
const closedHut = [hut, createRect({ id: 'door', ...DOOR, fill: '#5A3530', entrance: 'fade' })];
const monkeyProps = { id: 'Monkey', name: 'Monkey', x: MONKEY_X, y: 10, size: 88 } as const;
const monkey = buildCharacter({ ...monkeyProps, entrance: 'slide-right' });
const snow = createPath({
  id: 'snow',
  data: 'M-78 0Q-62 -8 -54 -36Q-44 -68 0 -66Q44 -70 54 -34Q60 -8 80 0Z',
  origin: { x: 0, y: 0 },
  x: MONKEY_X,
  y: 18,
  fill: WHITE,
  stroke: '#BDD4F2',
  entrance: 'fade',
});
const scene = [...closedHut, lock, monkey];

function buildCode(digits: readonly number[]): Shape[] {
  const cards = digits.map((digit) => ({ ...buildCodeDigit(`dial-${digit}`, digit, 60), arcHeight: 14 }));
  return translateShapes(arrangeRow(cards), { y: -266 });
}

function buildAttempt(digits: readonly number[], isCorrect = false): Shape[] {
  const verdict = buildVerdict({
    id: `verdict-${digits.join('')}`,
    isCorrect,
    x: 136,
    y: -266,
    scaleX: 1.6,
    scaleY: 1.6,
  });
  return [...buildCode(digits), verdict];
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Monkey is locked out of his warm hut. He forgot the code!',
      shapes: [...scene, buildSpeechBubble({ speaker: monkey, text: 'My cocoa is in there!' })],
    },
    {
      text: 'The code uses the digits 1, 2 and 3, once each.',
      shapes: [
        ...scene,
        ...sequenceShapes(buildCode([1, 2, 3]), { syncWord: 1 }),
        buildSpeechBubble({ speaker: monkey, text: 'But in which order?' }),
      ],
    },
    {
      text: 'Monkey guesses, and guesses again. The snow gets deeper and deeper.',
      frames: [
        [...scene, ...buildAttempt([2, 1, 3])],
        [...scene, ...buildAttempt([1, 3, 2]), { ...snow, scaleY: 0.4 }],
        [...scene, ...buildAttempt([2, 1, 3]), { ...snow, scaleY: 0.7 }],
      ],
      shapes: [...scene, ...buildAttempt([1, 3, 2]), snow],
    },
    {
      text: 'Oh dear, he keeps trying the same codes! Monkey needs a list.',
      shapes: [
        ...scene,
        ...buildAttempt([2, 1, 3]),
        snow,
        buildSpeechBubble({ speaker: monkey, text: 'Did I try this one?' }),
      ],
    },
  ],
};

export const resolution: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Monkey goes down the list, one code at a time. Of course, it is the very last one!',
      frames: CODE_TREE.paths.slice(0, -1).map((code) => [...scene, snow, ...buildAttempt(code)]),
      shapes: [...scene, snow, ...buildAttempt(getItem(CODE_TREE.paths, -1), true)],
    },
    {
      text: 'The door opens, and the cocoa is still warm.',
      shapes: [
        hut,
        createRect({ id: 'door', ...DOOR, fill: TONES.yellow.bright }),
        createSprite({ id: 'cocoa', name: 'hot-beverage', size: 62, x: HUT_X, y: -34, syncWord: 'cocoa' }),
        buildCharacter({ ...monkeyProps, x: -40, isCheering: true, arcHeight: 50 }),
        ...buildAttempt(getItem(CODE_TREE.paths, -1), true),
      ],
    },
  ],
};
