import { applyMotion, translateShapes, type Shape } from '../../../scene';
import { findNextSignIndex, listReductions, type Expression } from './expression';
import { buildSignRow, type SignRow } from './sign-row';

const ROW_PITCH = 62;

/** The first rowCount forms of the expression, one below the other, each with its next operation highlighted. */
export function buildReductionRows(expression: Expression, rowCount: number): Shape[] {
  const reductions = listReductions(expression);
  return reductions.slice(0, rowCount).flatMap((reduction, rowIndex) => {
    const isResult = reduction.signs.length === 0;
    const signIndex = isResult ? undefined : findNextSignIndex(reduction);
    const row: SignRow = {
      ...reduction,
      highlight: signIndex === undefined ? undefined : { from: signIndex, to: signIndex + 1 },
    };
    const previousReduction = reductions[rowIndex - 1];
    if (!previousReduction) return buildSignRow(row);
    const shapes = buildSignRow({
      ...row,
      id: `reduction-${rowIndex}`,
      tones: { [findNextSignIndex(previousReduction)]: isResult ? 'green' : 'blue' },
    });
    return applyMotion(translateShapes(shapes, { y: rowIndex * ROW_PITCH }), {
      entrance: 'drop',
      syncWord: '=',
      sequenceIndex: 2 * rowIndex - 2,
    });
  });
}
