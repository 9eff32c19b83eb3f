import { range, uniq } from 'es-toolkit';

import type { CubeSide } from '../../../diagrams/cube-layout';
import type { Cell } from '../../../diagrams/grid';
import { formatPolyomino, rotatePolyomino } from '../../../diagrams/polyomino';

const MAX_LINE_LENGTH = 3;

/** Every combination of two independent errors, so that no choice stands out. */
type ViewChoices = Record<'correct' | 'changed' | 'variant' | 'changedVariant', Cell[]>;

function changeLineLength(lineLengths: readonly number[], changedColumn: number): number[] {
  return lineLengths.map((length, column) => {
    if (column !== changedColumn) return length;
    return length === MAX_LINE_LENGTH ? length - 1 : length + 1;
  });
}

/**
 * lineLengths are the column lengths of the correct view. A changed view differs by one square in changedColumn.
 * A variant is the mirror image of a side view, or a top view that differs in the next column.
 */
export function createViewChoices(
  lineLengths: readonly number[],
  side: CubeSide,
  changedColumn: number,
): ViewChoices {
  function listViewCells(lengths: readonly number[]): Cell[] {
    return lengths.flatMap((length, column) =>
      range(length).map((index) => ({ row: side === 'top' ? index : MAX_LINE_LENGTH - index, column })),
    );
  }
  function createVariant(lengths: readonly number[]): number[] {
    return side === 'top'
      ? changeLineLength(lengths, (changedColumn + 1) % lengths.length)
      : [...lengths].reverse();
  }
  const changedLengths = changeLineLength(lineLengths, changedColumn);
  return {
    correct: listViewCells(lineLengths),
    changed: listViewCells(changedLengths),
    variant: listViewCells(createVariant(lineLengths)),
    changedVariant: listViewCells(createVariant(changedLengths)),
  };
}

/** A viewer above the stack may face any way, so no wrong top view may be a rotation of the correct one. */
export function areChoicesDistinct({ correct, ...wrongChoices }: ViewChoices, side: CubeSide): boolean {
  const wrongPatterns = Object.values(wrongChoices).map(formatPolyomino);
  if (uniq(wrongPatterns).length < wrongPatterns.length) return false;
  const turnCounts = side === 'top' ? range(4) : [0];
  return turnCounts.every(
    (turnCount) => !wrongPatterns.includes(formatPolyomino(rotatePolyomino(correct, turnCount))),
  );
}
