import { range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

/** Lists every way to share total between the first and the second character of a question. */
function listSplits(total) {
  return range(total + 1).map((first) => ({ first, second: total - first }));
}

describeSolvers(templates, {
  'shorter-plank': ({ numbers: [total, gap] }) =>
    listSplits(total)
      .filter(({ first, second }) => first === second + gap)
      .map(({ second }) => second),

  'larger-from-shortfall': ({ numbers: [total, shortfall] }) =>
    listSplits(total)
      .filter(({ first, second }) => second + shortfall === first)
      .map(({ first }) => first),

  'start-from-leftovers': ({ numbers: [total, firstLeftover, secondLeftover] }) =>
    listSplits(total)
      .filter(({ first, second }) => first - firstLeftover === second - secondLeftover)
      .map(({ first }) => first),

  'sum-and-multiple': ({ numbers: [total, multiplier] }) =>
    listSplits(total)
      .filter(({ first, second }) => first === multiplier * second)
      .map(({ first }) => first),

  'gap-and-multiple': ({ numbers: [multiplier, gap] }) =>
    range(200).filter((largerCount) => largerCount === multiplier * (largerCount - gap)),

  'multiple-and-extra': ({ numbers: [multiplier, foundCount, total] }) =>
    listSplits(total)
      .filter(({ first, second }) => first - foundCount === multiplier * second)
      .map(({ second }) => second),

  'three-planks': ({ numbers: [total, firstGap, secondGap] }) =>
    range(total).filter((shortest) =>
      listSplits(total - shortest).some(
        ({ first, second }) => first === shortest + firstGap && second === first + secondGap,
      ),
    ),

  'gap-left-after-gift': ({ numbers: [total, giftCount, endGap] }) =>
    listSplits(total)
      .filter(({ first, second }) => first - giftCount === second + giftCount + endGap)
      .map(({ first }) => first),
});
