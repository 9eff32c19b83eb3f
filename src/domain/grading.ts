import type { QuestionResult } from './records';

const MAX_ANSWER = 9999;
const COINS_WITHOUT_HINT = 10;
const COINS_WITH_HINT = 5;

/** The givenAnswer of an attempt that was given up. */
export const EMPTY_ANSWER = '';

/** Returns input without whitespace and leading zeros, or null when it is not an integer in [0, MAX_ANSWER]. */
export function parseNumberAnswer(input: string): string | null {
  const digits = input.trim();
  if (!/^\d+$/.test(digits) || Number(digits) > MAX_ANSWER) return null;
  return String(Number(digits));
}

/** The coins that a correct answer earns. */
function getCoinReward(hintUsed: boolean): number {
  return hintUsed ? COINS_WITH_HINT : COINS_WITHOUT_HINT;
}

export function gradeAnswer(givenAnswer: string, expectedAnswer: string, hintUsed: boolean): QuestionResult {
  const correct = givenAnswer === expectedAnswer;
  return { givenAnswer, correct, coins: correct ? getCoinReward(hintUsed) : 0 };
}
