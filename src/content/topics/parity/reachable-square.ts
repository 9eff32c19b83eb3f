import { partition, without } from 'es-toolkit';

import type { Cell } from '../../../diagrams/grid';
import { buildOutline } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { buildDotPairs } from '../../../diagrams/pairs';
import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { createSprite, dimShapes, markGreen, scaleShapes, stackVertically } from '../../../scene';
import type { Shape, SpriteName, Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  BOARD_CELLS,
  buildBoardSprite,
  buildCheckerboard,
  buildPlainBoard,
  getCellColorName,
} from './checkerboard';
import { describeRemainder, formatParity, isOdd } from './parity';

const ITEMS: { label: string; sprite: SpriteName }[] = [
  { label: 'shell', sprite: 'spiral-shell' },
  { label: 'gem', sprite: 'gem-stone' },
  { label: 'turtle', sprite: 'turtle' },
  { label: 'flag', sprite: 'triangular-flag' },
];
const QUESTION_SCALE = 0.72;

interface Board {
  start: Cell;
  /** The first target is the reachable one. */
  targets: { label: string; sprite: SpriteName; cell: Cell }[];
}

function buildTargets({ targets }: Board): Shape[] {
  return targets.map(({ sprite, cell }) => buildBoardSprite(sprite, cell));
}

function buildBoard(board: Board, background = buildCheckerboard()): Shape[] {
  return [...background, ...buildTargets(board), buildBoardSprite('crab', board.start)];
}

function buildColorSteps({ start }: Board): Step[] {
  const checkerboard = buildCheckerboard();
  const direction = start.column < 3 ? 1 : -1;
  function buildFrame(distance: number): Shape[] {
    return [
      ...checkerboard,
      buildBoardSprite('crab', { ...start, column: start.column + direction * distance }),
    ];
  }
  return [
    {
      text: 'Colour the squares like a chess board. Now every step lands on the other colour.',
      frames: [[buildPlainBoard(), buildBoardSprite('crab', start)], ...[0, 1].map(buildFrame)],
      shapes: buildFrame(2),
    },
    {
      text: `So every pair of steps brings the crab back to ${getCellColorName(start)}.`,
      frames: [buildFrame(1)],
      shapes: appendNote(buildFrame(0), { text: '2 steps: same colour' }),
    },
  ];
}

export const reachableSquare = defineTemplate({
  id: 'parity/reachable-square',
  title: 'The crab’s walk',
  kind: 'choice',
  params: {
    startIndex: { min: 0, max: BOARD_CELLS.length - 1 },
    // No two cells are more than 7 steps apart, so the colour alone decides what is reachable.
    stepCount: { min: 7, max: 16 },
    layoutIndex: { min: 0, max: 503 },
    itemIndex: { min: 0, max: ITEMS.length - 1 },
  },
  deriveModel: ({ startIndex, stepCount, layoutIndex, itemIndex }) => {
    const start = getItem(BOARD_CELLS, startIndex);
    const [reachableCells, unreachableCells] = partition(without(BOARD_CELLS, start), (cell) => {
      const changesColor = getCellColorName(cell) !== getCellColorName(start);
      return changesColor === isOdd(stepCount);
    });
    const cells = [
      getCyclicItem(reachableCells, layoutIndex),
      ...getPermutation(unreachableCells, layoutIndex).slice(0, 3),
    ];
    const targets = cells.map((cell, index) => ({ ...getCyclicItem(ITEMS, itemIndex + index), cell }));
    return { board: { start, targets }, answer: getItem(targets, 0) };
  },
  computeAnswer: ({ answer }) => answer.label,
  buildChoices: () =>
    ITEMS.map(({ label, sprite }) => ({
      id: label,
      label,
      shapes: [createSprite({ id: label, name: sprite, size: 52 })],
    })),
  buildQuestion: ({ board, stepCount }) => ({
    text: `The crab takes exactly ${stepCount} steps. Each step goes one square up, down, left or right. It may use any square, again and again. Which thing can it finish on?`,
    picture: {
      // On a checkerboard the answer would be the only target of its colour.
      shapes: scaleShapes(buildBoard(board, [buildPlainBoard()]), QUESTION_SCALE),
      description: [{ label: 'crab', cell: board.start }, ...board.targets]
        .map(({ label, cell }) => `The ${label}: row ${cell.row + 1}, column ${cell.column + 1}.`)
        .sort()
        .join(' '),
    },
  }),
  buildHint: ({ board, stepCount }) => [
    ...buildColorSteps(board),
    {
      text: `Put the ${stepCount} steps in pairs. Which colour will the crab finish on?`,
      shapes: appendNote(buildBoard(board), { text: `${stepCount}: odd or even?` }),
    },
  ],
  buildExplanation: ({ board, stepCount, answer }) => {
    const colorName = getCellColorName(answer.cell);
    const answerSprite = buildBoardSprite(answer.sprite, answer.cell);
    const solvedBoard = [
      ...buildCheckerboard(),
      answerSprite,
      ...dimShapes(buildTargets(board).slice(1)),
      buildBoardSprite('crab', board.start),
      buildOutline({ id: 'answer', around: [answerSprite], tone: 'green', padding: 3 }),
    ];
    return [
      ...buildColorSteps(board),
      {
        text: `Put the ${stepCount} steps in pairs. ${describeRemainder(stepCount)}, so the crab finishes on ${colorName}.`,
        shapes: stackVertically([
          buildBoard(board),
          buildDotPairs({ id: 'step', count: stepCount, pitch: 30 }),
        ]),
      },
      {
        text: `The only thing on that colour is the ${markGreen(answer.label)}.`,
        shapes: appendNote(solvedBoard, {
          text: `${stepCount} is ${formatParity(stepCount)}: ends on ${colorName}`,
          tone: 'green',
        }),
      },
    ];
  },
  listMistakes: ({ stepCount }) =>
    ITEMS.map(({ label }) => ({
      answer: label,
      feedback: `Every walk to that square takes an ${formatParity(stepCount + 1)} number of steps.`,
    })),
});
