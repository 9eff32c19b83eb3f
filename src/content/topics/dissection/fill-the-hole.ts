import { range } from 'es-toolkit';

import { buildChoiceReview, sortChoices } from '../../../diagrams/choice-review';
import { listCells } from '../../../diagrams/grid';
import {
  describeCells,
  formatPolyomino,
  parsePolyomino,
  subtractCells,
  translateCells,
  rotatePolyomino,
} from '../../../diagrams/polyomino';
import { buildPiece, buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { rotateShape } from '../../../diagrams/rigid-motion';
import { getCyclicItem, getItem } from '../../../domain/lists';
import { scaleShapes, translateShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';

/** Five squares each. No pattern is a turned or flipped copy of another. */
const PATTERNS = [
  '###/.#./.#.',
  '.##/##./.#.',
  '##./.#./.##',
  '#../##./.##',
  '#../#../###',
  '#.#/###',
  '##./###',
];
const layout = { rowCount: 5, columnCount: 7, cellSize: 27 };
const BLANKET_X = -58;
const LIFTED_POSITION = { x: 104, y: 0 };

function buildTraceStep({ blanket, tracing }: { blanket: Shape; tracing: Shape }): Step {
  return {
    text: 'Draw round the hole, and lift its shape out. Where does it bend?',
    frames: [[blanket, tracing]],
    shapes: [blanket, { ...tracing, ...LIFTED_POSITION, syncWord: 'lift' }],
  };
}

export const fillTheHole = defineTemplate({
  id: 'dissection/fill-the-hole',
  title: 'Mend the blanket',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: PATTERNS.length - 1 },
    turnCount: { min: 0, max: 3 },
    holeColumn: { min: 1, max: 3 },
  },
  deriveModel: ({ patternIndex, turnCount, holeColumn }) => {
    const pieces = range(4).map((offset) =>
      rotatePolyomino(parsePolyomino(getCyclicItem(PATTERNS, patternIndex + offset)), turnCount),
    );
    const hole = translateCells(getItem(pieces, 0), { row: 1, column: holeColumn });
    function buildPieceInHole(isTinted: boolean): Shape {
      const piece = buildPiece({
        id: 'piece',
        cells: hole,
        layout,
        tone: 'blue',
        isTinted,
        entrance: 'fade',
      });
      return { ...piece, x: piece.x + BLANKET_X };
    }
    return {
      hole,
      answerId: formatPolyomino(rotatePolyomino(hole, 1)),
      choices: sortChoices(pieces.map((cells) => buildPieceChoice(rotatePolyomino(cells, 1), 'blue', 21))),
      blanket: buildPiece({
        id: 'blanket',
        cells: subtractCells(listCells(layout), hole),
        layout,
        tone: 'pink',
        x: BLANKET_X,
      }),
      tracing: buildPieceInHole(true),
      patch: buildPieceInHole(false),
    };
  },
  computeAnswer: ({ answerId }) => answerId,
  buildQuestion: ({ blanket, hole }) => ({
    text: 'The picnic blanket has a hole! You may turn the patches. Which patch fills the hole exactly?',
    picture: {
      shapes: scaleShapes([{ ...blanket, x: 0 }], 0.8),
      description: `A checked blanket. The hole is at: ${describeCells(hole)}`,
    },
  }),
  buildChoices: ({ choices }) => choices,
  buildHint: (model) => [
    buildTraceStep(model),
    {
      text: 'Turn it in your head, until it looks like one of the patches.',
      shapes: [model.blanket, rotateShape({ ...model.tracing, ...LIFTED_POSITION }, 0.25)],
    },
  ],
  buildExplanation: (model) => {
    const { blanket, tracing, patch, choices, answerId } = model;
    const review = translateShapes(buildChoiceReview(choices, [answerId]), { y: 118 });
    return [
      buildTraceStep(model),
      {
        text: 'Give it a quarter turn.',
        shapes: [blanket, rotateShape({ ...tracing, ...LIFTED_POSITION }, 1)],
      },
      {
        text: 'Only one patch has this shape.',
        shapes: [blanket, rotateShape({ ...patch, ...LIFTED_POSITION }, 1), ...review],
      },
      {
        text: 'Turn that patch back, and it slides right into the hole.',
        frames: [[blanket, { ...patch, ...LIFTED_POSITION }, ...review]],
        shapes: [blanket, patch, ...review],
      },
    ];
  },
  listMistakes: ({ choices }) =>
    choices.map(({ id }) => ({
      answer: id,
      feedback: 'That patch has the right number of squares, but a different shape.',
    })),
});
