import { uniqBy } from 'es-toolkit';

import { sortChoices } from '../../../diagrams/choice-review';
import { TILE_FIGURES } from '../../../diagrams/figure-tile';
import { buildVerdict } from '../../../diagrams/marks';
import { getItem, getPermutation } from '../../../domain/lists';
import type { Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatOrdinal } from '../../text';
import { buildTileChoice, describeTile, moveFigures, type Move } from './tile-moves';
import { buildGuide, buildProgress, buildQuestionTile, TILE_SIZE, type Task } from './tile-progress';

const MOVES: Move[] = ['turn', 'vertical', 'horizontal'];
const INSTRUCTIONS: Record<Move, string> = {
  turn: 'Make a quarter turn.',
  vertical: 'Flip it from left to right.',
  horizontal: 'Flip it from top to bottom.',
};
const CORNER_NAMES = ['top left', 'top right', 'bottom left', 'bottom right'];

function buildSteps(task: Task): Step[] {
  const moveSteps = task.moves.map((move, index) => {
    const heartCorner = moveFigures(task.figures, task.moves.slice(0, index + 1)).indexOf('heart');
    return {
      text: `${INSTRUCTIONS[move]} The heart goes to the ${getItem(CORNER_NAMES, heartCorner)}.`,
      frames: [[...buildProgress(task, index), ...buildGuide(move)]],
      shapes: [...buildProgress(task, index + 1), ...buildGuide(move)],
    };
  });
  return [
    { text: 'Do one move at a time, and watch the heart.', shapes: buildProgress(task, 0) },
    ...moveSteps,
  ];
}

export const flipsAndTurns = defineTemplate({
  id: 'symmetry/flips-and-turns',
  title: 'Flip, turn, flip',
  kind: 'choice',
  params: {
    firstMove: { min: 0, max: 2 },
    secondMove: { min: 0, max: 2 },
    thirdMove: { min: 0, max: 2 },
    figureOrder: { min: 0, max: 23 },
  },
  deriveModel: ({ firstMove, secondMove, thirdMove, figureOrder }) => {
    const figures = getPermutation(TILE_FIGURES, figureOrder);
    const moves = [firstMove, secondMove, thirdMove].map((index) => getItem(MOVES, index));
    const backwardMoves = moves.flatMap((move): Move[] =>
      move === 'turn' ? ['turn', 'turn', 'turn'] : [move],
    );
    const skippingOptions = moves.map((_, skippedIndex) => ({
      moves: moves.filter((_, index) => index !== skippedIndex),
      feedback: 'That tile has missed one of the moves.',
    }));
    const candidates = [
      ...skippingOptions.slice(1),
      { moves: backwardMoves, feedback: 'That tile turned the wrong way. Follow the arrow.' },
      ...skippingOptions,
      ...MOVES.map((move) => ({
        moves: [...moves, move],
        feedback: 'That tile has made one move too many.',
      })),
    ];
    const answerId = describeTile(figures, moves);
    const wrongOptions = candidates
      .map((option) => ({ ...option, answer: describeTile(figures, option.moves) }))
      .filter(({ answer }) => answer !== answerId);
    return {
      figures,
      moves,
      answerId,
      wrongOptions: uniqBy(wrongOptions, ({ answer }) => answer).slice(0, 3),
    };
  },
  satisfiesConstraint: ({ firstMove, secondMove, thirdMove, moves }) =>
    firstMove !== secondMove && secondMove !== thirdMove && moves.includes('turn'),
  computeAnswer: ({ answerId }) => answerId,
  buildQuestion: ({ figures, moves }) => ({
    text: 'The arrow shows the turn. What does the tile look like after these moves?',
    clues: moves.map((move, index) => `${formatOrdinal(index + 1)}: ${INSTRUCTIONS[move]}`),
    picture: {
      shapes: buildQuestionTile(figures),
      description: `A tile with a clockwise arrow. ${describeTile(figures)}`,
    },
  }),
  buildChoices: ({ figures, moves, wrongOptions }) =>
    sortChoices([{ moves }, ...wrongOptions].map((option) => buildTileChoice(figures, option.moves))),
  buildHint: (task) => buildSteps(task).slice(0, 2),
  buildExplanation: (task) => [
    ...buildSteps(task),
    {
      text: 'The other shapes moved with it. So the tile ends like this.',
      shapes: [
        ...buildProgress(task, task.moves.length),
        buildVerdict({ id: 'verdict', isCorrect: true, x: TILE_SIZE / 2, y: -TILE_SIZE / 2 }),
      ],
    },
  ],
  listMistakes: ({ wrongOptions }) => wrongOptions,
});
