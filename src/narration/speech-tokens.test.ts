import { PAUSE_PUNCTUATION, tokenizeSpeech } from './speech-tokens';

function formatSpeech(richText: string) {
  return tokenizeSpeech(richText)
    .map(({ text, pauseAfter }) => text + PAUSE_PUNCTUATION[pauseAfter])
    .join(' ');
}

const READINGS = {
  integers: [
    ['0', 'zero.'],
    ['13', 'thirteen.'],
    ['40', 'forty.'],
    ['105', 'one hundred five.'],
    ['1990', 'one thousand nine hundred ninety.'],
    ['2000', 'two thousand.'],
    ['9999', 'nine thousand nine hundred ninety nine.'],
    ['058', 'zero five eight.'],
    ['2s, 6s and 20s', 'twos, sixes and twenties.'],
  ],
  ordinals: [
    ['1st, 2nd, 3rd, 4th, 5th', 'first, second, third, fourth, fifth.'],
    ['8th, 9th, 12th', 'eighth, ninth, twelfth.'],
    ['20th', 'twentieth.'],
    ['21st', 'twenty first.'],
    ['300th', 'three hundredth.'],
    ['1002nd', 'one thousand second.'],
  ],
  'clock times': [
    ['3:00', "three o'clock."],
    ['3:05', 'three oh five.'],
    ['12:30', 'twelve thirty.'],
  ],
  fractions: [
    ['1/2', 'one half.'],
    ['2/2', 'two halves.'],
    ['1/3', 'one third.'],
    ['3/4', 'three quarters.'],
    ['5/8', 'five eighths.'],
  ],
  expressions: [
    ['5 + 3 − 2 = 6', 'five plus three minus two equals six.'],
    ['8÷2×3', 'eight divided by two times three.'],
    ['1 < 3 > 2', 'one is less than three is greater than two.'],
    ['(1 + 2) × 3', 'open bracket one plus two close bracket times three.'],
    ['((1 + 2) × 3)', 'open bracket open bracket one plus two close bracket times three close bracket.'],
    ['4 + ? = 7', 'four plus what equals seven.'],
    ['? + 4 = 7', 'what plus four equals seven.'],
    ['4 + 3 = ? Try it.', 'four plus three equals what. try it.'],
    ['What is 4 + 3?', 'what is four plus three.'],
  ],
  units: [
    ['1 m 21 cm', 'one meter twenty one centimeters.'],
    ['1 h 0 min', 'one hour zero minutes.'],
    ['1¢ or 25¢', 'one cent or twenty five cents.'],
    ['12°C', 'twelve degrees celsius.'],
    ['1/2 L', 'one half liter.'],
    ['A 5 kg bag', 'a five kilogram bag.'],
    ['the 5-km road', 'the five kilometer road.'],
    ['in ml', 'in milliliters.'],
    ['How many g?', 'how many grams.'],
    ['point L', 'point L.'],
    ['2 L-shapes', 'two L shapes.'],
  ],
  labels: [
    ['A frog hops. A 2-digit number.', 'a frog hops. a two digit number.'],
    ['Clue: A Monday', 'clue, a monday.'],
    ['Point A moved.', 'point A moved.'],
    ['A to B', 'A to B.'],
    ['A is heavy.', 'A is heavy.'],
    ['A = 3', 'A equals three.'],
    ['A', 'A.'],
    ['AB + B', 'A B plus B.'],
    ['A’s square is B3.', "A's square is B three."],
    ['I know.', 'I know.'],
  ],
  punctuation: [
    ['“It’s Frog’s,” says Leo.', "it's frog's, says leo."],
    ['the ducks’ legs', 'the ducks legs.'],
    ['Ask Mrs. Fox.', 'ask mrs fox.'],
    ['see-through', 'see through.'],
    ['Look: 3 (not 4) fit!', 'look, three, not four, fit.'],
    ['Wait… yes', 'wait, yes.'],
    ['1, 2, …, 9', 'one, two, and so on, nine.'],
    ['{blue:4}th and {pink:2 more}', 'fourth and two more.'],
  ],
};

describe('tokenizeSpeech', () => {
  describe.each(Object.entries(READINGS))('%s', (_, readings) => {
    it.each(readings)('reads "%s" as "%s"', (text, expectedSpeech) => {
      expect(formatSpeech(text)).toBe(expectedSpeech);
    });
  });

  it.each([
    ['Take 50%.', '%'],
    ['Find □.', '□'],
    ['Hello 🐸', '🐸'],
    ['the café', 'é'],
    ['5 - 3', '-'],
    ['5-3', '-'],
    ['It is -3.', '-'],
    ['2.5', '.'],
    ['1,000', ','],
    ['at 9 a.m.', '.'],
    ['10000', '10000'],
    ['0th', '0th'],
    ['3:5', '3:5'],
    ['3:60', '3:60'],
    ['1/0', '1/0'],
  ])('rejects "%s" and names "%s"', (text, lexeme) => {
    expect(() => tokenizeSpeech(text)).toThrow(`Cannot speak "${lexeme}" in text "${text}"`);
  });

  it.each(['', ' ', '.'])('rejects "%s", which has no words', (text) => {
    expect(() => tokenizeSpeech(text)).toThrow('has no words to speak');
  });

  it('gives each token the index of its display word', () => {
    const wordIndexes = tokenizeSpeech(' {blue:Add 120}\n 2-digit').map((token) => token.wordIndex);

    expect(wordIndexes).toEqual([0, 1, 1, 2, 2]);
  });
});
