import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildOutline } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { getPermutation } from '../../../domain/lists';
import type { Picture } from '../../../domain/template';
import { translateShapes, type Shape } from '../../../scene';
import { formatList } from '../../text';
import { buildListRows, getRowTone } from './ordered-list';

const LIST_HEIGHT = 136;

/** One value for each ordered selection of 5 of the digits 1 to 9. */
export const DIGITS_INDEX_RANGE = { min: 0, max: 9 * 8 * 7 * 6 * 5 - 1 };

export interface CardNumbers {
  digits: number[];
  /** The digit that all the numbers in each row share. */
  rowDigits: number[];
  rows: string[][];
}

/** Returns `count` different digits from 1 to 9, in ascending order. */
export function selectDigits(digitsIndex: number, count: number): number[] {
  return getPermutation(range(1, 10), digitsIndex)
    .slice(0, count)
    .sort((first, second) => first - second);
}

/** Returns a clue that forbids rotating cards when `digits` includes 6 or 9. */
export function listCardClues(digits: readonly number[]): string[] {
  return digits.includes(6) || digits.includes(9) ? ['No card may be turned upside down.'] : [];
}

export function buildCardsPicture(digits: readonly number[], slotCount: number): Picture {
  const cards = digits.map((digit) => buildCard({ id: `digit-${digit}`, text: digit }));
  const slots = range(slotCount).map((index) =>
    buildCard({ id: `slot-${index}`, text: '?', tone: 'purple', isSlot: true }),
  );
  return {
    shapes: [...arrangeRow(cards), ...translateShapes(arrangeRow(slots, 4), { y: 72 })],
    description: `Cards with the digits ${formatList(digits)}.`,
  };
}

function buildEmptyRow(row: readonly Shape[], rowIndex: number): Shape {
  return buildOutline({
    id: `empty-row-${rowIndex}`,
    around: row,
    tone: getRowTone(rowIndex),
    padding: -3,
    isDashed: true,
  });
}

/** One frame for each number of filled rows, from 0 to all. A card has the tone of its row. */
export function listCardFrames({ digits, rowDigits, rows }: CardNumbers): Shape[][] {
  const cards = digits.map((digit) => {
    const tone = rowDigits.includes(digit) ? getRowTone(rowDigits.indexOf(digit)) : undefined;
    return buildCard({ id: `digit-${digit}`, text: digit, tone, height: 42, fontSize: 26 });
  });
  const cardRow = translateShapes(arrangeRow(cards), { y: -34 });
  const listRows = buildListRows(rows, LIST_HEIGHT);
  return range(rows.length + 1).map((rowCount) => [
    ...cardRow,
    ...listRows.flatMap((row, index) => (index < rowCount ? row : [buildEmptyRow(row, index)])),
  ]);
}
