import { range } from 'es-toolkit';

import {
  countParamSets,
  enumerateParams,
  findParamsError,
  generateParams,
  MAX_GENERATION_RETRIES,
} from './params';
import { createRandom } from './random';

const template = {
  id: 'topic/ordered-pair',
  params: { low: { min: 1, max: 3 }, high: { min: 1, max: 3 } },
  satisfiesConstraint: ({ low, high }) => low < high,
};

/** Always draws { low: 1, high: 1 }, which violates the constraint. */
function createConstantRandom() {
  return { drawInteger: jest.fn(() => 1) };
}

it('counts parameter sets regardless of the constraint', () => {
  expect(countParamSets(template)).toBe(9);
});

it('enumerates valid sets with the first parameter varying fastest', () => {
  expect([...enumerateParams(template)]).toEqual([
    { low: 1, high: 2 },
    { low: 1, high: 3 },
    { low: 2, high: 3 },
  ]);
});

describe('generateParams', () => {
  it('returns only valid sets other than previousParams', () => {
    const results = range(100).map((seed) =>
      generateParams(template, createRandom(seed), { low: 1, high: 3 }),
    );
    expect(new Set(results.map(({ low, high }) => `${low}<${high}`))).toEqual(new Set(['1<2', '2<3']));
  });

  it('stops drawing after MAX_GENERATION_RETRIES sets', () => {
    const random = createConstantRandom();
    generateParams(template, random, null);
    expect(random.drawInteger).toHaveBeenCalledTimes(2 * MAX_GENERATION_RETRIES);
  });

  it('falls back to the first valid set other than previousParams', () => {
    expect(generateParams(template, createConstantRandom(), { low: 1, high: 2 })).toEqual({
      low: 1,
      high: 3,
    });
  });

  it('throws with the template id when no set is valid', () => {
    const unsatisfiable = { ...template, satisfiesConstraint: () => false };
    expect(() => generateParams(unsatisfiable, createRandom(1), null)).toThrow('topic/ordered-pair');
  });
});

describe('findParamsError', () => {
  it('returns null for valid params', () => {
    expect(findParamsError(template, { low: 1, high: 2 })).toBeNull();
  });

  it.each([
    [{ low: 1, high: 2, extra: 1 }, 'Unknown parameter "extra"'],
    [{ low: 1 }, 'Parameter "high"'],
    [{ low: 0, high: 2 }, 'Parameter "low"'],
    [{ low: 1.5, high: 2 }, 'Parameter "low"'],
    [{ low: 2, high: 2 }, 'do not satisfy the constraint'],
  ])('rejects %j', (params, expectedMessage) => {
    expect(findParamsError(template, params)).toContain(expectedMessage);
  });
});
