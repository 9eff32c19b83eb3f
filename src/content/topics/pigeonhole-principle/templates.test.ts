import { cartesianProduct, countBy, range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

/** Returns the number of balls of each colour in the question's picture. */
function countPicturedBalls(question) {
  const balls = question.picture.shapes.filter(({ id }) => /-\d+$/.test(id));
  return countBy(balls, ({ id }) => id.split('-')[0]);
}

/** Lists every selection from the bag, as a count per colour. */
function listSelections(question) {
  const ballCounts = Object.values(countPicturedBalls(question));
  return cartesianProduct(...ballCounts.map((count) => range(count + 1)));
}

function findMinGuaranteedPickCount(question, reachesGoal) {
  const failingSizes = new Set(
    listSelections(question)
      .filter((selection) => !reachesGoal(selection))
      .map(sum),
  );
  const ballCount = sum(Object.values(countPicturedBalls(question)));
  return range(ballCount + 1)
    .filter((size) => !failingSizes.has(size))
    .slice(0, 1);
}

function solveNamedColor({ text, question }) {
  const [, countText, color] = text.match(/getting (a|\d+) (\w+)/);
  const goalCount = countText === 'a' ? 1 : Number(countText);
  const colorIndex = Object.keys(countPicturedBalls(question)).indexOf(color);
  return findMinGuaranteedPickCount(question, (selection) => selection[colorIndex] >= goalCount);
}

function solveSameColor({ numbers, question }) {
  return findMinGuaranteedPickCount(question, (selection) => Math.max(...selection) >= numbers.at(-1));
}

function solveDistinctColors({ numbers, question }) {
  return findMinGuaranteedPickCount(
    question,
    (selection) => selection.filter(Boolean).length >= numbers.at(-1),
  );
}

/** Lists every way to write total as partCount parts of at most maxPart, in descending order. */
function listPartitions(total, partCount, maxPart) {
  if (partCount === 0) return total === 0 ? [[]] : [];
  return range(Math.min(total, maxPart) + 1).flatMap((part) =>
    listPartitions(total - part, partCount - 1, part).map((rest) => [part, ...rest]),
  );
}

/** Evaluates the goal that the question's text names for one selection. */
function isGoalReached(text, [red, blue]) {
  const goal = text.match(/hopes to get (.*?)\./)[1];
  if (goal === 'both colours') return red > 0 && blue > 0;
  if (goal === 'only one colour') return red === 0 || blue === 0;
  const namedCount = goal.includes('red') ? red : blue;
  if (goal.startsWith('only')) return namedCount === red + blue;
  if (goal.startsWith('no')) return namedCount === 0;
  return namedCount >= Number(goal.match(/at least (\d+)/)[1]);
}

describeSolvers(templates, {
  'certain-or-impossible': ({ text, numbers: [, , pickCount], question }) => {
    const results = listSelections(question)
      .filter((selection) => sum(selection) === pickCount)
      .map((selection) => isGoalReached(text, selection));
    if (!results.includes(false)) return ['certain'];
    return [results.includes(true) ? 'possible' : 'impossible'];
  },
  'one-of-a-color': solveNamedColor,
  'matching-pair': solveSameColor,
  'two-different-colors': solveDistinctColors,
  'several-of-a-color': solveNamedColor,
  'every-color': solveDistinctColors,
  'several-alike': solveSameColor,
  'fullest-rocket': ({ numbers: [alienCount, rocketCount] }) => {
    const partitions = listPartitions(alienCount, rocketCount, alienCount);
    const spreads = partitions.map((parts) => parts[0] - parts.at(-1));
    const minSpread = Math.min(...spreads);
    return partitions.filter((_, index) => spreads[index] === minSpread).map((parts) => parts[0]);
  },
});
