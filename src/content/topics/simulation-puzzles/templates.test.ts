import { memoize, range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

/** Minimax over every number of coins per pan. */
const countWeighings = memoize((candidateCount) => {
  if (candidateCount <= 1) return 0;
  const worstCases = range(1, Math.floor(candidateCount / 2) + 1).map((panCount) =>
    Math.max(countWeighings(panCount), countWeighings(candidateCount - 2 * panCount)),
  );
  return 1 + Math.min(...worstCases);
});

// A family is the list of its children's genders.
const ALL_FAMILIES = range(1, 10).flatMap((boyCount) =>
  range(1, 10).map((girlCount) => [...Array(boyCount).fill('boy'), ...Array(girlCount).fill('girl')]),
);

function matchesSiblingClue(family, [, speaker, count, relation]) {
  const siblings = family.filter((_, index) => index !== family.indexOf(speaker));
  return (
    siblings.filter((gender) => gender === (relation === 'brother' ? 'boy' : 'girl')).length === Number(count)
  );
}

describeSolvers(templates, {
  'all-at-once': ({ numbers: [, durationMin, itemCount, batchSize = itemCount] }) => {
    let remainingMins = Array(itemCount).fill(durationMin);
    let elapsedMin = 0;
    while (remainingMins.length > 0) {
      remainingMins = remainingMins
        .map((remainingMin, index) => (index < batchSize ? remainingMin - 1 : remainingMin))
        .filter((remainingMin) => remainingMin > 0);
      elapsedMin += 1;
    }
    return [elapsedMin];
  },

  'family-count': ({ text }) => {
    const clues = [...text.matchAll(/Each (boy|girl) has (\d+) (brother|sister)/g)];
    return ALL_FAMILIES.filter((family) => clues.every((clue) => matchesSiblingClue(family, clue))).map(
      (family) => family.length,
    );
  },

  'steady-pace': ({ numbers: [sampleDistance, sampleMin, totalMin] }) =>
    range(200).filter((distance) => distance * sampleMin === sampleDistance * totalMin),

  'hops-to-meet': ({ numbers: [gap, frogHop, rabbitHop] }) =>
    range(100).filter((hopCount) => hopCount * frogHop === gap - hopCount * rabbitHop),

  'hops-to-catch-up': ({ numbers: [gap, frogHop, rabbitHop] }) =>
    range(100).filter((hopCount) => hopCount * rabbitHop === gap + hopCount * frogHop),

  'snail-in-well': ({ numbers: [depth, dayRise, nightSlip] }) => {
    let day = 1;
    for (let eveningAltitude = dayRise; eveningAltitude < depth; day += 1)
      eveningAltitude += dayRise - nightSlip;
    return [day];
  },

  'bottle-swaps': ({ text, numbers }) => {
    const swapPrice = numbers.at(-2);
    let fullCount = numbers[0];
    let emptyCount = Number(text.match(/and (\d+) empty/)?.[1] ?? 0);
    let drinkCount = 0;
    for (; fullCount > 0; drinkCount += 1) {
      fullCount -= 1;
      emptyCount += 1;
      if (emptyCount >= swapPrice) {
        emptyCount -= swapPrice;
        fullCount += 1;
      }
    }
    return [drinkCount];
  },

  'fewest-weighings': ({ numbers: [coinCount] }) => [countWeighings(coinCount)],
});
