import { memoize, range } from 'es-toolkit';

import { createGroup, createPolygon, TONES } from '../scene';
import type { Motion, PathStyle, Shape, ShapeProps, Tone } from '../scene';
import { CUBE_SIDES, listFaceCorners, projectPosition } from './cube-layout';
import type { CubeSide, Position, StackLayout, StackSize } from './cube-layout';
import { listCells } from './grid';

/** The number of cubes on each cell, by row from back to front and by column from left to right. */
export type HeightMap = readonly (readonly number[])[];

export interface Cube extends Position, Motion {
  /** Defaults to `cube-${row}-${column}-${level}`. */
  id?: string;
  tone: Tone;
}

/** A cube is drawn once per tone at this size, and scaled. */
const DRAWING_LAYOUT: StackLayout = { cubeSize: 40, origin: { x: 0, y: 0 } };
const BOARD_MARGIN = 0.14;
const SHADES: Record<Tone, { top: string; right: string }> = {
  blue: { top: '#BDE3FF', right: '#2F8DEB' },
  pink: { top: '#FFCCDC', right: '#E96A94' },
  green: { top: '#B4EDC6', right: '#38AA63' },
  purple: { top: '#D6D0FF', right: '#8374F2' },
  orange: { top: '#FFD4A8', right: '#E67F20' },
  red: { top: '#FFB0A8', right: '#D4443C' },
  yellow: { top: '#FFE9A8', right: '#E3A10E' },
  grey: { top: '#F1F2F8', right: '#A3A8C4' },
};

/** Lists the cubes by row, column and level, which is also their paint order. */
export function listCubes(heights: HeightMap, tone: Tone): Cube[] {
  return heights.flatMap((rowHeights, row) =>
    rowHeights.flatMap((height, column) => range(height).map((level) => ({ row, column, level, tone }))),
  );
}

type FaceProps = ShapeProps & PathStyle & { layout: StackLayout; cube: Position; side: CubeSide };

export function buildCubeFace({ layout, cube, side, ...props }: FaceProps): Shape {
  return createPolygon({ ...props, points: listFaceCorners(layout, cube, side) });
}

const getCubeDrawing = memoize((tone: Tone): Shape => {
  const fills = { ...SHADES[tone], front: TONES[tone].bright };
  const cube = { row: 0, column: 0, level: 0 };
  const style = { stroke: TONES[tone].main, strokeWidth: 2 };
  const children = CUBE_SIDES.map((side) =>
    buildCubeFace({ id: side, layout: DRAWING_LAYOUT, cube, side, fill: fills[side], ...style }),
  );
  return createGroup({ id: 'cube', children });
});

/** A shaded cube. It moves and resizes when the next step gives it another layout. */
export function buildCube({ row, column, level, tone, ...props }: Cube, layout: StackLayout): Shape {
  const center = projectPosition(layout, { row: row + 0.5, column: column + 0.5, level: level + 0.5 });
  const scale = layout.cubeSize / DRAWING_LAYOUT.cubeSize;
  const id = `cube-${row}-${column}-${level}`;
  return { ...getCubeDrawing(tone), id, ...center, scaleX: scale, scaleY: scale, ...props };
}

/** cubes must be in paint order. */
export function buildCubes(cubes: readonly Cube[], layout: StackLayout): Shape[] {
  return cubes.map((cube) => buildCube(cube, layout));
}

/** A squared plate under a stack. It shows that no cube stands behind the back row. */
export function buildBoard(size: StackSize, layout: StackLayout): Shape {
  const frontRow = size.rowCount + BOARD_MARGIN;
  const rightColumn = size.columnCount + BOARD_MARGIN;
  const points = [
    { row: -BOARD_MARGIN, column: -BOARD_MARGIN },
    { row: -BOARD_MARGIN, column: rightColumn },
    { row: frontRow, column: rightColumn },
    { row: frontRow, column: -BOARD_MARGIN },
  ].map((corner) => projectPosition(layout, { ...corner, level: 0 }));
  const plate = createPolygon({ id: 'plate', points, fill: TONES.grey.bright });
  const style = { fill: TONES.grey.tint, stroke: TONES.grey.bright, strokeWidth: 1.5 };
  const squares = listCells(size).map((cell, index) =>
    buildCubeFace({ id: `square-${index}`, layout, cube: { ...cell, level: -1 }, side: 'top', ...style }),
  );
  return createGroup({ id: 'board', children: [plate, ...squares], entrance: 'fade' });
}
