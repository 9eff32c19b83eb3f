import { getCellCenter, getCellCorner, type Cell, type GridLayout } from '../../../diagrams/grid';
import { buildMatchstick, type Matchstick } from '../../../diagrams/matchstick';
import { createGroup, createLabel, createRect, TONES } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

/** A square of `size` x `size` cells, by its top left cell. */
export interface Square extends Cell {
  size: number;
}

function buildCellFill({ cellSize }: GridLayout, tone: Tone, props: ShapeProps): Shape {
  return createRect({ ...props, width: cellSize, height: cellSize, fill: TONES[tone].tint });
}

/** Tints the cells. List the result before the sticks. */
export function buildCellFills(layout: GridLayout, cells: readonly Cell[], tone: Tone): Shape[] {
  return cells.map((cell, index) =>
    buildCellFill(layout, tone, { id: `fill-${index}`, ...getCellCenter(layout, cell) }),
  );
}

/** Tints the cells and numbers them from 1, one by one. List the result before the sticks. */
export function buildCountedCells(layout: GridLayout, cells: readonly Cell[], tone: Tone): Shape[] {
  return cells.map((cell, index) => {
    const children = [
      buildCellFill(layout, tone, { id: 'fill' }),
      createLabel({ id: 'number', text: index + 1, color: TONES[tone].main }),
    ];
    return createGroup({
      id: `cell-${cell.row}-${cell.column}`,
      ...getCellCenter(layout, cell),
      children,
      sequenceIndex: index,
    });
  });
}

export function buildSquareFill(layout: GridLayout, { row, column, size }: Square, tone: Tone): Shape {
  const center = getCellCorner(layout, { row: row + size / 2, column: column + size / 2 });
  const side = size * layout.cellSize;
  return createRect({
    id: 'square-fill',
    ...center,
    width: side,
    height: side,
    fill: TONES[tone].bright,
    opacity: 0.6,
  });
}

/** A blue stick that is tilted and enlarged, about to be removed. */
export function buildLiftedStick(stick: Matchstick, sequenceIndex: number): Shape {
  const shape = buildMatchstick({ ...stick, tone: 'blue', scaleX: 1.2, scaleY: 1.2, sequenceIndex });
  return { ...shape, rotation: shape.rotation + 25 };
}
