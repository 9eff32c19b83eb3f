import { range, sumBy, uniq } from 'es-toolkit';

import { getCyclicItem, getItem } from '../../../domain/lists';
import { getPointOnCircle, type Point } from '../../../scene';

export const PART_NAMES = ['corner', 'edge', 'face'] as const;

export type PartName = (typeof PART_NAMES)[number];

/** The projected vertices of a corner, an edge or a face. A face that the viewer sees runs clockwise. */
export type Part = Point[];

export interface PartGroup {
  location: string;
  parts: Part[];
}

/** A horizontal regular polygon, or an apex when radius is 0. */
interface Ring {
  y: number;
  radius: number;
}

interface Solid {
  /** Listed from top to bottom. */
  rings: Ring[];
  sideCount: number;
  /** The turn about the vertical axis that keeps every vertex clear of the other edges in the picture. */
  rotationDeg: number;
}

const PRISM: Ring[] = [
  { y: -50, radius: 78 },
  { y: 50, radius: 78 },
];
const PYRAMID: Ring[] = [
  { y: -76, radius: 0 },
  { y: 46, radius: 86 },
];
const DOUBLE_PYRAMID: Ring[] = [
  { y: -80, radius: 0 },
  { y: 0, radius: 84 },
  { y: 80, radius: 0 },
];
const ROOFED_PRISM: Ring[] = [
  { y: -84, radius: 0 },
  { y: -16, radius: 78 },
  { y: 56, radius: 78 },
];

export const SOLIDS: Solid[] = [
  { rings: PRISM, sideCount: 3, rotationDeg: 16 },
  { rings: PRISM, sideCount: 4, rotationDeg: 20 },
  { rings: PRISM, sideCount: 5, rotationDeg: 36 },
  { rings: PRISM, sideCount: 6, rotationDeg: 17 },
  { rings: PYRAMID, sideCount: 3, rotationDeg: 16 },
  { rings: PYRAMID, sideCount: 4, rotationDeg: 18 },
  { rings: PYRAMID, sideCount: 5, rotationDeg: 36 },
  { rings: PYRAMID, sideCount: 6, rotationDeg: 30 },
  { rings: DOUBLE_PYRAMID, sideCount: 3, rotationDeg: 8 },
  { rings: DOUBLE_PYRAMID, sideCount: 4, rotationDeg: 16 },
  { rings: ROOFED_PRISM, sideCount: 3, rotationDeg: 12 },
  { rings: ROOFED_PRISM, sideCount: 4, rotationDeg: 15 },
  { rings: ROOFED_PRISM, sideCount: 5, rotationDeg: 36 },
];

const FORESHORTENING = 0.32;

function listRingVertices({ y, radius }: Ring, { sideCount, rotationDeg }: Solid): Point[] {
  if (radius === 0) return [{ x: 0, y }];
  return range(sideCount).map((index) => {
    const point = getPointOnCircle(radius, 180 + rotationDeg + (index * 360) / sideCount);
    return { x: point.x, y: y + point.y * FORESHORTENING };
  });
}

function describeRing(ringIndex: number, ringCount: number): string {
  if (ringIndex === 0) return 'at the top';
  return ringIndex === ringCount - 1 ? 'at the bottom' : 'round the middle';
}

function describeBand(bandIndex: number, ringCount: number): string {
  if (ringCount === 2) return 'round the sides';
  return bandIndex === 0 ? 'on the upper half' : 'on the lower half';
}

function listRingParts(ring: Point[], partName: PartName, isEnd: boolean): Part[] {
  if (partName === 'corner') return ring.map((vertex) => [vertex]);
  if (ring.length === 1) return [];
  if (partName === 'edge') return ring.map((vertex, index) => [vertex, getCyclicItem(ring, index + 1)]);
  return isEnd ? [ring] : [];
}

/** Lists the edges or faces that join two consecutive rings. */
function listBandParts(upper: Point[], lower: Point[], partName: PartName): Part[] {
  if (partName === 'corner') return [];
  return range(Math.max(upper.length, lower.length)).map((index) => {
    const edge = [getCyclicItem(upper, index), getCyclicItem(lower, index)];
    if (partName === 'edge') return edge;
    return uniq([...edge, getCyclicItem(lower, index + 1), getCyclicItem(upper, index + 1)]);
  });
}

export function isFacingViewer(face: Part): boolean {
  const sides = face.map((from, index) => ({ from, to: getCyclicItem(face, index + 1) }));
  return sumBy(sides, ({ from, to }) => from.x * to.y - to.x * from.y) > 0;
}

function containsPart(face: Part, part: Part): boolean {
  return part.every(({ x, y }) => face.some((vertex) => vertex.x === x && vertex.y === y));
}

/** Counts the parts that would be visible if the solid with these faces were opaque. */
export function countVisibleParts(parts: readonly Part[], faces: readonly Part[]): number {
  const nearFaces = faces.filter(isFacingViewer);
  return parts.filter((part) => nearFaces.some((face) => containsPart(face, part))).length;
}

/** Groups the corners, edges or faces of a solid from top to bottom. */
export function listPartGroups(solid: Solid, partName: PartName): PartGroup[] {
  const rings = solid.rings.map((ring) => listRingVertices(ring, solid));
  const groups = rings.flatMap((ring, index) => {
    const location = describeRing(index, rings.length);
    if (index === rings.length - 1)
      return [{ location, parts: listRingParts([...ring].reverse(), partName, true) }];
    return [
      { location, parts: listRingParts(ring, partName, index === 0) },
      {
        location: describeBand(index, rings.length),
        parts: listBandParts(ring, getItem(rings, index + 1), partName),
      },
    ];
  });
  return groups.filter((group) => group.parts.length > 0);
}
