import { range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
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

/** Breadth-first search over moves of one acorn. */
function countFewestMoves(startCounts) {
  const distances = new Map([[startCounts.join(), 0]]);
  for (const [state, distance] of distances) {
    const counts = state.split(',').map(Number);
    if (uniq(counts).length === 1) return distance;
    for (const source of range(3).filter((index) => counts[index] > 0)) {
      for (const target of range(3)) {
        const nextCounts = [...counts];
        nextCounts[source] -= 1;
        nextCounts[target] += 1;
        if (!distances.has(nextCounts.join())) distances.set(nextCounts.join(), distance + 1);
      }
    }
  }
  throw new Error(`startCounts ${startCounts} cannot be made equal`);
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

  'three-equal-rows': ({ numbers }) => [countFewestMoves(numbers)],

  'days-until-equal': ({ numbers: [giver, receiver, dailyCount] }) =>
    ALL_COUNTS.filter((dayCount) => giver - dayCount * dailyCount === receiver + dayCount * dailyCount),

  'start-from-total': ({ text, numbers: [total, giftCount] }) =>
    listEqualizedStarts(giftCount)
      .filter(({ giver, receiver }) => giver + receiver === total)
      .map((start) => start[findRole(text, /did (\w+)/)]),

  'gift-for-double': ({ numbers: [giver, receiver] }) =>
    range(giver + 1).filter((gift) => receiver + gift === 2 * (giver - gift)),
});
