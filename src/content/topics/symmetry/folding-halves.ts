import { range } from 'es-toolkit';

import type { ChoiceGridEntry } from '../../../diagrams/choice-review';
import type { Cell } from '../../../diagrams/grid';
import { mirrorCells, subtractCells } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { buildMirrorLine, flipShape } from '../../../diagrams/rigid-motion';
import type { Shape } from '../../../scene';

const HALF_WIDTH = 3;
const layout = { rowCount: 4, columnCount: 2 * HALF_WIDTH, cellSize: 19 };
const foldLine = buildMirrorLine({ id: 'line', orientation: 'vertical', length: 96 });

export type FoldStage = 'open' | 'folded' | 'graded';

export interface Halves {
  leftCells: Cell[];
  rightCells: Cell[];
}

function listRightCells(rowWidths: number[]): Cell[] {
  return rowWidths.flatMap((width, row) =>
    range(width).map((offset) => ({ row, column: HALF_WIDTH + offset })),
  );
}

/** Each width is the number of squares that one row has on that side of the fold line. */
export function createHalves(leftWidths: number[], rightWidths: number[]): Halves {
  return {
    leftCells: mirrorCells(listRightCells(leftWidths), layout.columnCount),
    rightCells: listRightCells(rightWidths),
  };
}

export function buildUnfoldedShape(cells: Cell[]): Shape[] {
  return [buildPiece({ id: 'shape', cells, layout, tone: 'blue' }), foldLine];
}

/** At the 'graded' stage, the squares that only one half covers are marked. */
export function buildFold({ leftCells, rightCells }: Halves, stage: FoldStage): ChoiceGridEntry {
  const left = buildPiece({ id: 'left', cells: leftCells, layout, tone: 'purple' });
  const right = buildPiece({ id: 'right', cells: rightCells, layout, tone: 'blue' });
  if (stage === 'open') return { shapes: [right, left, foldLine] };

  const halves = [right, { ...flipShape(left, 'vertical'), opacity: 0.7 }];
  if (stage === 'folded') return { shapes: [...halves, foldLine] };

  const foldedCells = mirrorCells(leftCells, layout.columnCount);
  const cells = [...subtractCells(foldedCells, rightCells), ...subtractCells(rightCells, foldedCells)];
  const isCorrect = cells.length === 0;
  const marks = isCorrect
    ? []
    : [buildPiece({ id: 'unmatched', cells, layout, tone: 'yellow', entrance: 'fade' })];
  return { shapes: [...halves, ...marks, foldLine], isCorrect };
}
