import { combinations, meanBy } from 'es-toolkit';

import { getCyclicItem, getItem } from '../domain/lists';
import { interpolatePoint, type Bounds, type Point } from '../scene';
import { listSides, type Segment } from './segments';

const EPSILON = 1e-6;

/** A polygon of a line figure, and the undivided polygons that it consists of. */
export interface Region {
  outline: Point[];
  pieces: Point[][];
}

/** Lists the corners clockwise from the top left. */
export function listRectangleCorners({ left, top, right, bottom }: Bounds): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Positive when point is on the clockwise side of the line, and 0 when it is on the line. */
function getCrossProduct({ from, to }: Segment, point: Point): number {
  const product = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return Math.abs(product) < EPSILON ? 0 : product;
}

/** Intersects the infinite lines through two segments. Returns null when they are parallel. */
function findIntersection(first: Segment, second: Segment): Point | null {
  const startProduct = getCrossProduct(second, first.from);
  const difference = startProduct - getCrossProduct(second, first.to);
  return Math.abs(difference) < EPSILON
    ? null
    : interpolatePoint(first.from, first.to, startProduct / difference);
}

function clipPolygon(polygon: readonly Point[], cut: Segment, sign: number): Point[] {
  return listSides(polygon).flatMap((side) => {
    const startProduct = getCrossProduct(cut, side.from);
    const points = sign * startProduct >= 0 ? [side.from] : [];
    const crossing = startProduct * getCrossProduct(cut, side.to) < 0 ? findIntersection(side, cut) : null;
    return crossing ? [...points, crossing] : points;
  });
}

/** sides must form a convex polygon. A point on a side counts as contained. */
function containsPoint(sides: readonly Segment[], point: Point): boolean {
  return (
    sides.every((side) => getCrossProduct(side, point) >= 0) ||
    sides.every((side) => getCrossProduct(side, point) <= 0)
  );
}

/** Splits a convex outline into pieces. Each cut extends across the whole outline. */
export function cutPolygon(outline: Point[], cuts: readonly Segment[]): Point[][] {
  let pieces = [outline];
  for (const cut of cuts) {
    const halves = pieces.flatMap((piece) => [clipPolygon(piece, cut, 1), clipPolygon(piece, cut, -1)]);
    pieces = halves.filter((half) => half.length >= 3);
  }
  return pieces;
}

/** Lists the triangles of every size in cutPolygon(outline, cuts). */
export function listTriangles(outline: Point[], cuts: readonly Segment[]): Region[] {
  const outerSides = listSides(outline);
  const pieces = cutPolygon(outline, cuts);
  const centers = pieces.map((piece) => ({ x: meanBy(piece, ({ x }) => x), y: meanBy(piece, ({ y }) => y) }));
  return combinations([...outerSides, ...cuts], 3).flatMap((lines) => {
    const corners = lines
      .map((line, index) => findIntersection(line, getCyclicItem(lines, index + 1)))
      .filter((corner): corner is Point => corner !== null && containsPoint(outerSides, corner));
    if (corners.length < 3) return [];
    const sides = listSides(corners);
    if (getCrossProduct(getItem(sides, 0), getItem(corners, 2)) === 0) return [];
    return [
      {
        outline: corners,
        pieces: pieces.filter((_, index) => containsPoint(sides, getItem(centers, index))),
      },
    ];
  });
}
