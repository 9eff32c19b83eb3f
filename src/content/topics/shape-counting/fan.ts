import { range } from 'es-toolkit';

import type { Region } from '../../../diagrams/polygon-regions';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createPolyline,
  getPointOnCircle,
  TONES,
  type Point,
  type Shape,
} from '../../../scene';

const SECTOR_RADIUS_RATIO = 0.8;
const ARC_SEGMENT_COUNT = 6;
const RAY_COLOR = TONES.orange.main;

export interface Fan {
  vertex: Point;
  rayLength: number;
  /** The direction of each ray, in ascending order. */
  anglesDeg: number[];
}

function listSectorPoints({ vertex, rayLength }: Fan, startDeg: number, endDeg: number): Point[] {
  const stepDeg = (endDeg - startDeg) / ARC_SEGMENT_COUNT;
  return [
    vertex,
    ...range(ARC_SEGMENT_COUNT + 1).map((index) =>
      getPointOnCircle(SECTOR_RADIUS_RATIO * rayLength, startDeg + index * stepDeg, vertex),
    ),
  ];
}

/** One sector for each pair of rays. */
export function listSectors(fan: Fan): Region[] {
  const { anglesDeg } = fan;
  const pieces = anglesDeg
    .slice(1)
    .map((endDeg, index) => listSectorPoints(fan, getItem(anglesDeg, index), endDeg));
  return anglesDeg.flatMap((startDeg, startIndex) =>
    range(startIndex + 1, anglesDeg.length).map((endIndex) => ({
      outline: listSectorPoints(fan, startDeg, getItem(anglesDeg, endIndex)),
      pieces: pieces.slice(startIndex, endIndex),
    })),
  );
}

export function buildRays({ vertex, rayLength, anglesDeg }: Fan, fanIndex: number): Shape {
  const children = anglesDeg.map((angleDeg, index) =>
    createPolyline({
      id: `ray-${index}`,
      points: [vertex, getPointOnCircle(rayLength, angleDeg, vertex)],
      stroke: RAY_COLOR,
    }),
  );
  return createGroup({ id: `fan-${fanIndex}`, children, entrance: 'fade' });
}

export function buildSun({ vertex }: Fan, fanIndex: number): Shape {
  return createCircle({
    id: `sun-${fanIndex}`,
    ...vertex,
    radius: 11,
    fill: TONES.yellow.bright,
    stroke: RAY_COLOR,
    strokeWidth: 2,
  });
}
