import { range } from 'es-toolkit';

import { listCells, type GridLayout } from '../../../diagrams/grid';
import { buildMatchstick, buildMatchstickGroup, type Matchstick } from '../../../diagrams/matchstick';
import { listSquareSticks, subtractSticks } from '../../../diagrams/matchstick-figure';
import { arrangeRow } from '../../../diagrams/token-row';
import { createGroup, scaleShapes, stackVertically, translateShapes } from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { buildLiftedStick, buildSquareFill, type Square } from './square-marks';

interface StickGrid {
  layout: GridLayout;
  remainingSticks: Matchstick[];
  removedSticks: Matchstick[];
}

export function listIntactSquares({ layout, removedSticks }: StickGrid): Square[] {
  const squares = range(1, layout.rowCount + 1).flatMap((size) => {
    const cells = listCells({
      rowCount: layout.rowCount - size + 1,
      columnCount: layout.columnCount - size + 1,
    });
    return cells.map((cell) => ({ ...cell, size }));
  });
  return squares.filter((square) => {
    const outline = listSquareSticks(layout, square, square.size);
    return subtractSticks(outline, removedSticks).length === outline.length;
  });
}

export function buildRemainingSticks({ remainingSticks }: StickGrid): Shape {
  return buildMatchstickGroup({ id: 'kept', sticks: remainingSticks });
}

export function buildMarkedGrid(grid: StickGrid): Shape[] {
  return [
    buildRemainingSticks(grid),
    ...grid.removedSticks.map((stick) => buildMatchstick({ ...stick, tone: 'blue' })),
  ];
}

export function buildRemovalStep(grid: StickGrid): Step {
  const remainingSticks = buildRemainingSticks(grid);
  return {
    text: 'Take the blue sticks away. A square with a gap does not count.',
    frames: [buildMarkedGrid(grid), [remainingSticks, ...grid.removedSticks.map(buildLiftedStick)]],
    shapes: [remainingSticks],
  };
}

/** A small copy of the grid for each square, with that square filled. */
function buildThumbnails(grid: StickGrid, squares: readonly Square[]): Shape[] {
  const remainingSticks = buildRemainingSticks(grid);
  const copies = squares.map((square, index) =>
    createGroup({
      id: `thumbnail-${index}`,
      children: [buildSquareFill(grid.layout, square, 'pink'), remainingSticks],
      sequenceIndex: index,
    }),
  );
  return arrangeRow(scaleShapes(copies, 0.36));
}

/** countedGrid, reduced, above a thumbnail for each of bigSquares. */
export function buildSummary(
  grid: StickGrid,
  countedGrid: readonly Shape[],
  bigSquares: readonly Square[],
): Shape[] {
  const reducedGrid = translateShapes(scaleShapes(countedGrid, 0.72), { y: -46 });
  return stackVertically([reducedGrid, buildThumbnails(grid, bigSquares)], 10);
}
