import { sortBy } from 'es-toolkit';

import { getCyclicItem } from '../../../domain/lists';
import { DIGITS } from './digit-chart';
import { countChanges, replaceGlyph, type TextChange } from './glyph-changes';

export const SIMILAR_DIGIT_COUNT = 4;

/** Counts the changed sticks in the direction that the question asks for, and in the opposite direction. */
export function countDirectedChanges(
  change: TextChange,
  isRemoval: number,
): { forwardCount: number; oppositeCount: number } {
  const { addedCount, removedCount } = countChanges(change);
  return isRemoval
    ? { forwardCount: removedCount, oppositeCount: addedCount }
    : { forwardCount: addedCount, oppositeCount: removedCount };
}

/** The most similar numbers that differ at glyphIndex and that the action cannot make. */
function listSimilarTexts(startText: string, glyphIndex: number, isRemoval: number): string[] {
  const candidates = DIGITS.flatMap((digit) => {
    const digitChange = { startText: startText.charAt(glyphIndex), endText: String(digit) };
    const { forwardCount, oppositeCount } = countDirectedChanges(digitChange, isRemoval);
    const text = replaceGlyph(startText, glyphIndex, digit);
    const isDistractor = (oppositeCount > 0 || forwardCount > 1) && (digit > 0 || glyphIndex > 0);
    return isDistractor ? [{ text, distance: forwardCount + 2 * oppositeCount }] : [];
  });
  return sortBy(candidates, ['distance'])
    .slice(0, SIMILAR_DIGIT_COUNT)
    .map(({ text }) => text);
}

/** With the answer, two options change each digit, so the changed digit does not reveal the answer. */
export function selectDistractors(
  startText: string,
  {
    changedIndex,
    isRemoval,
    distractorIndex,
  }: Record<'changedIndex' | 'isRemoval' | 'distractorIndex', number>,
): string[] {
  const fixedDigitTexts = listSimilarTexts(startText, 1 - changedIndex, isRemoval);
  return [
    getCyclicItem(listSimilarTexts(startText, changedIndex, isRemoval), distractorIndex),
    getCyclicItem(fixedDigitTexts, distractorIndex),
    getCyclicItem(fixedDigitTexts, distractorIndex + 1),
  ];
}
