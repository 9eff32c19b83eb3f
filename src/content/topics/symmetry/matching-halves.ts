import { buildChoiceGrid, sortChoices } from '../../../diagrams/choice-review';
import { describeCells } from '../../../diagrams/polyomino';
import { scaleShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildFold, buildUnfoldedShape, createHalves, type FoldStage, type Halves } from './folding-halves';

const ROW_PITCH = 108;

function changeWidth(width: number): number {
  return width === 2 ? 1 : 2;
}

function buildFolds(options: Halves[], stage: FoldStage): Shape[] {
  return buildChoiceGrid(
    options.map((option) => buildFold(option, stage)),
    ROW_PITCH,
  );
}

export const matchingHalves = defineTemplate({
  id: 'symmetry/matching-halves',
  title: 'Matching halves',
  kind: 'choice',
  params: {
    topWidth: { min: 1, max: 3 },
    upperWidth: { min: 1, max: 3 },
    lowerWidth: { min: 1, max: 3 },
    bottomWidth: { min: 1, max: 3 },
  },
  deriveModel: ({ topWidth, upperWidth, lowerWidth, bottomWidth }) => {
    const widths = [topWidth, upperWidth, lowerWidth, bottomWidth];

    function createOption(rightWidths: number[]): Halves & { id: string } {
      return { id: `right-${rightWidths.join('')}`, ...createHalves(widths, rightWidths) };
    }
    const symmetric = createOption(widths);
    const upsideDown = createOption([...widths].reverse());
    const nearMisses = [
      createOption([topWidth, changeWidth(upperWidth), lowerWidth, bottomWidth]),
      createOption([topWidth, upperWidth, lowerWidth, changeWidth(bottomWidth)]),
    ];
    return {
      symmetric,
      upsideDown,
      nearMisses,
      options: sortChoices([symmetric, upsideDown, ...nearMisses]),
    };
  },
  satisfiesConstraint: ({ upperWidth, lowerWidth }) => upperWidth !== lowerWidth,
  computeAnswer: ({ symmetric }) => symmetric.id,
  buildQuestion: () => ({
    text: 'Koala folds each shape along its dashed line. Which shape has two sides that match exactly?',
  }),
  buildChoices: ({ options }) =>
    options.map(({ id, leftCells, rightCells }) => {
      const cells = [...leftCells, ...rightCells];
      return { id, label: describeCells(cells), shapes: buildUnfoldedShape(cells) };
    }),
  buildHint: ({ upsideDown }) => [
    {
      text: 'Take this shape. Look at one row at a time.',
      shapes: scaleShapes(buildFold(upsideDown, 'open').shapes, 1.9),
    },
    {
      text: 'Fold it. The yellow squares have no partner! Each row must be equally long on both sides.',
      frames: [scaleShapes(buildFold(upsideDown, 'folded').shapes, 1.9)],
      shapes: scaleShapes(buildFold(upsideDown, 'graded').shapes, 1.9),
    },
  ],
  buildExplanation: ({ options, symmetric }) => [
    { text: 'To match, each row must be equally long on both sides.', shapes: buildFolds(options, 'open') },
    { text: 'Fold the left side over the line.', shapes: buildFolds(options, 'folded') },
    { text: 'In three shapes, some squares have no partner.', shapes: buildFolds(options, 'graded') },
    {
      text: 'Only this shape matches in every row. Its fold is a mirror line.',
      shapes: buildChoiceGrid(
        options.map((option) => ({ ...buildFold(option, 'open'), isCorrect: option === symmetric })),
        ROW_PITCH,
      ),
    },
  ],
  listMistakes: ({ upsideDown, nearMisses }) => [
    { answer: upsideDown.id, feedback: 'One side of that shape is upside down, so the fold does not match.' },
    ...nearMisses.map(({ id }) => ({
      answer: id,
      feedback: 'Nearly! One row is longer on one side of the line.',
    })),
  ],
});
