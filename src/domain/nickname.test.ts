import { formatPossessive, findNicknameError } from './nickname';

it.each([
  ['one letter', 'M', null],
  ['12 letters within whitespace', '  Christabella  ', null],
  ['12 joined emoji', '👩‍👩‍👧'.repeat(12), null],
  ['12 letters with combining marks', 'e\u0301'.repeat(12), null],
  ['Chinese characters', '小明', null],
  ['13 letters', 'Christabellas', 'too-long'],
  ['an empty string', '', 'blank'],
  ['whitespace', ' \t ', 'blank'],
])('validates %s', (_description, input, expectedError) => {
  expect(findNicknameError(input)).toBe(expectedError);
});

it.each([
  ['Mia', 'Mia’s'],
  ['مريم', '\u200Eمريم\u200E’s'],
])('formatPossessive maps %s to %s', (nickname, expectedText) => {
  expect(formatPossessive(nickname)).toBe(expectedText);
});
