import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildStrike } from '../../../diagrams/marks';
import { createLabel, markBlue, markPink, type Shape } from '../../../scene';

const CARD_SIZE = { width: 26, height: 38, fontSize: 22 };

export const TENS_DIGITS = range(1, 10);

export interface DigitPair {
  tensDigit: number;
  onesDigit: number;
}

export function buildUnknownNumber(): Shape[] {
  return [
    buildCard({ id: 'tens-slot', text: '?', tone: 'blue', height: 76, x: -36, isSlot: true }),
    buildCard({ id: 'ones-slot', text: '?', tone: 'pink', height: 76, x: 36, isSlot: true }),
    createLabel({ id: 'tens', text: markBlue('tens'), x: -36, y: 56 }),
    createLabel({ id: 'ones', text: markPink('ones'), x: 36, y: 56 }),
  ];
}

/** Every tens digit, above its ones digit if `pairs` has one. isComplete crosses out the other columns. */
export function buildDigitTable(pairs: readonly DigitPair[], isComplete = false): Shape[] {
  const columns = TENS_DIGITS.flatMap((tensDigit, sequenceIndex) => {
    const card = { ...CARD_SIZE, x: -103 + sequenceIndex * 31, sequenceIndex };
    const onesDigit = pairs.find((pair) => pair.tensDigit === tensDigit)?.onesDigit;
    const isSlot = onesDigit === undefined;
    const column = [
      buildCard({ id: `tens-${tensDigit}`, text: tensDigit, tone: 'blue', ...card, y: 0 }),
      buildCard({ id: `ones-${tensDigit}`, text: onesDigit ?? '', tone: 'pink', ...card, y: 48, isSlot }),
    ];
    return isComplete && isSlot
      ? [...column, buildStrike({ id: `strike-${tensDigit}`, over: column })]
      : column;
  });
  return [
    createLabel({ id: 'tens', text: markBlue('tens'), fontSize: 16, x: -140, y: 0 }),
    createLabel({ id: 'ones', text: markPink('ones'), fontSize: 16, x: -140, y: 48 }),
    ...columns,
  ];
}
