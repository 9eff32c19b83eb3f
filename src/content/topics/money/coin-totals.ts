import { sum } from 'es-toolkit';

import { createLabel, getBounds, TONES, type Shape } from '../../../scene';

/** Below each shape of a row, the sum of `values` up to its index. The last total is green. */
export function buildRunningTotals(row: readonly Shape[], values: readonly number[]): Shape[] {
  const y = getBounds(row).bottom + 18;
  return row.map(({ id, x }, index) =>
    createLabel({
      id: `${id}-total`,
      text: sum(values.slice(0, index + 1)),
      x,
      y,
      fontSize: 22,
      color: TONES[index === values.length - 1 ? 'green' : 'purple'].main,
      sequenceIndex: index,
    }),
  );
}
