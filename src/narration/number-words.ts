export const MAX_SPOKEN_INTEGER = 9999;

const WORDS_BELOW_TWENTY = [
  ...['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven'],
  ...['twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen'],
];
const TENS_WORDS = ['', 'ten', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

function spellBelowHundred(value: number): string {
  const word = WORDS_BELOW_TWENTY[value];
  if (word !== undefined) return word;
  const onesSuffix = value % 10 === 0 ? '' : ` ${WORDS_BELOW_TWENTY[value % 10]}`;
  return `${TENS_WORDS[Math.floor(value / 10)]}${onesSuffix}`;
}

function inflectLastWord(phrases: readonly string[], inflectWord: (word: string) => string): string[] {
  return phrases.map((phrase, index) =>
    index === phrases.length - 1 ? phrase.replace(/\w+$/, inflectWord) : phrase,
  );
}

function pluralizeNumberWord(word: string): string {
  return `${word.replace(/y$/, 'ie').replace(/x$/, 'xe')}s`;
}

/** Returns one phrase per fragment: 2345 gives ["two thousand", "three hundred", "forty five"]. */
export function spellInteger(value: number): string[] {
  if (value < 100) return [spellBelowHundred(value)];
  const magnitude = value < 1000 ? { value: 100, word: 'hundred' } : { value: 1000, word: 'thousand' };
  const leadingPhrase = `${spellBelowHundred(Math.floor(value / magnitude.value))} ${magnitude.word}`;
  const remainder = value % magnitude.value;
  return remainder === 0 ? [leadingPhrase] : [leadingPhrase, ...spellInteger(remainder)];
}

export function spellOrdinal(value: number): string[] {
  return inflectLastWord(
    spellInteger(value),
    (word) => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`,
  );
}

export function spellPluralInteger(value: number): string[] {
  return inflectLastWord(spellInteger(value), pluralizeNumberWord);
}

export function spellClockTime(hour: number, minute: number): string[] {
  const hourPhrase = spellBelowHundred(hour);
  if (minute === 0) return [hourPhrase, "o'clock"];
  return [hourPhrase, `${minute < 10 ? 'oh ' : ''}${spellBelowHundred(minute)}`];
}

export function spellDenominator(numerator: number, denominator: number): string[] {
  if (denominator === 2) return [numerator === 1 ? 'half' : 'halves'];
  const singularPhrases = denominator === 4 ? ['quarter'] : spellOrdinal(denominator);
  return numerator === 1 ? singularPhrases : inflectLastWord(singularPhrases, pluralizeNumberWord);
}
