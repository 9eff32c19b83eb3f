import { stripMarks } from '../scene/rich-text';
import { type Lexeme, splitLexemes } from './lexemes';
import { createPhrases, type Phrase } from './phrase';
import { readLetters } from './read-letters';
import { readNumeral } from './read-numeral';
import { readUnit } from './read-unit';

export type Pause = 'none' | 'comma' | 'sentence';

export interface SpeechToken extends Phrase {
  /** Index into splitWords(richText). */
  wordIndex: number;
  pauseAfter: Pause;
}

/** What one lexeme contributes: phrases, then a pause. */
interface Reading {
  phrases: Phrase[];
  pause: Pause;
}

export const SYMBOL_NAMES = new Map([
  ['+', 'plus'],
  ['−', 'minus'],
  ['×', 'times'],
  ['÷', 'divided by'],
  ['=', 'equals'],
  ['<', 'is less than'],
  ['>', 'is greater than'],
  ['(', 'open bracket'],
  [')', 'close bracket'],
]);

export const PAUSE_PUNCTUATION: Record<Pause, string> = { none: '', comma: ',', sentence: '.' };

/** Returns true for a bracket whose pair encloses no arithmetic operator. */
function isProseBracket({ text, textBefore, textAfter }: Lexeme): boolean {
  if (text === '(') return !/^[^)]*[+−×÷]/.test(textAfter);
  return text === ')' && !/[+−×÷][^(]*$/.test(textBefore);
}

function readPunctuation({ text, textBefore, textAfter }: Lexeme): Reading | null {
  const isDetached = /^[ (+−×÷=]?$/.test(textBefore.slice(-1));
  if (text === '?' && isDetached) {
    const endsSentence = /^ (?:[A-Z][a-z]|[AI] )/.test(textAfter);
    return { phrases: createPhrases('prose', ['what']), pause: endsSentence ? 'sentence' : 'none' };
  }
  if (text === '…') {
    return { phrases: createPhrases('prose', isDetached ? ['and so on'] : []), pause: 'comma' };
  }
  const endsHonorific = text === '.' && /\b(?:Mrs?|Ms|Dr)$/.test(textBefore);
  if (endsHonorific || `"“”'‘’`.includes(text)) return { phrases: [], pause: 'none' };

  // Rejects a hyphen used as a minus sign or a range, and the punctuation in "2.5", "1,000" and "a.m.".
  const neighbours = textBefore.slice(-1) + textAfter.slice(0, 1);
  if (text === '-') return /^(?:\w[a-z]|[a-z]\w)$/i.test(neighbours) ? { phrases: [], pause: 'none' } : null;
  if (/^\w/.test(textAfter)) return null;
  if (',:;'.includes(text)) return { phrases: [], pause: 'comma' };
  return '.?!'.includes(text) ? { phrases: [], pause: 'sentence' } : null;
}

function readPhrases(lexeme: Lexeme): Phrase[] | null {
  const unitName = readUnit(lexeme);
  if (unitName !== null) return createPhrases('prose', [unitName]);
  if (/^[A-Za-z]/.test(lexeme.text)) return createPhrases('prose', readLetters(lexeme));
  if (/^\d/.test(lexeme.text)) return readNumeral(lexeme.text);
  const symbolName = SYMBOL_NAMES.get(lexeme.text);
  return symbolName === undefined ? null : createPhrases('shared', [symbolName]);
}

function readLexeme(lexeme: Lexeme): Reading | null {
  if (isProseBracket(lexeme)) return { phrases: [], pause: 'comma' };
  const phrases = readPhrases(lexeme);
  return phrases === null ? readPunctuation(lexeme) : { phrases, pause: 'none' };
}

/** Converts display text to speech. The last token ends a sentence. Throws when a lexeme has no reading. */
export function tokenizeSpeech(richText: string): SpeechToken[] {
  const tokens: SpeechToken[] = [];
  for (const lexeme of splitLexemes(richText)) {
    const reading = readLexeme(lexeme);
    if (reading === null) throw new Error(`Cannot speak "${lexeme.text}" in text "${stripMarks(richText)}"`);
    for (const { text, kind } of reading.phrases) {
      tokens.push({ text, kind, wordIndex: lexeme.wordIndex, pauseAfter: 'none' });
    }
    const previousToken = tokens.at(-1);
    if (previousToken && previousToken.pauseAfter !== 'sentence' && reading.pause !== 'none') {
      previousToken.pauseAfter = reading.pause;
    }
  }
  const lastToken = tokens.at(-1);
  if (lastToken === undefined) throw new Error(`Text "${richText}" has no words to speak`);
  lastToken.pauseAfter = 'sentence';
  return tokens;
}
