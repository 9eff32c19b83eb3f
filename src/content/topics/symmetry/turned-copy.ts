import { range } from 'es-toolkit';

import { buildChoiceReview, sortChoices } from '../../../diagrams/choice-review';
import { buildHighlight } from '../../../diagrams/marks';
import {
  describeCells,
  formatPolyomino,
  measurePolyomino,
  mirrorCells,
  parsePolyomino,
  rotatePolyomino,
} from '../../../diagrams/polyomino';
import type { Polyomino } from '../../../diagrams/polyomino';
import { buildCenteredPiece, buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { buildPin, buildTurnArrow, rotateShape } from '../../../diagrams/rigid-motion';
import { getItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import { translateShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildMarkedPiece } from './marked-piece';

/** No piece has mirror or rotational symmetry, so its eight orientations differ. */
const PATTERNS = [
  '#./#./##',
  '##/##/#.',
  '.##/##./.#.',
  '.#/##/.#/.#',
  '.#/.#/##/#.',
  '#../###/.##',
  '###/.#./##.',
];

function listChoices({ turned, flippedCopies }: { turned: Polyomino; flippedCopies: Polyomino[] }): Choice[] {
  return sortChoices([turned, ...flippedCopies].map((cells) => buildPieceChoice(cells, 'orange', 18)));
}

function buildPinnedPiece(cells: Polyomino, quarterTurnCount: number): Shape[] {
  const piece = buildCenteredPiece({ id: 'piece', cells, tone: 'orange', cellSize: 36 });
  return [rotateShape(piece, quarterTurnCount), buildPin({ id: 'pin' }), ...buildTurnArrow('arrow', 86)];
}

/** A row of copies, each a quarter turn further. Copies after lastIndex lie on the copy at lastIndex. */
function buildTurnRow(cells: Polyomino, lastIndex: number): Shape[] {
  const piece = buildCenteredPiece({ id: 'piece', cells, tone: 'orange', cellSize: 17 });
  return range(4).map((index) => {
    const turnCount = Math.min(index, lastIndex);
    return rotateShape(
      { ...piece, id: `copy-${index}`, x: (turnCount - 1.5) * 78.5, arcHeight: 14 },
      turnCount,
    );
  });
}

export const turnedCopy = defineTemplate({
  id: 'symmetry/turned-copy',
  title: 'Turned, not flipped',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: PATTERNS.length - 1 },
    startTurnCount: { min: 0, max: 3 },
    turnCount: { min: 1, max: 3 },
  },
  deriveModel: ({ patternIndex, startTurnCount, turnCount }) => {
    const cells = rotatePolyomino(parsePolyomino(getItem(PATTERNS, patternIndex)), startTurnCount);
    const flipped = mirrorCells(cells, measurePolyomino(cells).columnCount);
    return {
      cells,
      turned: rotatePolyomino(cells, turnCount),
      flippedCopies: range(3).map((index) => rotatePolyomino(flipped, startTurnCount + index)),
    };
  },
  computeAnswer: ({ turned }) => formatPolyomino(turned),
  buildQuestion: ({ cells }) => ({
    text: 'Lion turns this piece round on the table, without flipping it over. Which piece can Lion get?',
    picture: {
      shapes: [buildCenteredPiece({ id: 'piece', cells, tone: 'orange', cellSize: 27 })],
      description: `A shape made of squares. ${describeCells(cells)}`,
    },
  }),
  buildChoices: (model) => listChoices(model),
  buildHint: ({ cells }) => [
    { text: 'The blue square sticks out. Which side is it on?', shapes: buildMarkedPiece(cells, 0) },
    {
      text: 'Follow the blue square as the piece turns. You can turn your phone too!',
      shapes: buildMarkedPiece(cells, 0.5),
    },
  ],
  buildExplanation: (model) => {
    const { cells, turned, turnCount } = model;
    const choices = listChoices(model);
    const row = buildTurnRow(cells, 3);
    function buildReview(remainingIds: string[]): Shape[] {
      return [...row, ...translateShapes(buildChoiceReview(choices, remainingIds), { y: 96 })];
    }
    const highlight = buildHighlight({ id: 'match', around: [getItem(row, turnCount)], tone: 'green' });
    return [
      {
        text: 'Turn the piece, a quarter turn at a time.',
        frames: range(4).map((count) => buildPinnedPiece(cells, count)),
        shapes: buildPinnedPiece(cells, 4),
      },
      {
        text: 'Turning gives these four pictures.',
        frames: range(3).map((index) => buildTurnRow(cells, index)),
        shapes: buildReview(choices.map(({ id }) => id)),
      },
      {
        text: 'This piece is one of them. The other pieces have been flipped over.',
        shapes: [highlight, ...buildReview([formatPolyomino(turned)])],
      },
    ];
  },
  listMistakes: ({ flippedCopies }) =>
    flippedCopies.map((cells) => ({
      answer: formatPolyomino(cells),
      feedback: 'That piece is a mirror picture. No turn can make it.',
    })),
});
