import { range } from 'es-toolkit';

import { sortChoices } from '../../../diagrams/choice-review';
import { buildVerdict } from '../../../diagrams/marks';
import { describeCells, measurePolyomino, parsePolyomino, type Polyomino } from '../../../diagrams/polyomino';
import { buildCenteredPiece, buildPiece, buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { getCyclicItem, getItem } from '../../../domain/lists';
import type { Shape, Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { canCover, joinPieces, type PiecePair } from './piece-pair';

const PATTERNS = [
  '#./#./##',
  '.#/##/.#',
  '#./##/.#',
  '##/.#/.#',
  '#./##/#.',
  '.#/.#/##',
  '.#/##/#.',
  '##/#./#.',
];
const PIECE_CELL_SIZE = 30;
const FRAME_CELL_SIZE = 18;
const FRAME_SCALE = FRAME_CELL_SIZE / PIECE_CELL_SIZE;
const FRAME_Y = 104;

interface Puzzle {
  left: Polyomino;
  right: Polyomino;
  options: PiecePair[];
}

function buildPieces({ left, right }: Puzzle): { blue: Shape; yellow: Shape } {
  return {
    blue: buildCenteredPiece({ id: 'blue', cells: left, tone: 'blue', cellSize: PIECE_CELL_SIZE, x: -56 }),
    yellow: buildCenteredPiece({
      id: 'yellow',
      cells: right,
      tone: 'yellow',
      cellSize: PIECE_CELL_SIZE,
      x: 56,
    }),
  };
}

/** Draws `cells`, which are part of an option, in that option's slot of the row. */
function buildFrame(option: PiecePair, slotIndex: number, cells: Polyomino = option.cells): Shape {
  const layout = { ...measurePolyomino(option.cells), cellSize: FRAME_CELL_SIZE };
  const frame = buildPiece({ id: `frame-${slotIndex}`, cells, layout, tone: 'purple', isTinted: true });
  return { ...frame, x: frame.x + (slotIndex - 1.5) * 81, y: frame.y + FRAME_Y };
}

function movePieceToFrame(piece: Shape, { x, y }: Shape): Shape {
  return { ...piece, x, y, scaleX: FRAME_SCALE, scaleY: FRAME_SCALE };
}

function buildFirstSteps(puzzle: Puzzle, filledCount: number): Step[] {
  const { blue, yellow } = buildPieces(puzzle);
  const scene = [blue, yellow, ...puzzle.options.map((option, index) => buildFrame(option, index))];
  const copies = range(filledCount).map((index): Shape => ({
    ...blue,
    id: `copy-${index}`,
    entrance: 'fade',
  }));
  const placedCopies = copies.map((copy, index) => {
    const option = getItem(puzzle.options, index);
    return { ...movePieceToFrame(copy, buildFrame(option, index, option.leftCells)), sequenceIndex: index };
  });
  return [
    { text: 'Every shape has the right number of squares, so counting will not help.', shapes: scene },
    {
      text: 'Slide the blue piece in. Does the gap look like the yellow piece?',
      frames: [[...scene, ...copies]],
      shapes: [...scene, ...placedCopies],
    },
  ];
}

export const joinTwoPieces = defineTemplate({
  id: 'dissection/join-two-pieces',
  title: 'Push them together',
  kind: 'choice',
  params: { leftIndex: { min: 0, max: 7 }, rightIndex: { min: 0, max: 7 }, rowOffset: { min: -1, max: 1 } },
  deriveModel: ({ leftIndex, rightIndex, rowOffset }) => {
    const left = parsePolyomino(getItem(PATTERNS, leftIndex));
    const right = parsePolyomino(getItem(PATTERNS, rightIndex));
    const solution = joinPieces(left, right, rowOffset);
    const wrongOptions = range(1, 4).map((offset) =>
      joinPieces(left, parsePolyomino(getCyclicItem(PATTERNS, rightIndex + offset)), rowOffset),
    );
    return { left, right, solution, wrongOptions, options: sortChoices([solution, ...wrongOptions]) };
  },
  satisfiesConstraint: ({ left, right, wrongOptions }) =>
    wrongOptions.every(({ cells }) => !canCover(cells, left, right)),
  computeAnswer: ({ solution }) => solution.id,
  buildQuestion: (puzzle) => ({
    text: 'Mouse slides these two pieces together, without turning or flipping them. Which shape can Mouse make?',
    picture: {
      shapes: Object.values(buildPieces(puzzle)),
      description: `First piece: ${describeCells(puzzle.left)} Second piece: ${describeCells(puzzle.right)}`,
    },
  }),
  buildChoices: ({ options }) => options.map(({ cells }) => buildPieceChoice(cells, 'purple', 19)),
  buildHint: (puzzle) => buildFirstSteps(puzzle, 1),
  buildExplanation: (puzzle) => {
    const { options, solution } = puzzle;
    const steps = buildFirstSteps(puzzle, options.length);
    const { shapes } = getItem(steps, -1);
    const copy: Shape = { ...buildPieces(puzzle).yellow, id: 'yellow-copy', entrance: 'fade' };
    const gap = buildFrame(solution, options.indexOf(solution), solution.rightCells);
    const verdicts = options.map((option, index) =>
      buildVerdict({
        id: `verdict-${index}`,
        isCorrect: option === solution,
        x: buildFrame(option, index).x,
        y: FRAME_Y + 56,
        syncWord: 'Mouse',
      }),
    );
    return [
      ...steps,
      {
        text: 'Only one gap fits the yellow piece. Mouse can make that shape.',
        frames: [[...shapes, copy]],
        shapes: [...shapes, movePieceToFrame(copy, gap), ...verdicts],
      },
    ];
  },
  listMistakes: ({ wrongOptions }) =>
    wrongOptions.map(({ id }) => ({
      answer: id,
      feedback: 'The blue piece fits that shape, but the yellow piece cannot slide into the gap.',
    })),
});
