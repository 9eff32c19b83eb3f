import { sum } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { getItem } from '../../../domain/lists';
import { markOrange, markTone, type Step } from '../../../scene';
import { revealDigits, type Puzzle } from './covers';
import { COLUMN_NAMES } from './digits';
import { buildColumnScene } from './sum-pictures';
import type { DotGroup } from './ten-frames';

export const CARRY_TEXT = markOrange(1);

interface Column {
  hiddenCharacter: string;
  isResultHidden: boolean;
  visibleAddends: number[];
  carryIn: number;
  /** visibleAddends plus carryIn. */
  visibleTotal: number;
  total: number;
}

function readColumn({ rows, symbols, carries = [] }: Puzzle, columnIndex: number): Column {
  const cells = rows.map((row) => getItem([...row], -1 - columnIndex));
  const hiddenCharacter = cells.filter((cell) => cell in symbols).join('');
  const resultCell = getItem(cells, -1);
  const isResultHidden = resultCell === hiddenCharacter;
  const visibleAddends = cells
    .slice(0, -1)
    .filter((cell) => cell !== hiddenCharacter)
    .map(Number);
  const carryIn = carries.some((carry) => carry.columnIndex === columnIndex - 1) ? 1 : 0;
  const visibleTotal = sum(visibleAddends) + carryIn;
  const hiddenAddend = isResultHidden ? 0 : (10 + Number(resultCell) - visibleTotal) % 10;
  return {
    hiddenCharacter,
    isResultHidden,
    visibleAddends,
    carryIn,
    visibleTotal,
    total: visibleTotal + hiddenAddend,
  };
}

function formatVisibleSum({ carryIn, visibleAddends }: Column): string {
  return (carryIn > 0 ? [CARRY_TEXT, ...visibleAddends] : visibleAddends).join(' + ');
}

function describeTotal(column: Column, columnName: string): string {
  const { isResultHidden, carryIn, visibleTotal, total } = column;
  const addition = `In the ${columnName}, ${formatVisibleSum(column)} = ${visibleTotal}.`;
  if (isResultHidden) return addition;
  const start = carryIn > 0 ? addition : `In the ${columnName}, we have ${visibleTotal}.`;
  return total < 10
    ? `${start} The column must make ${total}.`
    : `${start} That is already past ${total % 10}, so the column must make ${total}.`;
}

/** Two steps that deduce the only hidden digit in one column of an addition, and the puzzle after them. */
export function explainColumn(puzzle: Puzzle, columnIndex: number): { steps: Step[]; nextPuzzle: Puzzle } {
  const column = readColumn(puzzle, columnIndex);
  const { hiddenCharacter, isResultHidden, carryIn, visibleTotal, total } = column;
  const symbol = puzzle.symbols[hiddenCharacter];
  if (!symbol)
    throw new Error(`Column ${columnIndex} of rows ${puzzle.rows.join()} must have exactly one symbol`);
  const { name, tone } = symbol;
  const digit = isResultHidden ? total % 10 : total - visibleTotal;
  const hasCarryOut = total >= 10;

  function addCarry(isPending: boolean): Puzzle {
    if (!hasCarryOut) return puzzle;
    const carry = { columnIndex, isPending, syncWord: isPending ? total : 'Carry' };
    return { ...puzzle, carries: [...(puzzle.carries ?? []), carry] };
  }
  function listDotGroups(isHollow: boolean): DotGroup[] {
    return [
      { count: carryIn, tone: 'orange' },
      { count: visibleTotal - carryIn, tone: 'grey' },
      { count: total - visibleTotal, tone, isHollow, syncWord: 'column' },
    ];
  }

  const nextPuzzle = revealDigits(addCarry(false), { [hiddenCharacter]: digit }, 'hides');
  const equation = isResultHidden
    ? { expression: formatVisibleSum(column), result: total, tone }
    : { expression: `${total} − ${visibleTotal}`, result: digit, tone };
  const resultReason = hasCarryOut ? `${total} ends in ${digit}, so` : 'So';
  const reason = isResultHidden ? resultReason : `${equation.expression} = ${markTone(tone, digit)}, so`;
  const carryInstruction = hasCarryOut ? ` Carry the ${CARRY_TEXT}.` : '';
  const steps = [
    {
      text: describeTotal(column, getItem(COLUMN_NAMES, columnIndex)),
      shapes: buildColumnScene(isResultHidden ? puzzle : addCarry(true), columnIndex, listDotGroups(true)),
    },
    {
      text: `${reason} the ${name} hides ${markTone(tone, digit)}.${carryInstruction}`,
      shapes: appendEquation(buildColumnScene(nextPuzzle, columnIndex, listDotGroups(false)), equation),
    },
  ];
  return { steps, nextPuzzle };
}
