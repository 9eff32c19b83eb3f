import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

const LEG_COUNTS = { hen: 2, rabbit: 4, beetle: 6 };
const COUNT_PAIRS = range(20).flatMap((first) => range(20).map((second) => ({ first, second })));

/** Lists the counts of two kinds of item whose values add up to total. */
function listCountPairs(firstValue, secondValue, total) {
  return COUNT_PAIRS.filter(({ first, second }) => first * firstValue + second * secondValue === total);
}

function listCountPairsWithSum(itemCount, firstValue, secondValue, total) {
  return listCountPairs(firstValue, secondValue, total).filter(
    ({ first, second }) => first + second === itemCount,
  );
}

function parseLegCounts(text) {
  return text.match(/\b(hen|rabbit|beetle)/g).map((name) => LEG_COUNTS[name]);
}

describeSolvers(templates, {
  'legs-after-swaps': ({ text, numbers: [animalCount, , swapCount] }) => {
    const [, legsBefore, legsAfter] = parseLegCounts(text);
    return [sum(Array(animalCount).fill(legsBefore).fill(legsAfter, 0, swapCount))];
  },

  'heads-and-legs': ({ text, numbers: [headCount, legTotal] }) =>
    listCountPairsWithSum(headCount, 2, 4, legTotal).map(({ first, second }) =>
      text.includes('How many hens') ? first : second,
    ),

  'bicycles-from-wheels': ({ numbers: [riderCount, tricycleWheelCount, wheelTotal] }) =>
    listCountPairsWithSum(riderCount, 2, tricycleWheelCount, wheelTotal).map(({ first }) => first),

  'equal-numbers': ({ text, numbers: [legTotal] }) => {
    const [firstLegCount, secondLegCount] = parseLegCounts(text);
    return listCountPairs(firstLegCount, secondLegCount, legTotal)
      .filter(({ first, second }) => first === second)
      .map(({ first, second }) => (text.includes('How many animals') ? first + second : second));
  },

  'two-coin-values': ({ numbers: [coinCount, total, smallValue, largeValue] }) =>
    listCountPairsWithSum(coinCount, smallValue, largeValue, total).map(({ second }) => second),

  'legs-and-gap': ({ text, numbers: [gap, legTotal] }) => {
    const [firstLegCount, secondLegCount, askedLegCount] = parseLegCounts(text);
    return listCountPairs(firstLegCount, secondLegCount, legTotal)
      .filter(({ first, second }) => first - second === gap)
      .map(({ first, second }) => (askedLegCount === firstLegCount ? first : second));
  },

  'quiz-with-penalties': ({ numbers: [questionCount, reward, penalty, score] }) =>
    listCountPairsWithSum(questionCount, reward, -penalty, score).map(({ first }) => first),

  'spare-and-short': ({ numbers: [smallShare, spareCount, largeShare, missingCount] }) =>
    range(1, 50).filter((count) => count * smallShare + spareCount === count * largeShare - missingCount),
});
