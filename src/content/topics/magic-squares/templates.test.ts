import { combinations, range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { listPermutations } from '../../../domain/lists';
import { getBounds, getShape } from '../../../scene';
import { templates } from './templates';

const CANDIDATE_VALUES = range(0, 46);
const ORDERS_OF_FIVE = listPermutations(range(5));

/** The drawn cells. `value` is undefined for a blank. */
function readCells(question, idPattern = /^(cell|blank)-/) {
  return question.picture.shapes
    .filter(({ id }) => idPattern.test(id))
    .map((shape) => ({
      x: shape.x,
      y: shape.y,
      value: Number(readText(shape)) || undefined,
      isTarget: readText(shape) === '?',
    }));
}

/** Backtracks over every blank, and returns the target's value in each assignment whose groups are all valid. */
function searchTargets(groups, isValidGroup, candidates = CANDIDATE_VALUES) {
  const blanksByGroup = groups.map((group) => group.filter((cell) => cell.value === undefined));
  const [blanks] = blanksByGroup
    .filter(({ length }) => length > 0)
    .sort((first, second) => first.length - second.length);
  if (!blanks) return [groups.flat().find((cell) => cell.isTarget).value];
  const [blank] = blanks;
  const completedGroups = groups.filter(
    (group, index) => blanksByGroup[index].length === 1 && group.includes(blank),
  );
  const targets = [];
  for (const value of candidates) {
    blank.value = value;
    const isConsistent = completedGroups.every((group) => {
      const values = group.map((cell) => cell.value);
      return isValidGroup(values, groups.indexOf(group));
    });
    if (isConsistent) targets.push(...searchTargets(groups, isValidGroup, candidates));
  }
  blank.value = undefined;
  return uniq(targets);
}

function searchEqualTotals(groups, totals) {
  return uniq(
    totals.flatMap((total) => searchTargets(groups, (values) => sum(values) === total, range(total + 1))),
  );
}

function listStraightLines(cells) {
  return combinations(cells, 3).filter(
    ([first, second, third]) =>
      (second.x - first.x) * (third.y - first.y) === (third.x - first.x) * (second.y - first.y),
  );
}

describeSolvers(templates, {
  'blank-in-line': ({ question, numbers }) =>
    searchEqualTotals(listStraightLines(readCells(question)), numbers),

  'addition-pyramid': ({ question }) => {
    const bricks = readCells(question);
    const groups = bricks.map((upper) => [
      upper,
      ...bricks.filter(({ x, y }) => y > upper.y && Math.hypot(x - upper.x, y - upper.y) < 80),
    ]);
    return searchTargets(
      groups.filter(({ length }) => length === 3),
      ([upper, left, right]) => upper === left + right,
    );
  },

  'sudoku-cell': ({ question }) => {
    const drawnCells = readCells(question, /-text$|^blank-/);
    const coordinates = [-60, -20, 20, 60];
    const cells = coordinates.flatMap((y) =>
      coordinates.map((x) => ({
        ...drawnCells.find((cell) => Math.hypot(cell.x - x, cell.y - y) < 5),
        x,
        y,
      })),
    );
    const lines = coordinates.flatMap((coordinate) => [
      cells.filter(({ x }) => x === coordinate),
      cells.filter(({ y }) => y === coordinate),
    ]);
    const boxes = [-1, 1].flatMap((signX) =>
      [-1, 1].map((signY) => cells.filter(({ x, y }) => x * signX > 0 && y * signY > 0)),
    );
    return searchTargets([...lines, ...boxes], (values) => uniq(values).length === 4, [1, 2, 3, 4]);
  },

  'magic-square-cell': ({ question }) => {
    const lines = listStraightLines(readCells(question));
    const visibleTotals = lines.map((line) => sum(line.map(({ value }) => value))).filter(Number.isInteger);
    return searchEqualTotals(lines, visibleTotals);
  },

  'triangle-sides': ({ question }) => searchEqualTotals(listStraightLines(readCells(question)), range(28)),

  'overlapping-rings': ({ question, numbers: totals }) => {
    const cells = readCells(question, /^(?!venn)/);
    const rings = ['first', 'second'].map((name) => {
      const { left, right } = getBounds([getShape(question.picture.shapes, `venn-ring-${name}`)]);
      return cells.filter(({ x }) => x > left && x < right);
    });
    return searchTargets(
      rings,
      (values, ringIndex) => sum(values) === totals[ringIndex],
      range(Math.max(...totals)),
    );
  },

  'repeating-strip': ({ question, numbers }) => {
    const cells = readCells(question);
    return searchEqualTotals(
      range(cells.length - 2).map((start) => cells.slice(start, start + 3)),
      numbers,
    );
  },

  'cross-center': ({ question, numbers: [total] }) => {
    const numbers = readCells(question, /^number-/).map(({ value }) => value);
    const solutions = ORDERS_OF_FIVE.map((order) => order.map((index) => numbers[index])).filter(
      ([center, left, right, top, bottom]) =>
        left + center + right === total && top + center + bottom === total,
    );
    return uniq(solutions.map(([center]) => center));
  },
});
