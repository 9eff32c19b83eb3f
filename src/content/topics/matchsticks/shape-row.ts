import { meanBy, range } from 'es-toolkit';

import { buildBracket } from '../../../diagrams/bracket';
import { buildMatchstickGroup, type Matchstick } from '../../../diagrams/matchstick';
import { listPolygonSticks, subtractSticks } from '../../../diagrams/matchstick-figure';
import { listRectangleCorners } from '../../../diagrams/polygon-regions';
import {
  createLabel,
  createPolygon,
  getCenter,
  getHeight,
  getPointBounds,
  getPointOnCircle,
  getShape,
  getWidth,
  TONES,
} from '../../../scene';
import type { Point, Shape, Tone } from '../../../scene';

const TRIANGLE_HEIGHT = Math.sqrt(3) / 2;
const MAX_ROW_HEIGHT = 120;
const MAX_STICK_LENGTH = 84;

export interface RowPattern {
  name: string;
  sideCount: number;
  /** The corners of the shape at this index in the row, in stick lengths. Neighbours share one side. */
  listCorners: (index: number) => Point[];
}

/** Stored params index this list, so its order is permanent. */
export const ROW_PATTERNS: RowPattern[] = [
  {
    name: 'triangle',
    sideCount: 3,
    listCorners: (index) =>
      range(index, index + 3).map((corner) => ({ x: corner / 2, y: -(corner % 2) * TRIANGLE_HEIGHT })),
  },
  {
    name: 'square',
    sideCount: 4,
    listCorners: (index) => listRectangleCorners({ left: index, top: 0, right: index + 1, bottom: 1 }),
  },
  {
    name: 'house',
    sideCount: 5,
    listCorners: (index) => [
      { x: index, y: 0 },
      { x: index + 0.5, y: -TRIANGLE_HEIGHT },
      { x: index + 1, y: 0 },
      { x: index + 1, y: 1 },
      { x: index, y: 1 },
    ],
  },
  {
    name: 'hexagon',
    sideCount: 6,
    listCorners: (index) =>
      range(-60, 300, 60).map((angleDeg) =>
        getPointOnCircle(1, angleDeg, { x: 2 * index * TRIANGLE_HEIGHT, y: 0 }),
      ),
  },
];

interface ShapeRow {
  pattern: RowPattern;
  shapeCount: number;
  maxWidth?: number;
}

/** Each shape of a row that is centred on (0, 0), with the sticks that it adds to the previous shape. */
export function layOutRow({
  pattern,
  shapeCount,
  maxWidth = 306,
}: ShapeRow): { corners: Point[]; newSticks: Matchstick[] }[] {
  const unitPolygons = range(shapeCount).map(pattern.listCorners);
  const bounds = getPointBounds(unitPolygons.flat());
  const center = getCenter(bounds);
  const length = Math.min(MAX_STICK_LENGTH, maxWidth / getWidth(bounds), MAX_ROW_HEIGHT / getHeight(bounds));
  const polygons = unitPolygons.map((corners) =>
    corners.map(({ x, y }) => ({ x: (x - center.x) * length, y: (y - center.y) * length })),
  );
  const outlines = polygons.map(listPolygonSticks);
  return polygons.map((corners, index) => ({
    corners,
    newSticks: subtractSticks(outlines[index] ?? [], outlines[index - 1] ?? []),
  }));
}

/** The first shape is blue and the others are pink. */
export function getRowTone(index: number): Tone {
  return index === 0 ? 'blue' : 'pink';
}

/** The first visibleCount shapes of the row, which enter one by one. */
export function buildRow(row: ShapeRow, visibleCount = row.shapeCount): Shape[] {
  const items = layOutRow(row).slice(0, visibleCount);
  const fills = items.map(({ corners }, index) =>
    createPolygon({
      id: `fill-${index}`,
      points: corners,
      fill: TONES[getRowTone(index)].tint,
      entrance: 'fade',
      sequenceIndex: index,
    }),
  );
  const sticks = items.map(({ newSticks }, index) =>
    buildMatchstickGroup({
      id: `sticks-${index}`,
      sticks: newSticks,
      entrance: 'slide-left',
      sequenceIndex: index,
    }),
  );
  return [...fills, ...sticks];
}

/** The row with the count of new sticks in each shape, and a labelled bracket over all but the first. */
export function buildCountedRow(row: ShapeRow, label: string): Shape[] {
  const labels = layOutRow(row).map(({ corners, newSticks }, index) => {
    const center = { x: meanBy(corners, ({ x }) => x), y: meanBy(corners, ({ y }) => y) };
    return createLabel({
      id: `count-${index}`,
      ...center,
      text: newSticks.length,
      color: TONES[getRowTone(index)].main,
      fontSize: 18,
      sequenceIndex: index,
    });
  });
  const shapes = buildRow(row);
  const around = [getShape(shapes, 'fill-1'), getShape(shapes, `fill-${row.shapeCount - 1}`)];
  const bracket = buildBracket({
    id: 'later',
    around,
    side: 'above',
    label,
    tone: 'pink',
    offset: 3,
    sequenceIndex: row.shapeCount,
  });
  return [...shapes, ...labels, ...bracket];
}
