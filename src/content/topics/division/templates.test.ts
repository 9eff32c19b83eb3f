import { chunk, range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

const TOTALS = range(1, 80);

function packItems(itemCount, groupSize) {
  const groups = chunk(range(itemCount), groupSize);
  return {
    fullCount: groups.filter((group) => group.length === groupSize).length,
    remainder: groups.find((group) => group.length < groupSize)?.length ?? 0,
  };
}

describeSolvers(templates, {
  'share-or-group': ({ text, numbers }) => {
    const [total, divisor] = text.includes('friends') ? [numbers[1], numbers[0]] : numbers;
    return TOTALS.filter((quotient) => quotient * divisor === total);
  },

  'fraction-of-set': ({ text, numbers: [total] }) => {
    const partCount = { half: 2, third: 3, quarter: 4 }[text.match(/one (\w+)/)[1]];
    return [chunk(range(total), partCount).flatMap((round) => round.slice(1)).length];
  },

  'unit-rate': ({ numbers: [appleCount, knownPieCount, targetPieCount] }) =>
    TOTALS.filter((total) => total * knownPieCount === appleCount * targetPieCount),

  'leftover-or-extra': ({ text, numbers: [friendCount, total] }) =>
    text.includes('extra')
      ? [range(20).find((extraCount) => packItems(total + extraCount, friendCount).remainder === 0)]
      : [packItems(total, friendCount).remainder],

  'boats-needed': ({ numbers: [animalCount, seatCount] }) => [chunk(range(animalCount), seatCount).length],

  'total-from-groups': ({ numbers: [bagSize, bagCount, expectedRemainder] }) =>
    TOTALS.filter((total) => {
      const { fullCount, remainder } = packItems(total, bagSize);
      return fullCount === bagCount && remainder === expectedRemainder;
    }),

  'largest-total': ({ numbers: [bagCount, bagSize] }) => [
    Math.max(...TOTALS.filter((total) => packItems(total, bagSize).fullCount === bagCount)),
  ],

  'two-remainders': ({ numbers: [lowerBound, upperBound, ...clueNumbers] }) =>
    range(lowerBound + 1, upperBound).filter((total) =>
      chunk(clueNumbers, 2).every(
        ([rowSize, remainder]) => packItems(total, rowSize).remainder === remainder,
      ),
    ),
});
