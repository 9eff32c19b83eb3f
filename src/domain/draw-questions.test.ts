import { range, uniq } from 'es-toolkit';

import { createTemplateStats } from '../../test/fixtures/records';
import { createSumTemplate, parityTemplate } from '../../test/fixtures/templates';
import { drawQuestions } from './draw-questions';
import { createRandom } from './random';

const validTemplate = createSumTemplate('sums/valid');

function throwError() {
  throw new Error('Simulated template failure');
}

function overrideQuestion(overrides) {
  return { createQuestion: (params) => ({ ...validTemplate.createQuestion(params), ...overrides }) };
}

it('avoids the params of the previous attempt and of the previous repeat', () => {
  const template = { ...validTemplate, params: { left: { min: 8, max: 9 }, right: { min: 1, max: 1 } } };
  const stats = createTemplateStats({ [template.id]: { lastParams: { left: 8, right: 1 } } });
  const questions = drawQuestions([template], stats, 5, createRandom(1));
  expect(questions.map(({ params }) => params.left)).toEqual([9, 8, 9, 8, 9]);
});

it('shuffles the choices', () => {
  const questions = drawQuestions([parityTemplate], {}, 20, createRandom(1));
  expect(uniq(questions.map(({ choiceIds }) => choiceIds.join())).sort()).toEqual(['even,odd', 'odd,even']);
});

it.each(['buildHint', 'buildExplanation'])(
  'never starts a set with a template whose %s throws',
  (partName) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const faultyTemplate = {
      ...validTemplate,
      id: 'sums/faulty',
      ...overrideQuestion({ [partName]: throwError }),
    };
    const [firstQuestion] = drawQuestions([faultyTemplate, validTemplate], {}, 5, createRandom(1));
    expect(firstQuestion.templateId).toBe('sums/valid');
  },
);

describe.each([
  ['an unsatisfiable constraint', { satisfiesConstraint: () => false }],
  ['a question that throws', { createQuestion: throwError }],
  ['a negative answer', overrideQuestion({ answer: '-1' })],
  ['an answer that is not a choice', overrideQuestion({ choices: [{ id: 'odd', label: 'Odd' }] })],
])('a template with %s', (_description, overrides) => {
  const templates = [{ ...validTemplate, id: 'sums/faulty', ...overrides }, validTemplate];

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation().mockClear();
  });

  it('is replaced, so that the set keeps its size', () => {
    const questions = drawQuestions(templates, {}, 5, createRandom(1));
    expect(questions.map(({ templateId }) => templateId)).toEqual(range(5).map(() => 'sums/valid'));
  });

  it('is logged by id', () => {
    drawQuestions(templates, {}, 5, createRandom(1));
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('sums/faulty'));
  });
});
