import { range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

/** Reads the rows of cells from the picture's description. Each blank becomes a separate unknown. */
function readPuzzle({ picture }) {
  const equation = picture.description.split(': ')[1].replace(/blank/g, (name, offset) => name + offset);
  const rows = equation.split(/ [+−=] /).map((row) => row.split(' '));
  return { rows, sign: equation.includes('−') ? -1 : 1 };
}

/** Lists every assignment of digits to the unknowns that satisfies the sum without a leading zero. */
function listSolutions(question) {
  const { rows, sign } = readPuzzle(question);
  const getValue = (cells, digits) => cells.reduce((value, cell) => 10 * value + (digits[cell] ?? +cell), 0);
  const getError = (digits, columnCount) => {
    const [top, bottom, result] = rows.map((row) => getValue(row.slice(-columnCount), digits));
    return top + sign * bottom - result;
  };

  let solutions = [{}];
  for (const columnCount of range(1, 5)) {
    const unknowns = rows.map((row) => row.at(-columnCount) ?? '0').filter((cell) => /^\D/.test(cell));
    for (const name of unknowns) {
      solutions = solutions.flatMap((digits) =>
        name in digits ? [digits] : range(10).map((digit) => ({ ...digits, [name]: digit })),
      );
    }
    solutions = solutions.filter((digits) => getError(digits, columnCount) % 10 ** columnCount === 0);
  }
  return solutions
    .filter((digits) => rows.every((row) => digits[row[0]] !== 0))
    .map((digits: Record<string, number>) => ({ digits, top: getValue(rows[0], digits) }));
}

function createDigitSolver(name) {
  return ({ question }) => listSolutions(question).map(({ digits }) => digits[name]);
}

function listDigitTotals({ question }) {
  return listSolutions(question).map(({ digits }) => sum(Object.values(digits)));
}

describeSolvers(templates, {
  'one-hidden-digit': createDigitSolver('duck'),
  'addition-with-carry': createDigitSolver('beetle'),
  'subtraction-with-borrow': createDigitSolver('beetle'),
  'digit-in-each-column': listDigitTotals,
  'repeated-symbol': createDigitSolver('star'),
  'two-letters': createDigitSolver('B'),
  'covered-digit-total': (input) => uniq(listDigitTotals(input)),

  'swapped-letters': ({ question, text }) => {
    const tops = listSolutions(question)
      .filter(({ digits }) => digits.A !== digits.B)
      .map(({ top }) => top);
    return [text.includes('biggest') ? Math.max(...tops) : Math.min(...tops)];
  },
});
