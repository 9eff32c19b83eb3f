import { partition, sum } from 'es-toolkit';

import { listCells, type GridLayout } from '../../../diagrams/grid';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { rotateShape } from '../../../diagrams/rigid-motion';
import { getItem } from '../../../domain/lists';
import { createLabel, markBlue, markTone, type Shape } from '../../../scene';

const CELL_SIZE = 22;

/** A rectangle that is cut from top to bottom. */
export interface Cut {
  id: string;
  columnCount: number;
  /** The number of squares on the left of the cut in each row. */
  leftWidths: number[];
}

export function createCut(columnCount: number, leftWidths: number[]): Cut {
  return { id: leftWidths.join('-'), columnCount, leftWidths };
}

function buildParts({ columnCount, leftWidths }: Cut): { left: Shape; right: Shape } {
  const layout: GridLayout = { rowCount: leftWidths.length, columnCount, cellSize: CELL_SIZE };
  const [leftCells, rightCells] = partition(
    listCells(layout),
    ({ row, column }) => column < getItem(leftWidths, row),
  );
  return {
    left: buildPiece({ id: 'left', cells: leftCells, layout, tone: 'blue', origin: { x: 0, y: 0 } }),
    right: buildPiece({ id: 'right', cells: rightCells, layout, tone: 'yellow' }),
  };
}

export function buildCut(cut: Cut): Shape[] {
  const { left, right } = buildParts(cut);
  return [right, left];
}

/** Adds the number of squares in each part. */
export function buildCountedCut(cut: Cut): Shape[] {
  const leftCount = sum(cut.leftWidths);
  const rightCount = cut.columnCount * cut.leftWidths.length - leftCount;
  const text = `${markBlue(leftCount)} and ${markTone('yellow', rightCount)}`;
  return [...buildCut(cut), createLabel({ id: 'counts', text, y: 58, fontSize: 18, sequenceIndex: 2 })];
}

/** Turns the left part about the centre of the rectangle, so that it lies on the right part. */
export function buildTurnedCut(cut: Cut): Shape[] {
  const { left, right } = buildParts(cut);
  return [{ ...left, id: 'trace', opacity: 0.15, entrance: 'fade' }, right, rotateShape(left, 2)];
}
