import { formatCount, formatList, formatOrdinal } from './text';

it.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '111th'])(
  'formatOrdinal returns %s',
  (ordinal) => {
    expect(formatOrdinal(parseInt(ordinal, 10))).toBe(ordinal);
  },
);

it.each([
  [0, '0 plates'],
  [1, '1 plate'],
  [2, '2 plates'],
])('formatCount maps %i to "%s"', (count, expectedText) => {
  expect(formatCount(count, 'plate')).toBe(expectedText);
});

it.each([
  [[4], '4'],
  [[4, 7], '4 and 7'],
  [[4, 7, 9], '4, 7 and 9'],
])('formatList maps %j to "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
