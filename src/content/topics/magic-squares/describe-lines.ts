import { getItem } from '../../../domain/lists';
import type { Line, NumberFigure } from './number-figure';

/** A text alternative that lists the cells of each line. */
export function describeLines(
  { values, blankIndexes, targetIndex }: Pick<NumberFigure, 'values' | 'blankIndexes' | 'targetIndex'>,
  lines: readonly Line[],
): string {
  function describeCell(index: number): string | number {
    if (index === targetIndex) return 'question mark';
    return blankIndexes.includes(index) ? 'blank' : getItem(values, index);
  }
  return lines.map((line) => `${line.map(describeCell).join(', ')}.`).join(' ');
}
