import { memoize, range } from 'es-toolkit';

import { CUBE_SIDES, getFacePosition, layOutStack, projectPosition } from '../../../diagrams/cube-layout';
import type { CubeSide, Position, StackLayout } from '../../../diagrams/cube-layout';
import { buildCubeFace, listCubes, type HeightMap } from '../../../diagrams/cube-stack';
import { parsePolyomino } from '../../../diagrams/polyomino';
import { getDigits, getItem, getPermutation } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createPolygon,
  createRect,
  getPointOnCircle,
  INK,
  TONES,
  WHITE,
} from '../../../scene';
import type { Point, Shape, ShapeProps } from '../../../scene';
import { listVisibleSides, measureStack } from './height-map';

export const DOTS_PER_DIE = 21;
export const OPPOSITE_SUM = 7;
export const LOW_FACES = [1, 2, 3];
/** 6 orders of the three opposite pairs, times 8 choices of the visible face of each pair. */
export const ORIENTATION_COUNT = 48;

const DOT_PATTERNS = ['/.#', '#//..#', '#/.#/..#', '#.#//#.#', '#.#/.#/#.#', '#.#/#.#/#.#'];
const DOT_PITCH = 0.26;
const DOT_RADIUS = 0.095;
const FLAT_FACE_SIZE = 42;
const FACE_FILLS: Record<CubeSide, string> = { top: WHITE, front: '#FFF3CF', right: '#FFDF8A' };

interface Die {
  cube: Position;
  /** The faces that no other die covers. */
  visibleFaces: { side: CubeSide; dotCount: number }[];
}

/** Each base-48 digit of orientationCode turns one die of a stack that has a single row. */
export function decodeDice(heights: HeightMap, orientationCode: number): Die[] {
  const cubes = listCubes(heights, 'yellow');
  return getDigits(orientationCode, ORIENTATION_COUNT, cubes.length).map((orientation, dieIndex) => {
    const cube = getItem(cubes, dieIndex);
    const flips = getDigits(Math.floor(orientation / 6), 2, CUBE_SIDES.length);
    const faces = getPermutation(LOW_FACES, orientation).map((lowFace, index) => ({
      side: getItem(CUBE_SIDES, index),
      dotCount: flips[index] === 1 ? OPPOSITE_SUM - lowFace : lowFace,
    }));
    const visibleSides = listVisibleSides(heights, cube);
    return { cube, visibleFaces: faces.filter((face) => visibleSides.includes(face.side)) };
  });
}

/** Lists the centres of a face's dots in the unit square. */
const listDotCenters = memoize((dotCount: number): Point[] =>
  parsePolyomino(getItem(DOT_PATTERNS, dotCount - 1)).map(({ row, column }) => ({
    x: 0.5 + (column - 1) * DOT_PITCH,
    y: 0.5 + (row - 1) * DOT_PITCH,
  })),
);

function buildDie({ cube, visibleFaces }: Die, layout: StackLayout, id: string): Shape {
  const faces = CUBE_SIDES.map((side) => {
    const fill = visibleFaces.some((face) => face.side === side) ? FACE_FILLS[side] : TONES.grey.bright;
    return buildCubeFace({ id: side, layout, cube, side, fill, stroke: INK, strokeWidth: 2 });
  });
  const dots = visibleFaces.flatMap(({ side, dotCount }) => {
    function projectPoint(point: Point): Point {
      return projectPosition(layout, getFacePosition(cube, side, point));
    }
    const points = range(0, 360, 20).map((angleDeg) => projectPoint(getPointOnCircle(DOT_RADIUS, angleDeg)));
    const dot = createPolygon({ id: 'dot', points, fill: TONES.pink.main });
    return listDotCenters(dotCount).map((center, index) => ({
      ...dot,
      id: `dot-${side}-${index}`,
      ...projectPoint(center),
    }));
  });
  return createGroup({ id, children: [...faces, ...dots] });
}

/** The stacked dice, with the ids `die-0`, `die-1` and so on. */
export function buildDice(heights: HeightMap, dice: readonly Die[]): Shape[] {
  const layout = layOutStack(measureStack(heights), { width: 215, height: 156 });
  return dice.map((die, index) => buildDie(die, layout, `die-${index}`));
}

export function buildFlatDieFace({ dotCount, ...props }: ShapeProps & { dotCount: number }): Shape {
  const size = { width: FLAT_FACE_SIZE, height: FLAT_FACE_SIZE };
  const face = createRect({
    id: 'face',
    ...size,
    radius: 7,
    fill: FACE_FILLS.front,
    stroke: INK,
    strokeWidth: 2,
  });
  const dots = listDotCenters(dotCount).map(({ x, y }, index) =>
    createCircle({
      id: `dot-${index}`,
      x: (x - 0.5) * FLAT_FACE_SIZE,
      y: (y - 0.5) * FLAT_FACE_SIZE,
      radius: DOT_RADIUS * FLAT_FACE_SIZE,
      fill: TONES.blue.main,
    }),
  );
  return createGroup({ ...props, children: [face, ...dots] });
}
