import { range } from 'es-toolkit';

import { buildGrid, type CellContent, type GridLayout } from '../../../diagrams/grid';
import { listRectangleCorners } from '../../../diagrams/polygon-regions';
import { getDistance } from '../../../diagrams/segments';
import { getCyclicItem } from '../../../domain/lists';
import {
  createCenteredBounds,
  createPolygon,
  interpolatePoint,
  padBounds,
  TONES,
  type Shape,
} from '../../../scene';

const TOOTH_WIDTH = 11;
const MARGIN = 7;
const TOOTH_HEIGHTS = [0, 6, 0, 4, 1, 7];

/** A grid on a scrap of paper with a jagged outline, centred on (0, 0). */
export function buildTornPiece(layout: Required<GridLayout>, cells: readonly CellContent[]): Shape[] {
  const gridBounds = createCenteredBounds(
    layout.columnCount * layout.cellSize,
    layout.rowCount * layout.cellHeight,
  );
  const corners = listRectangleCorners(padBounds(gridBounds, MARGIN));
  const outline = corners.flatMap((from, index) => {
    const to = getCyclicItem(corners, index + 1);
    const pointCount = Math.round(getDistance(from, to) / TOOTH_WIDTH);
    return range(pointCount).map((pointIndex) => interpolatePoint(from, to, pointIndex / pointCount));
  });
  const points = outline.map(({ x, y }, index) => {
    const scale = 1 + getCyclicItem(TOOTH_HEIGHTS, index) / Math.hypot(x, y);
    return { x: x * scale, y: y * scale };
  });
  return [
    createPolygon({
      id: 'scrap',
      points,
      fill: TONES.yellow.tint,
      stroke: TONES.yellow.bright,
      strokeWidth: 2,
      entrance: 'fade',
    }),
    ...buildGrid({ id: 'piece', layout, cells }),
  ];
}
