import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildColumnSum, type ColumnSum } from '../../../diagrams/column-sum';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import {
  createRect,
  createSprite,
  getShape,
  markBlue,
  markGreen,
  scaleShapes,
  sequenceShapes,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildCover, revealDigits, type Puzzle } from './covers';

const BOARD_CENTER = { x: 68, y: -192 };
const SUM_SCALE = 1.2;

export const storyPuzzle: Puzzle = {
  operator: '+',
  rows: ['4s', 'b7', '83'],
  symbols: {
    s: { ...buildCover('snail', 'blue'), entrance: 'slide-left', syncWord: 'snail' },
    b: { ...buildCover('beetle', 'green'), entrance: 'drop', syncWord: 'beetle' },
  },
};

const board = createRect({
  id: 'board',
  ...BOARD_CENTER,
  width: 204,
  height: 204,
  radius: 16,
  fill: WHITE,
  stroke: '#B9814A',
  strokeWidth: 6,
});

function buildBoard(sum: ColumnSum): Shape[] {
  const firstRow = { x: BOARD_CENTER.x - 3, y: BOARD_CENTER.y - 62 };
  return [board, ...translateShapes(scaleShapes(buildColumnSum(sum), SUM_SCALE), firstRow)];
}

const pandaProps = { id: 'Panda', name: 'Panda', x: -112, size: 90 } as const;
const panda = buildCharacter({ ...pandaProps, entrance: 'slide-right' });
const cheeringPanda = buildCharacter({ ...pandaProps, isCheering: true });
const bolts = range(4).map((index) =>
  buildStandingSprite({ id: `bolt-${index}`, name: 'nut-and-bolt', x: -8 + index * 50, size: 48 }),
);
const coveredBoard = buildBoard(storyPuzzle);
const snores = ['cell-0-0', 'cell-1-1'].map((cellId) => {
  const { x, y } = getShape(coveredBoard, cellId);
  return createSprite({
    id: `${cellId}-snore`,
    name: 'zzz',
    x: x + 30,
    y: y - 24,
    size: 30,
    syncWord: 'asleep',
  });
});
const sleepingScene = [...coveredBoard, ...snores, panda, ...bolts];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Panda is building a rocket. He adds up the bolts that he needs.',
      shapes: [
        panda,
        ...sequenceShapes(bolts, { entrance: 'drop', syncWord: 'adds' }),
        board,
        createSprite({ id: 'plan', name: 'rocket', ...BOARD_CENTER, size: 150, syncWord: 'building' }),
      ],
    },
    {
      text: 'But a snail and a beetle climb onto his sum, and fall asleep!',
      shapes: sleepingScene,
    },
    {
      text: 'Panda rings a bell. The two just snore louder.',
      shapes: [
        ...coveredBoard,
        ...snores.map((snore) => ({ ...snore, scaleX: 1.4, scaleY: 1.4, syncWord: 'snore' })),
        cheeringPanda,
        ...bolts,
        createSprite({ id: 'bell', name: 'bell', x: -54, y: -76, size: 48, rotation: -25 }),
        buildSpeechBubble({ speaker: panda, text: 'Wake up!' }),
      ],
    },
    {
      text: 'Each one hides a digit. Let us find both digits without waking them.',
      shapes: [...sleepingScene, buildSpeechBubble({ speaker: panda, text: 'What is\nunder\nthem?' })],
    },
  ],
};

const solvedBoard = buildBoard(revealDigits(storyPuzzle, { s: 6, b: 3 }, 'wake'));
const rocket = buildStandingSprite({ id: 'rocket', name: 'rocket', x: 30, size: 120, scaleX: -1 });
const usedBolts = bolts.map((bolt) => ({ ...bolt, x: rocket.x, y: rocket.y, opacity: 0, arcHeight: 30 }));

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `At last the sleepers wake up. There are the ${markBlue(6)} and the ${markGreen(3)}!`,
      frames: [sleepingScene],
      shapes: [...solvedBoard, cheeringPanda, ...bolts],
    },
    {
      text: 'Panda has just the right bolts, and his rocket takes off. Now it is your turn!',
      frames: [[...solvedBoard, cheeringPanda, ...sequenceShapes(usedBolts), rocket]],
      shapes: [
        ...solvedBoard,
        { ...cheeringPanda, emphasis: 'hop' },
        { ...rocket, x: -108, y: -232, syncWord: 'takes' },
      ],
    },
  ],
};
