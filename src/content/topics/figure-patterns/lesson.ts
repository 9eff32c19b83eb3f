import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildFigure } from '../../../diagrams/figure';
import { buildBadge, buildOutline, buildVerdict } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  centerShapes,
  createRect,
  scaleShapes,
  sequenceShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildFlag, firstFlags, lastFlag, wrongFlag, type Flag } from './lesson-flags';
import { ending, story } from './lesson-story';
import { missingCell } from './missing-cell';
import { oddOneOut } from './odd-one-out';
import { buildUnknownPanel } from './panel';
import { buildPond } from './pond';
import { twoHoppers } from './two-hoppers';

const SHAPE_ROW_Y = 84;
const TONE_ROW_Y = 148;

function buildShapeToken({ id, name, x }: Flag, y = SHAPE_ROW_Y): Shape {
  return buildFigure({ id: `${id}-shape`, name, tone: 'grey', size: 40, x, y });
}

function buildToneToken({ id, tone, x }: Flag, y = TONE_ROW_Y): Shape {
  return createRect({ id: `${id}-tone`, x, y, width: 42, height: 30, radius: 12, fill: TONES[tone].bright });
}

const flags = firstFlags.map(buildFlag);
const puzzle = [...flags, buildUnknownPanel({ id: 'gap', x: lastFlag.x }, 48)];
const shapeTokens = firstFlags.map((flag) => buildShapeToken(flag));
const toneTokens = firstFlags.map((flag) => buildToneToken(flag));
const shapeRow = [...shapeTokens, buildShapeToken(lastFlag)];

function revealToken(token: Shape, syncWord: string): Shape[] {
  return [
    { ...token, syncWord },
    buildOutline({ id: `${token.id}-ring`, around: [token], padding: 4, syncWord }),
  ];
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Two things change on these flags. So watch one thing at a time.',
      shapes: sequenceShapes(puzzle),
    },
    {
      text: 'First, only the shapes. Star, heart, star, heart, star.',
      frames: [[...puzzle, ...firstFlags.map((flag) => buildShapeToken(flag, 0))]],
      shapes: [...puzzle, ...sequenceShapes(shapeTokens, { syncWord: 'Star' })],
    },
    {
      text: 'They take turns, so the next shape is a heart.',
      shapes: [...puzzle, ...shapeTokens, ...revealToken(buildShapeToken(lastFlag), 'heart')],
    },
    {
      text: 'Now, only the colours. Blue, yellow, red, blue, yellow.',
      frames: [[...puzzle, ...shapeRow, ...firstFlags.map((flag) => buildToneToken(flag, 0))]],
      shapes: [...puzzle, ...shapeRow, ...sequenceShapes(toneTokens, { syncWord: 'Blue' })],
    },
    {
      text: 'Three colours go round and round. After yellow comes red.',
      shapes: [...puzzle, ...shapeRow, ...toneTokens, ...revealToken(buildToneToken(lastFlag), 'red')],
    },
    {
      text: 'Put the two answers together. The last flag is a red heart!',
      frames: [
        [...flags, ...shapeTokens, ...toneTokens, buildShapeToken(lastFlag, 0), buildToneToken(lastFlag, 0)],
      ],
      shapes: [...flags, ...shapeTokens, ...toneTokens, buildFlag(lastFlag)],
    },
  ],
};

function buildCheck(text: string, y: number, isCorrect: boolean): Shape[] {
  return [
    buildPill({ id: text, text, fontSize: 22, x: -20, y, syncWord: text }),
    buildVerdict({ id: `${text}-verdict`, isCorrect, x: 52, y, syncWord: text, sequenceIndex: 2 }),
  ];
}

const shapeCheck = buildCheck('Shape', 80, true);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Pig saw that the shape was right, and stopped there.',
      shapes: [...flags, buildFlag(wrongFlag), ...shapeCheck],
    },
    {
      text: 'Pig forgot the colour! One match is not enough.',
      shapes: [
        ...flags,
        buildFlag({ ...wrongFlag, emphasis: 'shake' }),
        ...shapeCheck,
        ...buildCheck('Colour', 126, false),
      ],
    },
    {
      text: 'Check everything that changes before you choose.',
      shapes: [...flags, buildFlag(lastFlag), ...shapeCheck, ...buildCheck('Colour', 126, true)],
    },
  ],
};

function buildFeature(text: string, picture: Shape[], position: Point): Shape[] {
  const shapes = [...centerShapes(picture), buildPill({ id: text, text, x: 0, y: 56 })];
  return applyMotion(translateShapes(shapes, position), { syncWord: text });
}

const badges = range(3).map((index) => buildBadge({ id: `badge-${index}`, text: index + 1 }));
const features = [
  buildFeature('Shape', scaleShapes(shapeTokens.slice(0, 2), 1.3), { x: -80, y: 0 }),
  buildFeature('Colour', scaleShapes(toneTokens.slice(0, 3), 0.9), { x: 80, y: 0 }),
  buildFeature('Number', scaleShapes(arrangeRow(badges, 3), 1.6), { x: -80, y: 124 }),
  buildFeature('Place', buildPond([{ name: 'Frog', stoneIndex: 2, stride: 1 }]), { x: 80, y: 124 }),
];

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Watch one thing at a time. Look at the shape, and then the colour.',
      shapes: features.slice(0, 2).flat(),
    },
    { text: 'Look at the number, and the place. Then put your answers together.', shapes: features.flat() },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(oddOneOut, { featureOrder: 0, figureOrder: 7, toneOrder: 0, countOrder: 5 }),
  buildExample(missingCell, { missingIndex: 8, figureOrder: 3, toneOrder: 1 }),
  buildExample(twoHoppers, { frogIndex: 0, frogStride: 1, rabbitIndex: 3, rabbitStride: 2 }),
  recap,
  ending,
];
