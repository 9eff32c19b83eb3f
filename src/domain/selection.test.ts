import { range, uniq } from 'es-toolkit';

import { createTemplateStats } from '../../test/fixtures/records';
import { createRandom } from './random';
import { selectTemplates } from './selection';

/** Each character of `ids` is a template id. Returns the selected ids in the same form. */
function selectIds(ids, stats, seed = 1) {
  const templates = [...ids].map((id) => ({ id }));
  return selectTemplates(templates, createTemplateStats(stats), 5, createRandom(seed))
    .map(({ id }) => id)
    .join('');
}

it('orders by priority: wrong, struggling, new, learning, mastered', () => {
  const stats = {
    a: { state: 'mastered' },
    b: { state: 'learning' },
    d: { state: 'struggling' },
    e: { state: 'wrong' },
  };
  expect(selectIds('abcde', stats)).toBe('edcba');
});

it('omits the lowest priority', () => {
  expect(selectIds('abcdef', { c: { state: 'learning' } })).toBe('abdef');
});

it('breaks a priority tie by the oldest lastAt', () => {
  const stats = {
    a: { state: 'wrong', lastAt: '2027-01-03T00:00:00.000Z' },
    b: { state: 'wrong', lastAt: '2027-01-01T00:00:00.000Z' },
    c: { state: 'wrong', lastAt: '2027-01-02T00:00:00.000Z' },
  };
  expect(uniq(range(20).map((seed) => selectIds('abcde', stats, seed)))).toEqual(['bcade']);
});

it('picks new templates at random and orders them from easy to hard', () => {
  const selections = uniq(range(100).map((seed) => selectIds('abcdef', {}, seed)));
  expect(selections.sort()).toEqual(['abcde', 'abcdf', 'abcef', 'abdef', 'acdef', 'bcdef']);
});

it('repeats templates when there are fewer than count', () => {
  expect(selectIds('ab', {})).toBe('ababa');
});

it('returns nothing for an empty template list', () => {
  expect(selectIds('', {})).toBe('');
});
