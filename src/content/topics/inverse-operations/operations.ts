import { getItem } from '../../../domain/lists';

export type Operator = '+' | '−' | '×' | '÷';

export interface Operation {
  operator: Operator;
  operand: number;
}

const INVERSE_OPERATORS: Record<Operator, Operator> = { '+': '−', '−': '+', '×': '÷', '÷': '×' };

export function applyOperation(value: number, { operator, operand }: Operation): number {
  switch (operator) {
    case '+':
      return value + operand;
    case '−':
      return value - operand;
    case '×':
      return value * operand;
    case '÷':
      return value / operand;
  }
}

export function invertOperation({ operator, operand }: Operation): Operation {
  return { operator: INVERSE_OPERATORS[operator], operand };
}

export function formatOperation({ operator, operand }: Operation): string {
  return `${operator} ${operand}`;
}

/** Lists start and the value after each operation. */
export function listValues(start: number, operations: readonly Operation[]): number[] {
  const values = [start];
  for (const operation of operations) values.push(applyOperation(getItem(values, -1), operation));
  return values;
}
