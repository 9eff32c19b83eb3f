import { buildChoiceGrid, sortChoices } from '../../../diagrams/choice-review';
import { dimShapes, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatList } from '../../text';
import { buildCountedCut, buildCut, buildTurnedCut, createCut, type Cut } from './rectangle-cut';

const ROW_PITCH = 122;

function buildCountStep({ cuts, unequalCuts }: { cuts: Cut[]; unequalCuts: Cut[] }): Step {
  const entries = cuts.map((cut) => ({
    shapes: buildCountedCut(cut),
    isCorrect: unequalCuts.includes(cut) ? false : undefined,
  }));
  return {
    text: 'Matching parts need the same number of squares. That crosses out two cakes.',
    shapes: buildChoiceGrid(entries, ROW_PITCH),
  };
}

export const identicalParts = defineTemplate({
  id: 'dissection/identical-parts',
  title: 'Two parts the same',
  kind: 'choice',
  params: {
    columnCount: { min: 4, max: 5 },
    topWidth: { min: 1, max: 4 },
    upperWidth: { min: 1, max: 4 },
    shift: { min: -2, max: 2 },
  },
  deriveModel: ({ columnCount, topWidth, upperWidth, shift }) => {
    const lowerWidth = columnCount - upperWidth;
    const bottomWidth = columnCount - topWidth;
    const solution = createCut(columnCount, [topWidth, upperWidth, lowerWidth, bottomWidth]);
    const equalAreaCut = createCut(columnCount, [
      topWidth,
      upperWidth + shift,
      lowerWidth,
      bottomWidth - shift,
    ]);
    const unequalCuts = [
      createCut(columnCount, [topWidth, upperWidth + shift, lowerWidth, bottomWidth]),
      createCut(columnCount, [bottomWidth - shift, lowerWidth, upperWidth, topWidth]),
    ];
    return {
      solution,
      equalAreaCut,
      unequalCuts,
      cuts: sortChoices([solution, equalAreaCut, ...unequalCuts]),
    };
  },
  satisfiesConstraint: ({ columnCount, shift, cuts }) =>
    shift !== 0 &&
    new Set(cuts.map(({ id }) => id)).size === cuts.length &&
    cuts.every(({ leftWidths }) => leftWidths.every((width) => width > 0 && width < columnCount)),
  computeAnswer: ({ solution }) => solution.id,
  buildQuestion: () => ({
    text: 'Each cake is cut into two parts. You may turn the parts. Which cake has two parts of the same size and shape?',
  }),
  buildChoices: ({ cuts, columnCount }) =>
    cuts.map((cut) => ({
      id: cut.id,
      label: `Rows of ${columnCount} squares, cut after square ${formatList(cut.leftWidths)}`,
      shapes: buildCut(cut),
    })),
  buildHint: (model) => [
    {
      text: 'First count the squares in each part.',
      shapes: buildChoiceGrid(
        model.cuts.map((cut) => ({ shapes: buildCut(cut) })),
        ROW_PITCH,
      ),
    },
    buildCountStep(model),
  ],
  buildExplanation: (model) => {
    const { cuts, unequalCuts, solution } = model;
    const turnedEntries = cuts.map((cut) =>
      unequalCuts.includes(cut)
        ? { shapes: dimShapes(buildCountedCut(cut)), isCorrect: false }
        : { shapes: buildTurnedCut(cut) },
    );
    const gradedEntries = turnedEntries.map((entry, index) => ({
      ...entry,
      isCorrect: cuts[index] === solution,
    }));
    return [
      buildCountStep(model),
      {
        text: 'In the other two cakes, turn the blue part halfway round.',
        shapes: buildChoiceGrid(turnedEntries, ROW_PITCH),
      },
      {
        text: 'One blue part covers its yellow part exactly. The other leaves a gap.',
        shapes: buildChoiceGrid(gradedEntries, ROW_PITCH),
      },
      {
        text: 'So only this cake has two parts of the same size and shape.',
        shapes: buildChoiceGrid(
          cuts.map((cut) => ({ shapes: buildCountedCut(cut), isCorrect: cut === solution })),
          ROW_PITCH,
        ),
      },
    ];
  },
  listMistakes: ({ equalAreaCut, unequalCuts }) => [
    {
      answer: equalAreaCut.id,
      feedback: 'Those parts have the same number of squares, but different shapes.',
    },
    ...unequalCuts.map(({ id }) => ({
      answer: id,
      feedback: 'One of those parts has more squares than the other.',
    })),
  ],
});
