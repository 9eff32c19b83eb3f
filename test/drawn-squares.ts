import { meanBy, range, uniq } from 'es-toolkit';

import type { Point, Shape } from '../src/scene';
import { listDrawnParts } from './drawn-parts';

/** The centres of the squares of each displayed piece, in units of the square's side. */
export function readPieces(shapes: readonly Shape[]): Point[][] {
  return listDrawnParts(shapes, /^squares$/).map(({ polygons }) =>
    polygons.map((corners) => {
      const side = Math.max(...corners.map(({ x }) => x)) - Math.min(...corners.map(({ x }) => x));
      return { x: meanBy(corners, ({ x }) => x) / side, y: meanBy(corners, ({ y }) => y) / side };
    }),
  );
}

/** Translates points to integer coordinates whose minimum is 0 on both axes. */
export function alignPoints(points: readonly Point[]): Point[] {
  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  return points.map(({ x, y }) => ({ x: Math.round(x - left), y: Math.round(y - top) }));
}

/** Equal for two point sets exactly when one is a translation of the other. */
export function getOutlineKey(points: readonly Point[]): string {
  return uniq(alignPoints(points).map(({ x, y }) => `${x},${y}`))
    .sort()
    .join(' ');
}

export function listRotations(points: readonly Point[]): Point[][] {
  let rotatedPoints = [...points];
  return range(4).map(() => {
    rotatedPoints = rotatedPoints.map(({ x, y }) => ({ x: -y, y: x }));
    return rotatedPoints;
  });
}

export function reflectPoints(points: readonly Point[]): Point[] {
  return points.map(({ x, y }) => ({ x: -x, y }));
}
