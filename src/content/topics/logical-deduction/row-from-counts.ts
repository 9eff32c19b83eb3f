import { range, without } from 'es-toolkit';

import { sortChoices } from '../../../diagrams/choice-review';
import { buildVerdict } from '../../../diagrams/marks';
import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { getShape, markBlue, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount, formatList, formatOrdinal, selectPluralForm } from '../../text';
import { ORDER_OF_3, ORDER_OF_4 } from './cast';
import { countStars, createStarCells, listLineDeductions, STAR_GRID_SIZE, type StarCell } from './star-grid';
import { buildRowChoice, buildStarGrid, formatRowId } from './star-pictures';

const COLUMNS = range(STAR_GRID_SIZE.columnCount);
const STAR_COUNTS = [1, 2, 3, 4];

function buildDeductionSteps(cells: readonly StarCell[], askedRow: number): Step[] {
  const deductions = listLineDeductions(cells, askedRow);
  return deductions.map(({ axis, lineIndexes, hasStar }, index) => {
    const ordinals = formatList(lineIndexes.map((lineIndex) => formatOrdinal(lineIndex + 1)));
    const opening = `The ${ordinals} ${selectPluralForm(lineIndexes.length, `${axis} needs`, `${axis}s each need`)}`;
    const starCount = getItem(countStars(cells, axis), getItem(lineIndexes, 0));
    return {
      text: hasStar
        ? `${opening} ${formatCount(starCount, 'star')}. There is only just room, so fill every free box.`
        : `${opening} no more stars. Cross out every free box.`,
      shapes: buildStarGrid({ cells, askedRow, cellSize: 52, deductions: deductions.slice(0, index + 1) }),
    };
  });
}

export const rowFromCounts = defineTemplate({
  id: 'logical-deduction/row-from-counts',
  title: 'Hidden stars from row and column counts',
  kind: 'choice',
  params: {
    omittedCount: { min: 1, max: 4 },
    rowOrderIndex: ORDER_OF_3,
    columnOrderIndex: ORDER_OF_4,
  },
  deriveModel: ({ omittedCount, rowOrderIndex, columnOrderIndex }) => {
    const sortedCounts = without(STAR_COUNTS, omittedCount);
    const rowCounts = getPermutation(sortedCounts, rowOrderIndex);
    const columnRanks = getPermutation(COLUMNS, columnOrderIndex);
    // Only the row with the median count depends on another row.
    const askedCount = getItem(sortedCounts, 1);
    // Shifting the ranks keeps the row's count, and gives every column a star in equally many options.
    const options = COLUMNS.map((shift) =>
      columnRanks.map((rank) => getCyclicItem(COLUMNS, rank + shift) < askedCount),
    );
    return {
      rowCounts,
      askedRow: rowCounts.indexOf(askedCount),
      options,
      answerRow: getItem(options, 0),
      cells: createStarCells(rowCounts, columnRanks),
    };
  },
  computeAnswer: ({ answerRow }) => formatRowId(answerRow),
  buildChoices: ({ options }) => sortChoices(options.map(buildRowChoice)),
  buildQuestion: ({ cells, askedRow, rowCounts }) => ({
    text: `Each box hides one star or none. The numbers count the stars in each row and column. Which picture shows the ${markBlue('blue row')}?`,
    picture: {
      shapes: buildStarGrid({ cells, askedRow, cellSize: 30 }),
      description: `A grid. Row counts: ${rowCounts.join(', ')}. Column counts: ${countStars(cells, 'column').join(', ')}. Row ${askedRow + 1} is blue.`,
    },
  }),
  buildHint: ({ cells, askedRow }) => [
    {
      text: 'Look for a row or column that must be full of stars.',
      shapes: buildStarGrid({ cells, askedRow, cellSize: 52 }),
    },
    getItem(buildDeductionSteps(cells, askedRow), 0),
  ],
  buildExplanation: ({ cells, askedRow, answerRow }) => {
    const steps = buildDeductionSteps(cells, askedRow);
    const grid = getItem(steps, -1).shapes.filter(({ id }) => !id.includes('outline'));
    const { x, y } = getShape(grid, 'asked-row');
    return [
      ...steps,
      {
        text: `Now read the ${markBlue('blue row')}: ${buildRowChoice(answerRow).label}.`,
        shapes: [
          ...grid.filter(({ id }) => id !== 'asked-row'),
          buildVerdict({ id: 'verdict', isCorrect: true, x, y }),
        ],
      },
    ];
  },
  listMistakes: ({ options }) =>
    options.map((option) => ({
      answer: formatRowId(option),
      feedback: 'That fits the row’s number, but then the other numbers cannot all fit.',
    })),
});
