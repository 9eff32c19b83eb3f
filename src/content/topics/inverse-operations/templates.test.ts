import { range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

const CANDIDATES = range(1, 250);

function applyVerb(value, [, verb, operandText]) {
  const operand = Number(operandText);
  if (verb === 'multiplies') return value * operand;
  if (verb === 'divides') return value / operand;
  return ['picks', 'finds', 'adds'].includes(verb) ? value + operand : value - operand;
}

function solveChain({ text, numbers }) {
  const actions = [...text.matchAll(/(picks|finds|adds|eats|gives|drops|takes|multiplies|divides)\D+(\d+)/g)];
  return CANDIDATES.filter((start) => actions.reduce(applyVerb, start) === numbers.at(-1));
}

function simulateGifts(startCounts, gifts) {
  const counts = { ...startCounts };
  for (const [, giver, count, receiver] of gifts) {
    counts[giver] -= Number(count);
    counts[receiver] += Number(count);
    if (counts[giver] < 0) return [];
  }
  return Object.values(counts);
}

describeSolvers(templates, {
  'undo-gains-and-losses': solveChain,

  'secret-number': solveChain,

  'repeated-halving': ({ numbers: [dayCount, end] }) =>
    CANDIDATES.filter((start) => range(dayCount).reduce((count) => count - count / 2, start) === end),

  'doubling-pond': ({ text, numbers: [fullDay] }) => {
    const denominator = { half: 2, quarter: 4, eighth: 8 }[text.match(/(\w+) of the pond/)[1]];
    const areas = [1];
    while (areas.length < fullDay) areas.push(2 * areas.at(-1));
    return range(1, fullDay + 1).filter((day) => areas[day - 1] * denominator === areas.at(-1));
  },

  'miscopied-sum': ({ numbers: [copiedTens, correctTens, copiedOnes, correctOnes, wrongSum] }) =>
    range(10).flatMap((hiddenOnes) =>
      range(1, 10)
        .filter(
          (hiddenTens) =>
            Number(`${copiedTens}${hiddenOnes}`) + Number(`${hiddenTens}${copiedOnes}`) === wrongSum,
        )
        .map((hiddenTens) => Number(`${correctTens}${hiddenOnes}`) + Number(`${hiddenTens}${correctOnes}`)),
    ),

  'miscopied-difference': ({ numbers: [subtrahend, copiedSubtrahend, wrongResult] }) =>
    CANDIDATES.filter((start) => start - copiedSubtrahend === wrongResult).map((start) => start - subtrahend),

  'half-and-more': ({ numbers: [firstExtra, secondExtra, end] }) =>
    CANDIDATES.filter(
      (start) => [firstExtra, secondExtra].reduce((count, extra) => count / 2 - extra, start) === end,
    ),

  'undo-transfers': ({ text, numbers: [total] }) => {
    const gifts = [...text.matchAll(/(\w+) gives (\d+) to (\w+)/g)];
    const askedName = text.match(/did (\w+) have/)[1];
    return range(total + 1)
      .flatMap((Koala) => range(total - Koala + 1).map((Dog) => ({ Koala, Dog, Tiger: total - Koala - Dog })))
      .filter((startCounts) => uniq(simulateGifts(startCounts, gifts)).length === 1)
      .map((startCounts) => startCounts[askedName]);
  },
});
