import { range } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import { createPolyline, getPointOnCircle, TONES, type Point, type Shape } from '../../../scene';

const ARC_SEGMENT_COUNT = 8;

export type StringPoint = Point & { isCut?: boolean };

/** Angles are clockwise from 12 o'clock. */
export function listArcPoints(center: Point, radius: number, startDeg: number, endDeg: number): Point[] {
  return range(ARC_SEGMENT_COUNT + 1).map((index) =>
    getPointOnCircle(radius, startDeg + ((endDeg - startDeg) * index) / ARC_SEGMENT_COUNT, center),
  );
}

/** Splits a string at its cut points. The pieces still touch. In a loop the last point joins the first. */
export function buildStringPieces(points: readonly StringPoint[], isLoop = false): Shape[] {
  const pieces: Point[][] = [[]];
  for (const point of points) {
    getItem(pieces, -1).push(point);
    if (point.isCut) pieces.push([point]);
  }
  const joinedPieces = isLoop
    ? [[...getItem(pieces, -1), ...getItem(pieces, 0)], ...pieces.slice(1, -1)]
    : pieces;
  return joinedPieces.map((piecePoints, index) =>
    createPolyline({
      id: `string-${index}`,
      points: piecePoints,
      stroke: TONES.orange.bright,
      strokeWidth: 6,
      entrance: 'fade',
    }),
  );
}
