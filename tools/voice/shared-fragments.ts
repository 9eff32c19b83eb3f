import { range, uniq } from 'es-toolkit';

import {
  MAX_SPOKEN_INTEGER,
  spellClockTime,
  spellInteger,
  spellOrdinal,
} from '../../src/narration/number-words';
import { SYMBOL_NAMES } from '../../src/narration/speech-tokens';
import type { FragmentSource } from './collect-fragments';

/** The words around a phrase in the sentence that it is cut from. */
interface Carrier {
  prefix: string;
  suffix: string;
}

// A prefix must not end in a stop consonant: its release leaks into the phrase, and "eight" becomes "hate".
const NUMBER_CARRIER: Carrier = { prefix: 'so there is', suffix: 'cards in the box' };
const SYMBOL_CARRIER: Carrier = { prefix: 'so ten', suffix: 'ten is the answer' };

/** Returns the form for the middle of a sentence and the form for before a pause. */
function listForms(phrase: string, { prefix, suffix }: Carrier): FragmentSource[] {
  const startWordIndex = prefix.split(' ').length;
  const wordRange = { startWordIndex, endWordIndex: startWordIndex + phrase.split(' ').length };
  return [
    { key: phrase, sentence: `${prefix} ${phrase} ${suffix}.`, ...wordRange },
    { key: `${phrase}.`, sentence: `${prefix} ${phrase}.`, ...wordRange },
  ];
}

/** Returns the fragments that compose every integer, ordinal, clock time and operator. */
export function collectSharedFragments(): FragmentSource[] {
  const numberPhrases = uniq([
    ...range(0, MAX_SPOKEN_INTEGER + 1).flatMap(spellInteger),
    ...range(1, MAX_SPOKEN_INTEGER + 1).flatMap(spellOrdinal),
    ...range(60).flatMap((minute) => spellClockTime(1, minute)),
  ]);
  return [
    ...numberPhrases.flatMap((phrase) => listForms(phrase, NUMBER_CARRIER)),
    ...[...SYMBOL_NAMES.values()].flatMap((phrase) => listForms(phrase, SYMBOL_CARRIER)),
  ];
}
