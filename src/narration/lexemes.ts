import { splitWords } from '../scene/rich-text';

/** A numeral, a run of letters or a single other character. */
export interface Lexeme {
  text: string;
  /** Index into splitWords(richText). */
  wordIndex: number;
  /** The text before and after the lexeme, without colour marks and with single spaces. */
  textBefore: string;
  textAfter: string;
}

const LEXEME_PATTERN = /\d+(?:[:/]\d+|(?:st|nd|rd|th|s)\b)?|[A-Za-z]+(?:['’][a-z]+)*|°C|\S/gu;

export function splitLexemes(richText: string): Lexeme[] {
  const plainText = splitWords(richText).join(' ');
  let wordIndex = 0;
  return Array.from(plainText.matchAll(LEXEME_PATTERN), ({ 0: text, index }) => {
    if (plainText[index - 1] === ' ') wordIndex += 1;
    return {
      text,
      wordIndex,
      textBefore: plainText.slice(0, index),
      textAfter: plainText.slice(index + text.length),
    };
  });
}
