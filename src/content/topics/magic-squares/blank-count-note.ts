import { difference, intersection } from 'es-toolkit';

import { appendNote } from '../../../diagrams/note';
import type { Shape } from '../../../scene';
import { buildNumberFigure, type Line, type NumberFigure } from './number-figure';

/** The figure with `line` highlighted, above a note that says whether it has one blank or two. */
export function buildFigureWithBlankCount(
  figure: NumberFigure,
  line: Line,
  filledIndexes: readonly number[] = [],
): Shape[] {
  const blankCount = difference(intersection(line, figure.blankIndexes), filledIndexes).length;
  return appendNote(
    buildNumberFigure(figure, { filledIndexes, highlightedLines: [line] }),
    blankCount === 1
      ? { text: 'One blank: go!', tone: 'green' }
      : { text: 'Two blanks: wait', tone: 'orange' },
  );
}
