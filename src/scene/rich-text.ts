import type { Tone } from './palette';

export interface TextSpan {
  text: string;
  tone: Tone | null;
}

const SPAN_PATTERN = /\{(\w+):([^{}]*)\}|[^{}]+/g;

/** Colours part of a sentence or label, so that a quantity has the same colour in text and picture. */
export function markTone(tone: Tone, value: string | number): string {
  return `{${tone}:${value}}`;
}

export function markBlue(value: string | number): string {
  return markTone('blue', value);
}

export function markPink(value: string | number): string {
  return markTone('pink', value);
}

export function markGreen(value: string | number): string {
  return markTone('green', value);
}

export function markOrange(value: string | number): string {
  return markTone('orange', value);
}

export function markPurple(value: string | number): string {
  return markTone('purple', value);
}

export function markRed(value: string | number): string {
  return markTone('red', value);
}

export function parseRichText(richText: string): TextSpan[] {
  return Array.from(richText.matchAll(SPAN_PATTERN), ([match, tone, text]) =>
    text === undefined ? { text: match, tone: null } : { text, tone: tone as Tone },
  );
}

export function stripMarks(richText: string): string {
  return parseRichText(richText)
    .map((span) => span.text)
    .join('');
}

/** Splits at whitespace. StepTiming.wordStartsSec has one entry for each element of the result. */
export function splitWords(richText: string): string[] {
  return stripMarks(richText).trim().split(/\s+/);
}

/** Returns the index of the first word equal to `word`, ignoring case and trailing punctuation, or -1. */
export function findWordIndex(richText: string, word: string | number): number {
  const expectedWord = String(word).toLowerCase();
  return splitWords(richText.toLowerCase()).findIndex(
    (candidate) => candidate.replace(/[.,:?!]+$/, '') === expectedWord,
  );
}
