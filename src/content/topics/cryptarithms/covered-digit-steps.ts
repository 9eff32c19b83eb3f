import { range } from 'es-toolkit';

import { buildColumnSum } from '../../../diagrams/column-sum';
import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import type { Puzzle } from './covers';
import { getDigit, hasCarry, HUNDREDS, ONES, TENS } from './digits';
import { CARRY_TEXT } from './explain-column';
import { mergeCards, type CardPair } from './merge-cards';

interface Model {
  puzzle: Puzzle;
  top: number;
  bottom: number;
  onesTotal: number;
  hundredsTotal: number;
  /** The number of whole hundreds in top + bottom. */
  resultHundreds: number;
  digitTotal: number;
}

/** Deduces from the tens column whether the ones produce a carry. */
export function buildTensStep(model: Model): Step {
  const { puzzle, top, bottom } = model;
  const expression = `${getDigit(top, TENS)} + ${getDigit(bottom, TENS)}`;
  const result = getDigit(top, TENS) + getDigit(bottom, TENS);
  const hasOnesCarry = hasCarry(model, ONES);
  const carries = hasOnesCarry ? [{ columnIndex: ONES, syncWord: 'so' }] : [];
  const conclusion = hasOnesCarry
    ? `The column must make ${result + 1}, so a carry came from the ones.`
    : 'That fits the answer, so no carry came from the ones.';
  return {
    text: `In the tens, ${expression} = ${result}. ${conclusion}`,
    shapes: appendEquation(buildColumnSum({ ...puzzle, carries, highlightedColumnIndexes: [TENS] }), {
      expression,
      result,
      tone: 'grey',
    }),
  };
}

/** Deduces the total of each pair of cards, then adds the two totals. */
export function buildPairSteps(model: Model): Step[] {
  const { puzzle, onesTotal, hundredsTotal, resultHundreds, digitTotal } = model;
  const carries = [ONES, TENS]
    .filter((columnIndex) => hasCarry(model, columnIndex))
    .map((columnIndex) => ({ columnIndex }));
  const onesCarries = carries.filter(({ columnIndex }) => columnIndex === ONES);
  const onesPair: CardPair = { columnIndex: ONES, total: onesTotal, tone: 'blue' };
  const pairs: CardPair[] = [onesPair, { columnIndex: HUNDREDS, total: hundredsTotal, tone: 'pink' }];
  const hundredsColumnIndexes = range(HUNDREDS, HUNDREDS + String(resultHundreds).length);
  const hundredsPuzzle = { ...puzzle, carries, highlightedColumnIndexes: hundredsColumnIndexes };
  const hundredsSource = hasCarry(model, TENS)
    ? `The tens carried ${CARRY_TEXT} of them.`
    : 'The tens carried nothing.';
  const expression = `${markPink(hundredsTotal)} + ${markBlue(onesTotal)}`;
  return [
    {
      text: `The ones end in ${onesTotal % 10} and make ${hasCarry(model, ONES) ? 'a' : 'no'} carry. So those two cards together make ${markBlue(onesTotal)}.`,
      shapes: mergeCards({ ...puzzle, carries: onesCarries, highlightedColumnIndexes: [ONES] }, [onesPair]),
    },
    {
      text: `The answer has ${resultHundreds} hundreds. ${hundredsSource}`,
      shapes: mergeCards(hundredsPuzzle, [onesPair]),
    },
    {
      text: `So the two hundreds cards together make ${hasCarry(model, TENS) ? 'the other' : 'all'} ${markPink(hundredsTotal)}.`,
      shapes: mergeCards(hundredsPuzzle, pairs),
    },
    {
      text: `All four cards make ${expression} = ${markGreen(digitTotal)}.`,
      shapes: appendEquation(mergeCards({ ...puzzle, carries }, pairs), { expression, result: digitTotal }),
    },
  ];
}
