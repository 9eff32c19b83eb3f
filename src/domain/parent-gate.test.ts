import { range, uniq } from 'es-toolkit';

import { createGateQuestion, isGateAnswerCorrect } from './parent-gate';
import { createRandom } from './random';

const question = { leftFactor: 12, rightFactor: 13 };
const nextQuestions = range(300).map((seed) => createGateQuestion(createRandom(seed), question));

it('draws factors from 12 to 19', () => {
  expect(uniq(nextQuestions.flatMap(Object.values)).sort()).toEqual(range(12, 20));
});

it('never repeats the previous product', () => {
  expect(nextQuestions.map(({ leftFactor, rightFactor }) => leftFactor * rightFactor)).not.toContain(156);
});

it.each([
  ['156', true],
  ['0156', true],
  ['155', false],
  ['', false],
])('grades %j for 12 × 13 as %p', (input, expected) => {
  expect(isGateAnswerCorrect(question, input)).toBe(expected);
});
