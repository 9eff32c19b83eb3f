import { countGlyphSticks } from '../../../diagrams/matchstick-text';
import { getItem } from '../../../domain/lists';
import { DIGITS } from './digit-chart';

/** Some digit has each stick count in this range, so any total within the limits can be used exactly. */
export const STICKS_PER_DIGIT = { min: 2, max: 7 };

export interface DigitChoice {
  digit: number;
  /** The best digit for this position without the constraint on the stick count. */
  idealDigit: number;
  /** Sticks for this digit and the later ones. */
  availableCount: number;
  laterDigitCount: number;
}

/** Chooses, from left to right, the best digit that leaves a usable number of sticks for the later digits. */
export function listDigitChoices(puzzle: {
  digitCount: number;
  stickCount: number;
  isSmallest: number;
}): DigitChoice[] {
  const rankedDigits = puzzle.isSmallest ? DIGITS : [...DIGITS].reverse();
  const choices: DigitChoice[] = [];
  let availableCount = puzzle.stickCount;
  for (let laterDigitCount = puzzle.digitCount - 1; laterDigitCount >= 0; laterDigitCount -= 1) {
    const minCount = availableCount - laterDigitCount * STICKS_PER_DIGIT.max;
    const maxCount = availableCount - laterDigitCount * STICKS_PER_DIGIT.min;
    const allowedDigits = rankedDigits.filter((digit) => digit > 0 || choices.length > 0);
    const fittingDigits = allowedDigits.filter(
      (digit) => countGlyphSticks(digit) >= minCount && countGlyphSticks(digit) <= maxCount,
    );
    const digit = getItem(fittingDigits, 0);
    choices.push({ digit, idealDigit: getItem(allowedDigits, 0), availableCount, laterDigitCount });
    availableCount -= countGlyphSticks(digit);
  }
  return choices;
}

export function formatDigitChoices(choices: readonly DigitChoice[]): string {
  return choices.map(({ digit }) => digit).join('');
}
