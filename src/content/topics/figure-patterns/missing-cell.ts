import { sortChoices } from '../../../diagrams/choice-review';
import { buildFigure, FIGURE_NAMES } from '../../../diagrams/figure';
import { listCells } from '../../../diagrams/grid';
import { buildOutline } from '../../../diagrams/marks';
import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { getShape, scaleShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildTable, describeTable, describeTableFigure, TABLE_LAYOUT } from './figure-table';
import { PATTERN_TONES, prependFeatureName } from './panel';

const SHAPE_RULE = 'Look only at the shapes. Every row has the same three shapes.';

export const missingCell = defineTemplate({
  id: 'figure-patterns/missing-cell',
  title: 'The missing patch',
  kind: 'choice',
  params: {
    missingIndex: { min: 0, max: 8 },
    figureOrder: { min: 0, max: 119 },
    toneOrder: { min: 0, max: 5 },
  },
  variableWords: FIGURE_NAMES,
  deriveModel: ({ missingIndex, figureOrder, toneOrder }) => {
    const names = getPermutation(FIGURE_NAMES, figureOrder).slice(0, 3);
    const tones = getPermutation(PATTERN_TONES, toneOrder);
    const entries = listCells(TABLE_LAYOUT).map((cell) => ({
      cell,
      name: getCyclicItem(names, cell.column + cell.row),
      tone: getCyclicItem(tones, cell.column - cell.row),
    }));
    const solution = getItem(entries, missingIndex);
    return {
      table: { entries, missingCell: solution.cell },
      solution,
      wrongShape: { ...solution, name: getCyclicItem(names, names.indexOf(solution.name) + 1) },
      wrongTone: { ...solution, tone: getCyclicItem(tones, tones.indexOf(solution.tone) + 1) },
    };
  },
  computeAnswer: ({ solution }) => describeTableFigure(solution),
  buildQuestion: ({ table }) => ({
    text: 'Koala’s blanket follows a pattern. Which patch is missing?',
    picture: { shapes: scaleShapes(buildTable(table), 0.64), description: describeTable(table) },
  }),
  buildChoices: ({ solution, wrongShape, wrongTone }) =>
    sortChoices(
      [solution, wrongShape, wrongTone, { name: wrongShape.name, tone: wrongTone.tone }].map((figure) => ({
        id: describeTableFigure(figure),
        label: describeTableFigure(figure),
        shapes: [buildFigure({ id: figure.name, name: figure.name, tone: figure.tone, size: 48 })],
      })),
    ),
  buildHint: ({ table }) => [
    { text: SHAPE_RULE, shapes: prependFeatureName('Shape', buildTable(table, { isGrey: true })) },
    {
      text: 'Which shape is missing from this row? Which colour is missing?',
      shapes: prependFeatureName('Shape and colour', buildTable(table, { isRowHighlighted: true })),
    },
  ],
  buildExplanation: ({ table, solution }) => {
    const greySolution = { name: solution.name, tone: 'grey' } as const;
    const solvedTable = prependFeatureName('Shape and colour', buildTable(table, { solution }));
    const solvedFigure = getShape(solvedTable, `${solution.name}-${table.entries.indexOf(solution)}`);
    return [
      { text: SHAPE_RULE, shapes: prependFeatureName('Shape', buildTable(table, { isGrey: true })) },
      {
        text: `This row still needs a ${solution.name}.`,
        shapes: prependFeatureName(
          'Shape',
          buildTable(table, { isGrey: true, isRowHighlighted: true, solution: greySolution }),
        ),
      },
      {
        text: 'Now the colours. Every row has blue, yellow and red.',
        shapes: prependFeatureName('Colour', buildTable(table, { solution: greySolution })),
      },
      {
        text: `Our row still needs ${solution.tone}. So the patch is a ${describeTableFigure(solution)}.`,
        shapes: [
          ...solvedTable,
          buildOutline({ id: 'ring', around: [solvedFigure], tone: 'green', syncWord: 'patch' }),
        ],
      },
    ];
  },
  listMistakes: ({ wrongShape, wrongTone }) => [
    {
      answer: describeTableFigure(wrongTone),
      feedback: 'The shape is right, but the row already has that colour.',
    },
    {
      answer: describeTableFigure(wrongShape),
      feedback: 'The colour is right, but the row already has that shape.',
    },
    {
      answer: describeTableFigure({ name: wrongShape.name, tone: wrongTone.tone }),
      feedback: 'The row already has that shape and that colour.',
    },
  ],
});
