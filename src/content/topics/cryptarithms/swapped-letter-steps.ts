import { range } from 'es-toolkit';

import { buildColumnSum } from '../../../diagrams/column-sum';
import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markGreen, markPink, type Shape, type Step } from '../../../scene';
import { revealDigits, type Puzzle } from './covers';
import { ONES } from './digits';
import { buildColumnScene } from './sum-pictures';

export const LETTER_A = markBlue('A');
export const LETTER_B = markPink('B');
export const LETTER_SUM = `${LETTER_A} + ${LETTER_B}`;

interface Model {
  puzzle: Puzzle;
  letterTotal: number;
  digitCount: number;
  goal: 'biggest' | 'smallest';
  /** The letters of the top row. */
  word: string;
  digitA: number;
  digitB: number;
  answer: number;
}

function appendLetterSum(shapes: readonly Shape[], result: string | number): Shape[] {
  return appendEquation(shapes, { expression: LETTER_SUM, result, tone: 'purple' });
}

function addCarries({ puzzle, letterTotal, digitCount }: Model): Puzzle {
  if (letterTotal < 10) return puzzle;
  const carries = range(digitCount).map((columnIndex) => ({ columnIndex, sequenceIndex: columnIndex }));
  return { ...puzzle, carries };
}

/** Names the bound that stops A from being larger (or smaller), and the digits that follow from it. */
function describeBound({ goal, digitA, digitB }: Model): string {
  const valueOfA = `${LETTER_A} is ${markBlue(digitA)}`;
  const valueOfB = `${LETTER_B} is ${markPink(digitB)}`;
  const [largerValue, smallerValue] = goal === 'biggest' ? [valueOfA, valueOfB] : [valueOfB, valueOfA];
  return Math.max(digitA, digitB) === 9
    ? `No digit is more than 9. So ${largerValue}, and ${smallerValue}.`
    : `No number starts with 0. So ${smallerValue}, and ${largerValue}.`;
}

export function buildColumnsStep({ puzzle, digitCount }: Model): Step {
  return {
    text: `Each column adds the same two digits, ${LETTER_A} and ${LETTER_B}.`,
    shapes: appendLetterSum(buildColumnSum({ ...puzzle, highlightedColumnIndexes: range(digitCount) }), '?'),
  };
}

/** Deduces A + B from the length and the ones digit of the result. */
export function buildLetterTotalSteps(model: Model): Step[] {
  const { letterTotal, digitCount } = model;
  const puzzle = addCarries(model);
  return [
    {
      text:
        letterTotal < 10
          ? 'The answer has no extra digit, so they make no carry.'
          : 'The answer has an extra digit, so they make a carry.',
      shapes: appendLetterSum(buildColumnScene(puzzle, letterTotal < 10 ? digitCount - 1 : digitCount), '?'),
    },
    {
      text: `The ones end in ${letterTotal % 10}, so ${LETTER_SUM} = ${letterTotal}.`,
      shapes: appendLetterSum(buildColumnScene(puzzle, ONES), letterTotal),
    },
  ];
}

/** Splits letterTotal between A and B so that the top row meets the goal. */
export function buildSplitSteps(model: Model): Step[] {
  const { letterTotal, goal, word, digitA, digitB, answer } = model;
  const puzzle = addCarries(model);
  const symbols: Puzzle['symbols'] = { ...puzzle.symbols, A: { tone: 'blue', emphasis: 'hop' } };
  const solvedShapes = buildColumnSum(revealDigits(puzzle, { A: digitA, B: digitB }, 'So'));
  return [
    {
      text: `The ${goal} number needs the ${goal} first digit. So give as much as you can to ${goal === 'biggest' ? LETTER_A : LETTER_B}.`,
      shapes: appendLetterSum(buildColumnSum({ ...puzzle, symbols }), letterTotal),
    },
    { text: describeBound(model), shapes: appendLetterSum(solvedShapes, letterTotal) },
    {
      text: `So the ${goal} top number, ${word}, is ${markGreen(answer)}.`,
      shapes: appendEquation(solvedShapes, { id: 'answer', expression: word, result: answer }),
    },
  ];
}
