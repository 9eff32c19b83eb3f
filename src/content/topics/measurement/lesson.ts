import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { appendEquation } from '../../../diagrams/equation';
import { buildBadge, buildVerdict } from '../../../diagrams/marks';
import { buildRuler, getRulerX } from '../../../diagrams/ruler';
import {
  createLabel,
  createRect,
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
  TONES,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildFish, buildIntervalBadges, RULER } from './fish';
import { gluedStrips } from './glued-strips';
import { DOG_FISH, ending, RABBIT_FISH, story } from './lesson-story';
import { rulerOffset } from './ruler-offset';
import { buildStaircase } from './staircase';
import { staircasePerimeter } from './staircase-perimeter';
import { buildStrips } from './strips';

const STRIPS = { blueCm: 10, pinkCm: 8, overlapCm: 3 };
const STAIRCASE = { widthM: 6, heightM: 4, stepCount: 3 };

const ruler = buildRuler({ id: 'ruler', ruler: RULER });
const dogFish = buildFish(DOG_FISH);
const countedDogFish = [ruler, dogFish, ...buildIntervalBadges(DOG_FISH.start, DOG_FISH.length)];
const gapPosition = { x: getRulerX(RULER, DOG_FISH.start / 2), y: -30 };
const gap = [
  createRect({
    id: 'gap',
    ...gapPosition,
    width: DOG_FISH.start * RULER.unitWidth - 6,
    height: 48,
    radius: 8,
    fill: TONES.pink.tint,
    entrance: 'grow-right',
  }),
  createLabel({ id: 'gap-label', ...gapPosition, text: 'No fish!', color: TONES.pink.main }),
];
const difference = { expression: `${markBlue(9)} − ${markPink(5)}`, result: 4 };

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'A ruler counts spaces. Each space is 1 cm long.',
      shapes: [ruler, buildFish(RABBIT_FISH), ...buildIntervalBadges(0, 1)],
    },
    {
      text: `Rabbit’s fish starts at 0 and covers ${markGreen(7)} spaces. It is ${markGreen(7)} cm long.`,
      shapes: [ruler, buildFish(RABBIT_FISH), ...buildIntervalBadges(0, RABBIT_FISH.length)],
    },
    {
      text: `But Dog’s fish starts at ${markPink(5)}. The first ${markPink(5)} spaces are empty!`,
      shapes: [ruler, dogFish, ...gap],
    },
    {
      text: `Count only the spaces under the fish. There are ${markGreen(4)}.`,
      shapes: [...countedDogFish, ...gap],
    },
    {
      text: `Or take the start number away from the end number: ${difference.expression} = ${markGreen(4)}.`,
      shapes: appendEquation([...countedDogFish, ...gap], difference),
    },
  ],
};

const tickBadges = range(DOG_FISH.length + 1).map((index) =>
  buildBadge({
    id: `interval-${index}`,
    text: index + 1,
    tone: 'red',
    x: getRulerX(RULER, DOG_FISH.start + index),
    y: 58,
  }),
);

function buildWrongLength(lengthCm: number): Shape[] {
  return stackHorizontally([
    [
      buildPill({
        id: `wrong-${lengthCm}`,
        text: `${lengthCm} cm`,
        tone: 'red',
        fontSize: 26,
        syncWord: lengthCm,
      }),
    ],
    [buildVerdict({ id: `verdict-${lengthCm}`, isCorrect: false, syncWord: 'But' })],
  ]);
}

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Dog used only the end mark, 9. But that works only when you start at 0.',
      shapes: stackVertically([[ruler, dogFish, ...gap], buildWrongLength(9)]),
    },
    {
      text: 'Next he counts the marks, and gets 5. But the first mark is only the start.',
      shapes: stackVertically([[ruler, dogFish, ...sequenceShapes(tickBadges)], buildWrongLength(5)]),
    },
    {
      text: `Count the spaces, not the marks. That is ${markGreen(4)} cm.`,
      shapes: appendEquation(countedDogFish, difference),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Remember, look where a thing starts. Its length is the end minus the start.',
      shapes: appendEquation(countedDogFish, difference),
    },
    {
      text: 'When two things overlap, count the shared part only once.',
      frames: [buildStrips({ ...STRIPS, overlapCm: 0 }, '18 cm')],
      shapes: buildStrips(STRIPS, '15 cm'),
    },
    {
      text: 'To measure round a staircase, slide its edges out into a rectangle.',
      frames: [buildStaircase(STAIRCASE, 'none')],
      shapes: buildStaircase(STAIRCASE, 'all'),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(rulerOffset, { start: 3, length: 5 }),
  buildExample(gluedStrips, STRIPS),
  buildExample(staircasePerimeter, STAIRCASE),
  recap,
  ending,
];
