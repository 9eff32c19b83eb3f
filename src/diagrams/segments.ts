import { getCyclicItem } from '../domain/lists';
import { interpolatePoint, type Point } from '../scene';

export interface Segment<Vertex = Point> {
  from: Vertex;
  to: Vertex;
}

export function listSides<Vertex>(polygon: readonly Vertex[]): Segment<Vertex>[] {
  return polygon.map((from, index) => ({ from, to: getCyclicItem(polygon, index + 1) }));
}

export function getMidpoint({ from, to }: Segment): Point {
  return interpolatePoint(from, to, 0.5);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Degrees clockwise from 12 o'clock. */
export function getHeadingDeg(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}
