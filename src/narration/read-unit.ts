import type { Lexeme } from './lexemes';

/** The spelling is American, as in the voice's dictionary. */
const UNIT_NAMES = new Map([
  ['mm', { singular: 'millimeter', plural: 'millimeters' }],
  ['cm', { singular: 'centimeter', plural: 'centimeters' }],
  ['m', { singular: 'meter', plural: 'meters' }],
  ['km', { singular: 'kilometer', plural: 'kilometers' }],
  ['g', { singular: 'gram', plural: 'grams' }],
  ['kg', { singular: 'kilogram', plural: 'kilograms' }],
  ['ml', { singular: 'milliliter', plural: 'milliliters' }],
  ['L', { singular: 'liter', plural: 'liters' }],
  ['min', { singular: 'minute', plural: 'minutes' }],
  ['h', { singular: 'hour', plural: 'hours' }],
  ['¢', { singular: 'cent', plural: 'cents' }],
  ['°C', { singular: 'degree celsius', plural: 'degrees celsius' }],
]);

/** Matches the text before the unit in "1 cm", "1/2 kg", "a 5 cm strip" and "5-cm". */
const SINGULAR_CONTEXT_PATTERN = /(?:\b1(?:\/\d+)? ?|(?:\ban?|(?:^|[.?!] )An?) \d+ ?|\d-)$/;
const QUANTITY_CONTEXT_PATTERN = /(?:\d[ -]?|(?:^| )\? |\bmany )$/;

/** Returns the spoken name of a unit symbol, or null. A single letter is a unit only after a quantity. */
export function readUnit({ text, textBefore, textAfter }: Lexeme): string | null {
  const names = UNIT_NAMES.get(text);
  if (names === undefined) return null;
  const isSingleLetter = /^[A-Za-z]$/.test(text);
  if (isSingleLetter && (!QUANTITY_CONTEXT_PATTERN.test(textBefore) || textAfter.startsWith('-'))) {
    return null;
  }
  return SINGULAR_CONTEXT_PATTERN.test(textBefore) ? names.singular : names.plural;
}
