import { uniq } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCountBadges } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import {
  markGreen,
  markPink,
  sequenceShapes,
  stackVertically,
  translateShapes,
  type Shape,
  type Step,
} from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildCake, buildCopies } from './sliced-cake';

const CHOICE_COUNT = 4;
const FILLER_DENOMINATORS = [4, 6, 2];
const FRACTION_NAMES = ['half', 'third', 'quarter', 'fifth', 'sixth', 'seventh', 'eighth'].map(
  (name) => `one ${name}`,
);

function formatFraction(partCount: number): string {
  return getItem(FRACTION_NAMES, partCount - 2);
}

/** The answer, pieceCount, the answer's neighbours and fillers up to CHOICE_COUNT, in ascending order. */
function listChoiceDenominators(partCount: number, pieceCount: number): number[] {
  const neighbors = [Math.max(2, partCount - 1), Math.min(8, partCount + 1)];
  const candidates = uniq([partCount, pieceCount, ...neighbors, ...FILLER_DENOMINATORS]);
  return candidates.slice(0, CHOICE_COUNT).sort((first, second) => first - second);
}

function buildUnequalStep(cake: Shape[]): Step {
  return {
    text: 'These pieces are not all the same size, so we cannot just count them.',
    shapes: sequenceShapes(cake),
  };
}

export const shadedFraction = defineTemplate({
  id: 'dissection/shaded-fraction',
  title: 'What part is it?',
  kind: 'choice',
  params: {
    sliceWidth: { min: 1, max: 3 },
    sliceHeight: { min: 1, max: 3 },
    acrossCount: { min: 2, max: 5 },
    downCount: { min: 1, max: 2 },
    pieceCount: { min: 3, max: 4 },
  },
  variableWords: FRACTION_NAMES,
  deriveModel: ({ sliceWidth, sliceHeight, acrossCount, downCount }) => ({
    partCount: acrossCount * downCount,
    layout: { rowCount: sliceHeight * downCount, columnCount: sliceWidth * acrossCount, cellSize: 36 },
  }),
  satisfiesConstraint: ({ layout: { rowCount, columnCount }, partCount, pieceCount, sliceWidth }) =>
    rowCount >= 2 &&
    rowCount <= 4 &&
    columnCount <= 8 &&
    partCount <= 8 &&
    partCount !== pieceCount &&
    columnCount - sliceWidth >= pieceCount - 1,
  computeAnswer: ({ partCount }) => formatFraction(partCount),
  buildQuestion: (model) => ({
    text: 'Tiger gets the pink piece of this cake. What part of the whole cake is that?',
    picture: {
      shapes: buildCake(model),
      description: `A cake of ${model.layout.columnCount} by ${model.layout.rowCount} squares, in ${model.pieceCount} pieces. The pink piece is ${model.sliceWidth} by ${model.sliceHeight}.`,
    },
  }),
  buildChoices: ({ partCount, pieceCount }) =>
    listChoiceDenominators(partCount, pieceCount).map((count) => ({
      id: formatFraction(count),
      label: formatFraction(count),
    })),
  buildHint: (model) => {
    const cake = buildCake(model);
    const copy = getItem(buildCopies(model).stackedCopies, 1);
    return [
      buildUnequalStep(cake),
      {
        text: 'How many copies of the pink piece would cover the whole cake?',
        frames: [[...cake, copy]],
        shapes: [...cake, ...translateShapes([copy], { x: 26, y: 12 })],
      },
    ];
  },
  buildExplanation: (model) => {
    const cake = buildCake(model);
    const { stackedCopies, spreadCopies } = buildCopies(model);
    const countedCake = [...cake, ...spreadCopies, ...buildCountBadges(spreadCopies, 'pink')];
    const fraction = formatFraction(model.partCount);
    return [
      buildUnequalStep(cake),
      {
        text: 'Cover the whole cake with copies of the pink piece.',
        frames: [[...cake, ...stackedCopies]],
        shapes: [...cake, ...spreadCopies],
      },
      { text: `That makes ${markPink(model.partCount)} equal parts.`, shapes: countedCake },
      {
        text: `Tiger gets one of them. That is ${markGreen(fraction)}.`,
        shapes: stackVertically([
          countedCake,
          [buildPill({ id: 'answer', text: `Each part is ${fraction}`, tone: 'green', fontSize: 22 })],
        ]),
      },
    ];
  },
  listMistakes: ({ partCount, pieceCount }) => [
    {
      answer: formatFraction(pieceCount),
      feedback: 'That counts the pieces, but they are not all the same size.',
    },
    {
      answer: formatFraction(Math.max(2, partCount - 1)),
      feedback: 'That leaves out the pink piece. It is part of the whole cake too.',
    },
  ],
});
