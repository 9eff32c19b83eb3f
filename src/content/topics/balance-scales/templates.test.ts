import { range, sumBy } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { listPermutations } from '../../../domain/lists';
import { templates } from './templates';

const CANDIDATES = range(1, 200);

/** Sums the masses on the right pan minus those on the left pan. */
function getImbalance(shapes, massesBySprite) {
  return sumBy(shapes, ({ x, drawing }) => {
    const label = drawing.children?.find(({ id }) => id === 'value');
    const mass = label ? Number(readText(label)) : (massesBySprite[drawing.name] ?? 0);
    return Math.sign(x) * mass;
  });
}

function listBalancingMasses({ picture }, spriteName, knownMasses = {}) {
  return CANDIDATES.filter(
    (mass) => getImbalance(picture.shapes, { ...knownMasses, [spriteName]: mass }) === 0,
  );
}

function countAfterSwaps(fruits, swapsByFruit) {
  return sumBy(fruits, (fruit) =>
    swapsByFruit[fruit] ? countAfterSwaps(swapsByFruit[fruit], swapsByFruit) : 1,
  );
}

function repeatFruit(name, count) {
  return range(count).map(() => name);
}

describeSolvers(templates, {
  'missing-weight': ({ question }) => listBalancingMasses(question, 'melon'),

  'heaviest-fruit': ({ question: { picture, choices } }) => {
    const sprites = picture.shapes.filter(({ drawing }) => drawing.kind === 'sprite');
    const rankings = listPermutations(choices).filter((ranking) => {
      const names = ranking.map(({ shapes }) => shapes[0].drawing.name);
      return range(0, sprites.length, 2).every((index) => {
        const [left, right] = sprites.slice(index);
        const isLeftHeavier = names.indexOf(left.drawing.name) < names.indexOf(right.drawing.name);
        const isLeftLower = left.y > right.y;
        return isLeftHeavier === isLeftLower;
      });
    });
    return rankings.map(([heaviest]) => heaviest.id);
  },

  'equal-baskets': ({ question }) => listBalancingMasses(question, 'basket'),

  'cancel-fruits': ({ question }) =>
    listBalancingMasses(question, 'pineapple', { 'red-apple': 1, pear: 1.5 }),

  'swap-chain': ({ numbers: [pearCount, berryCount, pineappleCount] }) => [
    countAfterSwaps(repeatFruit('pineapple', pineappleCount), {
      pineapple: repeatFruit('pear', pearCount),
      pear: repeatFruit('berry', berryCount),
    }),
  ],

  'mixed-pan': ({ numbers: [extraBerryCount, berryCount, pearCount] }) => [
    countAfterSwaps(['pineapple', ...repeatFruit('pear', pearCount)], {
      pineapple: ['pear', ...repeatFruit('berry', extraBerryCount)],
      pear: repeatFruit('berry', berryCount),
    }),
  ],

  'empty-jar': ({ numbers: [fullG, halfFullG] }) =>
    CANDIDATES.filter((jarG) => jarG + (fullG - jarG) / 2 === halfFullG),

  'three-weights': ({ numbers }) => {
    const totals = numbers.reduce((sums, mass) => [...sums, ...sums.map((total) => total + mass)], [0]);
    return [CANDIDATES.filter((load) => totals.includes(load)).length];
  },
});
