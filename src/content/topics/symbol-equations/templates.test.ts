import { range, sortBy, sumBy } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import type { Question } from '../../../domain/template';
import { templates } from './templates';

const CANDIDATE_VALUES = range(45);

function parseEquation(equation) {
  const [left, right] = equation
    .split(' = ')
    .map((side) =>
      `+ ${side}`
        .split(/ (?=[+−])/)
        .map((term) => ({ sign: term[0] === '+' ? 1 : -1, factors: term.slice(2).split(' × ') })),
    );
  return { left, right, names: [...new Set<string>(equation.match(/[a-z]+/g))] };
}

function evaluateSide(terms: { sign: number; factors: string[] }[], values) {
  return sumBy(terms, ({ sign, factors }) =>
    factors.reduce((product, factor) => product * (values[factor] ?? +factor), sign),
  );
}

/** Lists every assignment of CANDIDATE_VALUES that satisfies the equations in the picture's description. */
function listSolutions({ picture }: Question) {
  const equations = sortBy(picture.description.split('; ').map(parseEquation), [({ names }) => names.length]);
  let solutions: Record<string, number>[] = [{}];
  for (const { left, right, names } of equations) {
    for (const name of names) {
      solutions = solutions.flatMap((values) =>
        name in values ? [values] : CANDIDATE_VALUES.map((value) => ({ ...values, [name]: value })),
      );
    }
    solutions = solutions.filter((values) => evaluateSide(left, values) === evaluateSide(right, values));
  }
  return solutions;
}

function solveEquations({ question, text }) {
  const [, askedName] = text.match(/(\w+)\?$/);
  const [, largerName, smallerName] = text.match(/The (\w+) is a bigger number than the (\w+)/) ?? [];
  return listSolutions(question)
    .filter((values) => !largerName || values[largerName] > values[smallerName])
    .map((values) => values[askedName]);
}

describeSolvers(templates, {
  'sums-on-both-sides': ({ question }) => listSolutions(question).map(({ square }) => square),
  'repeated-shape': solveEquations,
  'two-line-chain': solveEquations,
  'three-line-chain': solveEquations,
  'swap-shapes': solveEquations,
  'compare-lines': solveEquations,
  'sum-and-product': solveEquations,
  'pair-totals': solveEquations,
});
