import { gradeAnswer, parseNumberAnswer } from './grading';

it.each([
  ['0', '0'],
  ['000', '0'],
  ['007', '7'],
  [' 42 ', '42'],
  ['9999', '9999'],
  ['09999', '9999'],
])('parses %j as %j', (input, expectedAnswer) => {
  expect(parseNumberAnswer(input)).toBe(expectedAnswer);
});

it.each(['', ' ', '1e3', '0x10', '-1', '+1', '1.0', '1 2', '10000', 'six'])('rejects %j', (input) => {
  expect(parseNumberAnswer(input)).toBeNull();
});

it.each([
  { givenAnswer: '6', hintUsed: false, correct: true, coins: 10 },
  { givenAnswer: '6', hintUsed: true, correct: true, coins: 5 },
  { givenAnswer: '7', hintUsed: false, correct: false, coins: 0 },
  { givenAnswer: '', hintUsed: true, correct: false, coins: 0 },
])('pays $coins coins for "$givenAnswer" with hintUsed $hintUsed', ({ hintUsed, ...expectedResult }) => {
  expect(gradeAnswer(expectedResult.givenAnswer, '6', hintUsed)).toEqual(expectedResult);
});
