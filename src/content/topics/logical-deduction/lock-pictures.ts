import { weakMapMemoize } from 'reselect';

import { buildCard } from '../../../diagrams/card';
import { buildStrike } from '../../../diagrams/marks';
import { createLabel, createRect, createSprite, TONES, type Shape, type Tone } from '../../../scene';
import type { Guess, LockDeduction, Score } from './lock-puzzles';

const ROW_PITCH = 41;
const DIGIT_PITCH = 35;
const FIRST_DIGIT_X = -134;
const CARD_SIZE = { width: 30, height: 31, fontSize: 21 };
const LOCK_Y = 4 * ROW_PITCH + 14;

export const SCORE_TEXTS: Record<Score, string> = {
  none: 'None of these three\nis in the code.',
  oneExact: 'Just one is in the code,\nin the right place.',
  oneMisplaced: 'Just one is in the code,\nbut in the wrong place.',
  twoMisplaced: 'Just two are in the code,\nboth in wrong places.',
};
const SCORE_TONES: Record<Score, Tone> = {
  none: 'grey',
  oneExact: 'blue',
  oneMisplaced: 'orange',
  twoMisplaced: 'purple',
};

const getDigitCard = weakMapMemoize((digit: number, tone: Tone): Shape =>
  buildCard({ id: 'digit', text: digit, tone, ...CARD_SIZE }),
);

function getDigitX(digitIndex: number): number {
  return FIRST_DIGIT_X + digitIndex * DIGIT_PITCH;
}

/** The guesses and their scores after some deductions. The guesses with activeScores are outlined. */
export function buildGuesses(
  guesses: readonly Guess[],
  deductions: readonly LockDeduction[] = [],
  activeScores: readonly Score[] = [],
): Shape[] {
  const rejectedDigits = deductions.flatMap((deduction) => deduction.rejectedDigits ?? []);
  return guesses.flatMap(({ digits, score }, rowIndex) => {
    const y = rowIndex * ROW_PITCH;
    const tone = SCORE_TONES[score];
    const cards = digits.flatMap((digit, index) => {
      const card = {
        ...getDigitCard(digit, tone),
        id: `guess-${rowIndex}-${index}`,
        x: getDigitX(index),
        y: y - 1,
      };
      if (!rejectedDigits.includes(digit)) return [card];
      const motion = { syncWord: 'Cross', sequenceIndex: rejectedDigits.indexOf(digit) };
      return [
        { ...card, opacity: 0.7, ...motion },
        buildStrike({ id: `${card.id}-strike`, over: [card], ...motion }),
      ];
    });
    const label = createLabel({
      id: `score-${rowIndex}`,
      text: SCORE_TEXTS[score],
      fontSize: 15,
      color: TONES[tone].main,
      align: 'left',
      x: -38,
      y,
    });
    if (!activeScores.includes(score)) return [...cards, label];
    const outline = createRect({
      id: `outline-${rowIndex}`,
      y,
      width: 314,
      height: ROW_PITCH,
      radius: 10,
      stroke: TONES.yellow.bright,
      entrance: 'draw',
    });
    return [outline, ...cards, label];
  });
}

/** The lock below the guesses. Its slots are in line with their digits, and show the digits in solvedDigits. */
export function buildLock(code: readonly number[], solvedDigits: readonly number[], isOpen = false): Shape[] {
  const slots = code.map((digit, index) => {
    const props = { id: `slot-${index}`, ...CARD_SIZE, height: 40, x: getDigitX(index), y: LOCK_Y };
    return solvedDigits.includes(digit)
      ? buildCard({ ...props, text: digit, tone: 'green', syncWord: 'so' })
      : buildCard({ ...props, text: '?', tone: 'grey', isSlot: true });
  });
  return [
    ...slots,
    createSprite({ id: 'lock', name: isOpen ? 'unlocked' : 'locked', size: 54, x: -14, y: LOCK_Y }),
  ];
}
