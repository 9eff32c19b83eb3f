import { without } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  applyMotion,
  createLabel,
  dimShapes,
  getShape,
  markPurple,
  markTone,
  scaleShapes,
  translateShapes,
} from '../../../scene';
import type { Step } from '../../../scene';
import { buildNumberFigure, type FigureState, type Line, type NumberFigure } from './number-figure';

const CALCULATION_Y = 122;

interface CellCalculation {
  /** The sentence up to the equation. */
  textPrefix: string;
  /** A first operand that is not in a cell. */
  total?: number;
  operandIndexes: readonly number[];
  sign: '+' | '−';
  resultIndex: number;
}

/** Copies of the operands move from their cells into an equation, and its result moves into its blank. */
export function buildCalculationStep(
  figure: NumberFigure,
  state: FigureState,
  calculation: CellCalculation,
): Step {
  const { textPrefix, total, operandIndexes, sign, resultIndex } = calculation;
  const totals = total === undefined ? [] : [total];
  const before = buildNumberFigure(figure, state);
  const after = buildNumberFigure(figure, {
    ...state,
    filledIndexes: [...(state.filledIndexes ?? []), resultIndex],
  });
  const resultCell = getShape(after, `cell-${resultIndex}`);
  const id = `calculation-${resultIndex}`;
  const copies = operandIndexes.map((index) => ({
    ...getShape(before, `cell-${index}`),
    id: `${id}-${index}`,
  }));
  const operands = [
    ...totals.map((text) => buildCard({ id: `${id}-total`, text, tone: 'purple', height: 48 })),
    ...copies,
  ];
  const terms = operands.flatMap((operand, index) => [
    operand,
    createLabel({ id: `${operand.id}-sign`, text: index < operands.length - 1 ? sign : '=', fontSize: 30 }),
  ]);
  const row = arrangeRow([...terms, { ...resultCell, id: `${id}-result`, syncWord: '=' }]);
  const equation = translateShapes(scaleShapes(row, 0.92), { y: CALCULATION_Y });
  const hiddenResult = { ...getItem(equation, -1), id: resultCell.id, opacity: 0 };
  const blank = getShape(before, `blank-${resultIndex}`);
  const filling = applyMotion([{ ...blank, opacity: 0 }, resultCell], { syncWord: '=', sequenceIndex: 1 });

  const operandTexts = [
    ...totals.map((value) => markPurple(value)),
    ...operandIndexes.map((index) => getItem(figure.values, index)),
  ];
  const resultText = markTone(
    resultIndex === figure.targetIndex ? 'green' : 'orange',
    getItem(figure.values, resultIndex),
  );
  return {
    text: `${textPrefix} ${operandTexts.join(` ${sign} `)} = ${resultText}.`,
    frames: [
      [...before, ...dimShapes(applyMotion(copies, { entrance: 'fade' }))],
      [...before, ...equation.slice(0, -1), hiddenResult],
    ],
    shapes: [...without(before, blank), ...equation, ...filling],
  };
}

/** Fills the only blank of a line by subtracting its other cells from figure.total. */
export function buildLineStep(
  figure: NumberFigure,
  deduction: { textPrefix: string; line: Line; resultIndex: number; filledIndexes?: readonly number[] },
): Step {
  const { textPrefix, line, resultIndex, filledIndexes } = deduction;
  const operandIndexes = without(line, resultIndex);
  return buildCalculationStep(
    figure,
    { filledIndexes, highlightedLines: [line] },
    { textPrefix, total: figure.total, operandIndexes, sign: '−', resultIndex },
  );
}
