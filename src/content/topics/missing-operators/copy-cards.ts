import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { getItem } from '../../../domain/lists';
import { getShape, type Shape } from '../../../scene';
import type { Expression } from './expression';
import { buildTargetRow } from './target-pictures';

const COPY_SIZE = { width: 30, height: 30, fontSize: 20 };
const FIRST_COPY_Y = 42;
const COPY_PITCH = 37;

/**
 * The row of `factor × a + b + …` with brackets from `a` to the number at lastIndex, and factor − 1 copies below
 * each multiplied number. A lastIndex of 1 draws no brackets.
 */
export function buildRowWithCopies(expression: Expression, target: number, lastIndex: number): Shape[] {
  const factor = getItem(expression.numbers, 0);
  const brackets = lastIndex > 1 ? { from: 1, to: lastIndex } : undefined;
  const row = buildTargetRow({ ...expression, brackets }, target);
  const copies = range(1, lastIndex + 1).flatMap((numberIndex) =>
    range(factor - 1).map((copyIndex) =>
      buildCard({
        id: `copy-${numberIndex}-${copyIndex}`,
        text: getItem(expression.numbers, numberIndex),
        tone: numberIndex === 1 ? undefined : 'pink',
        x: getShape(row, `row-number-${numberIndex}`).x,
        y: FIRST_COPY_Y + copyIndex * COPY_PITCH,
        ...COPY_SIZE,
        entrance: 'drop',
      }),
    ),
  );
  return [...row, ...copies];
}
