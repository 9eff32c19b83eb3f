import { range } from 'es-toolkit';

import { SCENE_WIDTH, type Point } from '../scene';
import type { Cell } from './grid';

/** Row 0 is at the back, column 0 on the left and level 0 on the floor. A cube has its lowest coordinates. */
export interface Position extends Cell {
  level: number;
}

export interface StackSize {
  rowCount: number;
  columnCount: number;
  levelCount: number;
}

export interface StackLayout {
  cubeSize: number;
  /** The projection of row 0, column 0 and level 0. */
  origin: Point;
}

export const CUBE_SIDES = ['top', 'front', 'right'] as const;

export type CubeSide = (typeof CUBE_SIDES)[number];

/** The view is turned 30 degrees instead of the isometric 45, so that the front is wider than the right side. */
const COLUMN_AXIS = { x: 0.87, y: 0.27 };
const ROW_AXIS = { x: -0.5, y: 0.47 };
const LEVEL_HEIGHT = 0.84;
const SLICE_GAP = 10;
const UNIT_SQUARE: Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function projectPosition({ cubeSize, origin }: StackLayout, { row, column, level }: Position): Point {
  return {
    x: origin.x + cubeSize * (column * COLUMN_AXIS.x + row * ROW_AXIS.x),
    y: origin.y + cubeSize * (column * COLUMN_AXIS.y + row * ROW_AXIS.y - level * LEVEL_HEIGHT),
  };
}

/** Maps a point of the unit square to a position on one side of a cube. */
export function getFacePosition({ row, column, level }: Position, side: CubeSide, { x, y }: Point): Position {
  if (side === 'top') return { row: row + y, column: column + x, level: level + 1 };
  if (side === 'front') return { row: row + 1, column: column + x, level: level + y };
  return { row: row + x, column: column + 1, level: level + y };
}

export function listFaceCorners(layout: StackLayout, cube: Position, side: CubeSide): Point[] {
  return UNIT_SQUARE.map((corner) => projectPosition(layout, getFacePosition(cube, side, corner)));
}

/** The largest layout at which a full box of this size fits width and height, centred on (x, y). */
export function layOutStack(
  { rowCount, columnCount, levelCount }: StackSize,
  { width = SCENE_WIDTH, height, x = 0, y = 0 }: Partial<Point> & { width?: number; height: number },
): StackLayout {
  const cubeSize = Math.min(
    width / (columnCount * COLUMN_AXIS.x - rowCount * ROW_AXIS.x),
    height / (columnCount * COLUMN_AXIS.y + rowCount * ROW_AXIS.y + levelCount * LEVEL_HEIGHT),
  );
  const corner = { row: -rowCount / 2, column: -columnCount / 2, level: -levelCount / 2 };
  return { cubeSize, origin: projectPosition({ cubeSize, origin: { x, y } }, corner) };
}

/** One layout per row or level, which positions these slices side by side on y = 0, with index 0 on the left. */
export function layOutSlices(size: StackSize, axis: 'row' | 'level', height: number): StackLayout[] {
  const countName = axis === 'row' ? 'rowCount' : 'levelCount';
  const pitch = SCENE_WIDTH / size[countName];
  return range(size[countName]).map((sliceIndex) => {
    const x = (sliceIndex + 0.5) * pitch - SCENE_WIDTH / 2;
    const layout = layOutStack({ ...size, [countName]: 1 }, { width: pitch - SLICE_GAP, height, x });
    return {
      ...layout,
      origin: projectPosition(layout, { row: 0, column: 0, level: 0, [axis]: -sliceIndex }),
    };
  });
}
