import { range, uniq } from 'es-toolkit';

import { createRandom, shuffleItems } from './random';

function drawSequence(seed) {
  const random = createRandom(seed);
  return range(100).map(() => random.drawInteger(1, 4));
}

it('repeats the sequence for the same seed', () => {
  expect(drawSequence(7)).toEqual(drawSequence(7));
});

it('draws every integer of the inclusive range and no other', () => {
  expect(uniq(drawSequence(7)).sort()).toEqual([1, 2, 3, 4]);
});

it('shuffles into every permutation across neighbouring seeds', () => {
  const orders = range(100).map((seed) => shuffleItems(['a', 'b', 'c'], createRandom(seed)).join(''));
  expect(uniq(orders).sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
});
