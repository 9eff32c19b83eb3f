import { range, uniqBy } from 'es-toolkit';

import type { Point } from '../scene';
import { getCellCorner, type Cell, type GridLayout } from './grid';
import type { Matchstick } from './matchstick';
import { getMidpoint, listSides, type Segment } from './segments';

/** The id depends only on the centre, so a side that two shapes share has the same id in both. */
function createStick(segment: Segment): Matchstick {
  const { x, y } = getMidpoint(segment);
  // The offset keeps coordinates such as 10.5 away from the rounding boundary.
  return { id: `stick-${Math.round(x + 0.001)},${Math.round(y + 0.001)}`, ...segment };
}

/** One stick for each side of the polygon. */
export function listPolygonSticks(corners: readonly Point[]): Matchstick[] {
  return listSides(corners).map(createStick);
}

/** The sticks around the square of `size` x `size` cells that has this top left cell. */
export function listSquareSticks(layout: GridLayout, cell: Cell, size = 1): Matchstick[] {
  const { x: left, y: top } = getCellCorner(layout, cell);
  const { cellSize } = layout;
  return range(0, size * cellSize, cellSize).flatMap((along) =>
    [0, size * cellSize].flatMap((across) => [
      createStick({
        from: { x: left + along, y: top + across },
        to: { x: left + along + cellSize, y: top + across },
      }),
      createStick({
        from: { x: left + across, y: top + along + cellSize },
        to: { x: left + across, y: top + along },
      }),
    ]),
  );
}

/** The sticks around each cell. A stick between two cells is listed once. */
export function listCellSticks(layout: GridLayout, cells: readonly Cell[]): Matchstick[] {
  const sticks = cells.flatMap((cell) => listSquareSticks(layout, cell));
  return uniqBy(sticks, (stick) => stick.id);
}

export function subtractSticks(
  sticks: readonly Matchstick[],
  removedSticks: readonly Matchstick[],
): Matchstick[] {
  const removedIds = new Set(removedSticks.map((stick) => stick.id));
  return sticks.filter((stick) => !removedIds.has(stick.id));
}
