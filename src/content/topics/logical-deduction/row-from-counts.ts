import { range } from 'es-toolkit';

import { sortChoices } from '../../../diagrams/choice-review';
import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { markBlue, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount, formatOrdinal } from '../../text';
import { PERMUTATION_OF_3_RANGE, PERMUTATION_OF_4_RANGE } from './permutation-ranges';
import { countStars, createStarPuzzle, STAR_GRID_SIZE, STAR_PATTERNS, type StarPuzzle } from './star-grid';
import { buildLineOutline, buildRowChoice, buildStarGrid, formatRowId } from './star-pictures';

function buildDeductionStep(puzzle: StarPuzzle, deductionIndex: number): Step {
  const { axis, lineIndex, cells } = getItem(puzzle.deductions, deductionIndex);
  const isAskedRow = axis === 'row' && lineIndex === puzzle.askedRow;
  const subject = `The ${isAskedRow ? 'blue' : formatOrdinal(lineIndex + 1)} ${axis}`;
  const stars = formatCount(getItem(countStars(puzzle.cells, axis), lineIndex), 'star');
  return {
    text: getItem(cells, 0).hasStar
      ? `${subject} needs ${stars}. There is only just room, so fill every free box.`
      : `${subject} has its ${stars} already. Cross out every free box.`,
    shapes: [...buildStarGrid(puzzle, deductionIndex + 1), buildLineOutline(axis, lineIndex, 'orange')],
  };
}

function describePuzzle({ cells, askedRow }: StarPuzzle): string {
  return [
    `A grid. Row counts: ${countStars(cells, 'row').join(', ')}.`,
    `Column counts: ${countStars(cells, 'column').join(', ')}.`,
    ...cells
      .filter((cell) => cell.isGiven)
      .map(({ row, column }) => `Row ${row + 1}, column ${column + 1} is crossed out.`),
    `Row ${askedRow + 1} is blue.`,
  ].join(' ');
}

export const rowFromCounts = defineTemplate({
  id: 'logical-deduction/row-from-counts',
  title: 'Hidden stars from row and column counts',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: STAR_PATTERNS.length - 1 },
    rowOrderIndex: PERMUTATION_OF_3_RANGE,
    columnOrderIndex: PERMUTATION_OF_4_RANGE,
  },
  deriveModel: ({ patternIndex, rowOrderIndex, columnOrderIndex }) => {
    const pattern = getItem(STAR_PATTERNS, patternIndex);
    const rowOrder = getPermutation(range(STAR_GRID_SIZE.rowCount), rowOrderIndex);
    const columnOrder = getPermutation(range(STAR_GRID_SIZE.columnCount), columnOrderIndex);
    const askedSymbols = [...getItem(pattern.rows, 0)];
    // Cyclic shifts keep the row's count, and give every column a star in equally many options.
    const options = range(STAR_GRID_SIZE.columnCount).map((shift) =>
      columnOrder.map((column) => getCyclicItem(askedSymbols, column + shift) === '*'),
    );
    return {
      puzzle: createStarPuzzle(pattern, rowOrder, columnOrder),
      options,
      answerRow: getItem(options, 0),
    };
  },
  computeAnswer: ({ answerRow }) => formatRowId(answerRow),
  buildChoices: ({ options }) => sortChoices(options.map(buildRowChoice)),
  buildQuestion: ({ puzzle }) => ({
    text: `Each box hides one star or none. Crossed boxes have none. The numbers count the stars in each row and column. Which picture shows the ${markBlue('blue row')}?`,
    picture: { shapes: buildStarGrid(puzzle, 0, 30), description: describePuzzle(puzzle) },
  }),
  buildHint: ({ puzzle }) => [
    {
      text: 'Look for a row or column with only just enough room for its stars.',
      shapes: buildStarGrid(puzzle, 0),
    },
    buildDeductionStep(puzzle, 0),
  ],
  buildExplanation: ({ puzzle, answerRow }) => [
    ...puzzle.deductions.map((_, index) => buildDeductionStep(puzzle, index)),
    {
      text: `Now read the ${markBlue('blue row')}: ${buildRowChoice(answerRow).label}.`,
      shapes: [
        ...buildStarGrid(puzzle, puzzle.deductions.length),
        buildLineOutline('row', puzzle.askedRow, 'green'),
      ],
    },
  ],
  listMistakes: ({ options }) =>
    options.map((option) => ({
      answer: formatRowId(option),
      feedback: 'That fits the row’s number, but then the other numbers cannot all fit.',
    })),
});
