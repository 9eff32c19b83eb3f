import { cartesianProduct, range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { countFewestMoves } from '../../../../test/exhaustive-search';
import { templates } from './templates';

const ALL_COUNTS = range(60);
const ALL_STARTS = ALL_COUNTS.flatMap((giver) => ALL_COUNTS.map((receiver) => ({ giver, receiver })));

/** Lists the starting amounts that a gift of giftCount makes equal. */
function listEqualizedStarts(giftCount) {
  return ALL_STARTS.filter(({ giver, receiver }) => giver - giftCount === receiver + giftCount);
}

/** Returns the role in the gift of the character whose name is the first group of pattern. */
function findRole(text, pattern) {
  return text.includes(`${text.match(pattern)[1]} gives`) ? 'giver' : 'receiver';
}

/** Lists the row counts after each possible move of one acorn. */
function listNextCounts(counts) {
  return cartesianProduct(range(3), range(3))
    .filter(([source]) => counts[source] > 0)
    .map(([source, target]) => {
      const nextCounts = [...counts];
      nextCounts[source] -= 1;
      nextCounts[target] += 1;
      return nextCounts;
    });
}

describeSolvers(templates, {
  'fair-gift': ({ numbers: [giver, receiver] }) =>
    range(giver).filter((gift) => giver - gift === receiver + gift),

  'gap-before-gift': ({ numbers: [giftCount, endCount] }) =>
    listEqualizedStarts(giftCount)
      .filter(({ giver }) => giver - giftCount === endCount)
      .map(({ giver, receiver }) => giver - receiver),

  'gap-after-gift': ({ text, numbers: [gap, giftCount] }) => {
    const sign = findRole(text, /more does (\w+)/) === 'giver' ? 1 : -1;
    const starts = ALL_STARTS.filter(({ giver, receiver }) => giver - receiver === gap);
    return uniq(starts.map(({ giver, receiver }) => sign * (giver - giftCount - (receiver + giftCount))));
  },

  'start-from-other': ({ text, numbers: [knownCount, giftCount] }) =>
    listEqualizedStarts(giftCount)
      .filter((start) => start[findRole(text, /^(\w+) has/)] === knownCount)
      .map((start) => start[findRole(text, /did (\w+)/)]),

  'three-equal-rows': ({ numbers }) => [
    countFewestMoves(numbers, listNextCounts, (counts) => uniq(counts).length === 1),
  ],

  'days-until-equal': ({ numbers: [giver, receiver, dailyCount] }) =>
    ALL_COUNTS.filter((dayCount) => giver - dayCount * dailyCount === receiver + dayCount * dailyCount),

  'start-from-total': ({ text, numbers: [total, giftCount] }) =>
    listEqualizedStarts(giftCount)
      .filter(({ giver, receiver }) => giver + receiver === total)
      .map((start) => start[findRole(text, /did (\w+)/)]),

  'gift-for-double': ({ numbers: [giver, receiver] }) =>
    range(giver + 1).filter((gift) => receiver + gift === 2 * (giver - gift)),
});
