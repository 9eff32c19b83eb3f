/** a, b and c are the digits of the code, in that order. w, x, y and z are not in the code. */
export type Digits = Record<'a' | 'b' | 'c' | 'w' | 'x' | 'y' | 'z', number>;

export type Score = 'none' | 'oneExact' | 'oneMisplaced' | 'twoMisplaced';

/** The guesses of a puzzle have different scores. */
export interface Guess {
  digits: number[];
  score: Score;
}

export interface LockDeduction {
  text: string;
  /** Identifies the guesses that the deduction uses. */
  scores: Score[];
  rejectedDigits?: number[];
  solvedDigit?: number;
}

export interface LockPuzzle {
  guesses: Guess[];
  deductions: LockDeduction[];
}

function rejectDigits(rejectedDigits: number[]): LockDeduction {
  return {
    text: 'No digit of the grey try is in the code. Cross them out everywhere.',
    scores: ['none'],
    rejectedDigits,
  };
}

function keepPosition(digit: number): LockDeduction {
  return {
    text: `Only ${digit} is left in the blue try. It is in the right place, so put it in the lock.`,
    scores: ['oneExact'],
    solvedDigit: digit,
  };
}

function changePosition(digit: number): LockDeduction {
  return {
    text: `Only ${digit} is left in the orange try. Its place is wrong, so it takes the other free place.`,
    scores: ['oneMisplaced'],
    solvedDigit: digit,
  };
}

function fillLastPosition(digit: number): LockDeduction {
  return {
    text: `The purple try shows that ${digit} is in the code too, so it takes the last free place.`,
    scores: ['twoMisplaced'],
    solvedDigit: digit,
  };
}

/** The guess without a correct digit exposes the correct digits of all the others. */
function createDirectPuzzle({ a, b, c, x, y, z }: Digits): LockPuzzle {
  return {
    guesses: [
      { digits: [x, y, z], score: 'none' },
      { digits: [a, x, y], score: 'oneExact' },
      { digits: [z, c, x], score: 'oneMisplaced' },
      { digits: [b, z, a], score: 'twoMisplaced' },
    ],
    deductions: [rejectDigits([x, y, z]), keepPosition(a), changePosition(c), fillLastPosition(b)],
  };
}

/** w has the same position in two guesses whose scores contradict each other for it. */
function createConflictPuzzle({ a, b, c, w, x, y, z }: Digits): LockPuzzle {
  const conflict: LockDeduction = {
    text: `The ${w} has the same place in the blue and orange tries. It cannot be both right and wrong. Cross it out.`,
    scores: ['oneExact', 'oneMisplaced'],
    rejectedDigits: [w],
  };
  return {
    guesses: [
      { digits: [x, y, z], score: 'none' },
      { digits: [w, x, c], score: 'oneExact' },
      { digits: [w, a, y], score: 'oneMisplaced' },
      { digits: [c, z, b], score: 'twoMisplaced' },
    ],
    deductions: [rejectDigits([x, y, z]), conflict, keepPosition(c), changePosition(a), fillLastPosition(b)],
  };
}

/** w shares a guess that has one correct digit with a, which another guess proves correct. */
function createKnownDigitPuzzle({ a, b, c, w, x, y, z }: Digits): LockPuzzle {
  const pair: LockDeduction = {
    text: 'Two digits are left in the purple try. Both are in the code.',
    scores: ['twoMisplaced'],
  };
  const exclusion: LockDeduction = {
    text: `The blue try has just one code digit, and you know it is ${a}. Cross out the ${w}.`,
    scores: ['oneExact'],
    rejectedDigits: [w],
  };
  return {
    guesses: [
      { digits: [x, y, z], score: 'none' },
      { digits: [a, w, y], score: 'oneExact' },
      { digits: [z, c, w], score: 'oneMisplaced' },
      { digits: [b, a, x], score: 'twoMisplaced' },
    ],
    deductions: [
      rejectDigits([x, y, z]),
      pair,
      exclusion,
      keepPosition(a),
      changePosition(c),
      fillLastPosition(b),
    ],
  };
}

export const LOCK_PUZZLE_FACTORIES = [createDirectPuzzle, createConflictPuzzle, createKnownDigitPuzzle];
