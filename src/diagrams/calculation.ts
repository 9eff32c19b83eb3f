import { createLabel, markTone, splitWords, stackVertically, type Shape, type Tone } from '../scene';
import { buildHighlight } from './marks';

export interface Calculation {
  /** Depends on expression, so that a new expression is never shown beside the previous step's result. */
  id: string;
  expression: string;
  result: number;
  tone: Tone;
  /** "expression = result" as rich text, for the sentence of a step. */
  text: string;
}

/** One equation for both the sentence of a step and appendEquation. Green is for the final answer. */
export function createCalculation(expression: string, result: number, tone: Tone = 'green'): Calculation {
  const text = `${expression} = ${markTone(tone, result)}`;
  return { id: `equation-${expression}`, expression, result, tone, text };
}

/** One line per calculation, from y = 0 downwards. A green one is highlighted. Each enters as it is spoken. */
export function buildCalculationList(
  calculations: readonly Calculation[],
  { fontSize = 22, lineGap = 4 }: { fontSize?: number; lineGap?: number } = {},
): Shape[] {
  const lines = calculations.map(({ expression, text, tone }, index) => {
    const syncWord = splitWords(expression)[0];
    const label = createLabel({ id: `calculation-${index}`, text, fontSize, syncWord });
    if (tone !== 'green') return [label];
    return [
      buildHighlight({ id: `${label.id}-highlight`, around: [label], tone, padding: 6, syncWord }),
      label,
    ];
  });
  return stackVertically(lines, lineGap);
}
