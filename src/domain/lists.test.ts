import { getCyclicItem, getDigits, getItem, listPermutations } from './lists';

it('getItem throws for an index outside the list', () => {
  expect(() => getItem(['a'], 1)).toThrow('index 1 is outside a list of length 1');
});

it.each([
  [4, 'b'],
  [-1, 'c'],
  [-3, 'a'],
])('getCyclicItem maps index %i to %s', (index, expectedItem) => {
  expect(getCyclicItem(['a', 'b', 'c'], index)).toBe(expectedItem);
});

// Stored attempts hold indexes into these lists, so their order must not change.
it('listPermutations has a stable order', () => {
  expect(listPermutations([1, 2, 3]).map((order) => order.join(''))).toEqual([
    '123',
    '213',
    '312',
    '132',
    '231',
    '321',
  ]);
});

it('getDigits lists the least significant digit first and pads with zeros', () => {
  expect(getDigits(7, 3, 3)).toEqual([1, 2, 0]);
});
