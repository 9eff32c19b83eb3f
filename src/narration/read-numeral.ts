import {
  MAX_SPOKEN_INTEGER,
  spellClockTime,
  spellDenominator,
  spellInteger,
  spellOrdinal,
  spellPluralInteger,
} from './number-words';
import { createPhrases, type Phrase } from './phrase';

const CLOCK_TIME_PATTERN = /^([01]?\d|2[0-4]):([0-5]\d)$/;
/** A numerator in [0, 99] and a denominator in [2, 99]. */
const FRACTION_PATTERN = /^(\d\d?)\/([2-9]|[1-9]\d)$/;

/** Returns null when the numeral is malformed or out of range. */
export function readNumeral(numeral: string): Phrase[] | null {
  const timeMatch = CLOCK_TIME_PATTERN.exec(numeral);
  if (timeMatch) return createPhrases('shared', spellClockTime(Number(timeMatch[1]), Number(timeMatch[2])));

  const value = Number.parseInt(numeral, 10);
  const fractionMatch = FRACTION_PATTERN.exec(numeral);
  if (fractionMatch) {
    return [
      ...createPhrases('shared', spellInteger(value)),
      ...createPhrases('isolated', spellDenominator(value, Number(fractionMatch[2]))),
    ];
  }

  if (value > MAX_SPOKEN_INTEGER) return null;
  if (/^0\d+$/.test(numeral)) return createPhrases('shared', [...numeral].map(Number).flatMap(spellInteger));
  if (/^\d+$/.test(numeral)) return createPhrases('shared', spellInteger(value));
  if (/^\d+s$/.test(numeral)) return createPhrases('isolated', spellPluralInteger(value));
  if (/^[1-9]\d*(st|nd|rd|th)$/.test(numeral)) return createPhrases('shared', spellOrdinal(value));
  return null;
}
