import { range } from 'es-toolkit';

import { getItem } from '../../../domain/lists';

export const SIGNS = ['+', '−', '×', '÷'] as const;

export type Sign = (typeof SIGNS)[number];

/** An inclusive range of indexes in Expression.numbers. */
export interface Span {
  from: number;
  to: number;
}

/** signs[index] stands between numbers[index] and numbers[index + 1]. */
export interface Expression {
  numbers: readonly number[];
  signs: readonly Sign[];
  brackets?: Span;
}

export function applySign(left: number, sign: Sign, right: number): number {
  return { '+': left + right, '−': left - right, '×': left * right, '÷': left / right }[sign];
}

/** Joins the numbers with plus signs. */
export function createSum(numbers: readonly number[]): Expression {
  return { numbers, signs: numbers.slice(1).map(() => '+') };
}

export function formatExpression({ numbers, signs, brackets }: Expression): string {
  const terms = numbers.map(
    (value, index) => `${index === brackets?.from ? '(' : ''}${value}${index === brackets?.to ? ')' : ''}`,
  );
  return terms.map((term, index) => (index === 0 ? term : `${getItem(signs, index - 1)} ${term}`)).join(' ');
}

/** Returns the index of the sign that is applied first: brackets, then × and ÷, then left to right. */
export function findNextSignIndex({ signs, brackets }: Expression): number {
  const indexes = brackets ? range(brackets.from, brackets.to) : range(signs.length);
  return indexes.find((index) => signs[index] === '×' || signs[index] === '÷') ?? getItem(indexes, 0);
}

/** Lists the expression and its form after each operation. The last one is a single number. */
export function listReductions(expression: Expression): Expression[] {
  const { numbers, signs, brackets } = expression;
  if (signs.length === 0) return [expression];
  const index = findNextSignIndex(expression);
  const result = applySign(getItem(numbers, index), getItem(signs, index), getItem(numbers, index + 1));
  const nextExpression = {
    numbers: [...numbers.slice(0, index), result, ...numbers.slice(index + 2)],
    signs: signs.filter((_, signIndex) => signIndex !== index),
    brackets: brackets && brackets.to - brackets.from > 1 ? { ...brackets, to: brackets.to - 1 } : undefined,
  };
  return [expression, ...listReductions(nextExpression)];
}

export function evaluateExpression(expression: Expression): number {
  return getItem(getItem(listReductions(expression), -1).numbers, 0);
}
