import { range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

// A line is the list of its animals' front ranks.
const ALL_LINES = range(1, 50).map((length) => range(1, length + 1));

function listRanksBetween(line, first, second) {
  return line.filter(
    (animalRank) => animalRank > Math.min(first, second) && animalRank < Math.max(first, second),
  );
}

function listLineLengths(matchesClues) {
  return ALL_LINES.filter(matchesClues).map((line) => line.length);
}

function swapWithNeighbor(runners, direction) {
  const index = runners.indexOf('Tiger');
  runners[index] = runners[index + direction];
  runners[index + direction] = 'Tiger';
}

describeSolvers(templates, {
  'total-from-neighbours': ({ numbers: [aheadCount, behindCount] }) =>
    listLineLengths((line) =>
      line.some(
        (lionRank) =>
          listRanksBetween(line, 0, lionRank).length === aheadCount &&
          listRanksBetween(line, lionRank, Infinity).length === behindCount,
      ),
    ),

  'total-from-both-ends': ({ numbers: [frontRank, backRank] }) =>
    listLineLengths((line) => line.at(-backRank) === frontRank),

  'rank-from-other-end': ({ numbers: [total, frontRank] }) => [range(total, 0, -1).indexOf(frontRank) + 1],

  'count-between-ranks': ({ numbers: [pigRank, catRank] }) => [
    listRanksBetween(range(1, 50), pigRank, catRank).length,
  ],

  'total-from-middle': ({ numbers: [rank] }) =>
    listLineLengths(
      (line) => listRanksBetween(line, 0, rank).length === listRanksBetween(line, rank, Infinity).length,
    ),

  'rank-after-overtaking': ({ numbers: [startRank, gainCount, lossCount] }) => {
    const runners = range(1, 20).map((rank) => (rank === startRank ? 'Tiger' : 'other'));
    range(gainCount).forEach(() => swapWithNeighbor(runners, -1));
    range(lossCount).forEach(() => swapWithNeighbor(runners, 1));
    return [runners.indexOf('Tiger') + 1];
  },

  'total-from-two-ranks': ({ numbers: [bearRank, backRank, betweenCount] }) =>
    listLineLengths((line) => {
      const mouseRank = line.at(-backRank);
      return mouseRank > bearRank && listRanksBetween(line, bearRank, mouseRank).length === betweenCount;
    }),

  'count-between-crossed-ranks': ({ numbers: [total, koalaRank, backRank] }) => {
    const line = range(1, total + 1);
    return [listRanksBetween(line, koalaRank, line.at(-backRank)).length];
  },
});
