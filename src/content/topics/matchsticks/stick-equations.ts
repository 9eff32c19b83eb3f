import { uniq } from 'es-toolkit';

import { countChanges, type TextChange } from './glyph-changes';

/** An equation's text has five glyphs, such as "3+4=7". */
const EQUATION_PATTERN = /^\d[+−]\d=\d$/;

interface Equation {
  first: number;
  sign: string;
  second: number;
  result: number;
}

function parseEquation(text: string): Equation {
  return { first: Number(text[0]), sign: text.charAt(1), second: Number(text[2]), result: Number(text[4]) };
}

export function formatTrueEquation(first: number, sign: string, second: number): string {
  return `${first}${sign}${second}=${sign === '+' ? first + second : first - second}`;
}

export function isTrueEquation(text: string): boolean {
  const { first, sign, second } = parseEquation(text);
  return text === formatTrueEquation(first, sign, second);
}

/** Returns "3 + 4 = 7" for "3+4=7". */
export function formatSpacedEquation(text: string): string {
  return [...text].join(' ');
}

/** True equations, with either sign, that keep two of the three numbers of text. */
function listCorrections(text: string): string[] {
  const { first, second, result } = parseEquation(text);
  return [
    formatTrueEquation(first, '+', second),
    formatTrueEquation(first, '−', second),
    formatTrueEquation(first, '+', result - first),
    formatTrueEquation(first, '−', first - result),
    formatTrueEquation(result - second, '+', second),
    formatTrueEquation(result + second, '−', second),
  ];
}

/** True equations in which one operand of text is 1 more or 1 less. */
function listNeighbors(text: string): string[] {
  const { first, sign, second } = parseEquation(text);
  return [-1, 1].flatMap((offset) => [
    formatTrueEquation(first + offset, sign, second),
    formatTrueEquation(first, sign, second + offset),
  ]);
}

/** True equations that resemble startText or endText, and that no single move makes from startText. */
export function listUnreachableEquations({ startText, endText }: TextChange): string[] {
  return uniq([...listCorrections(startText), ...listNeighbors(endText)]).filter((text) => {
    if (!EQUATION_PATTERN.test(text)) return false;
    const { addedCount, removedCount } = countChanges({ startText, endText: text });
    return addedCount !== 1 || removedCount !== 1;
  });
}
