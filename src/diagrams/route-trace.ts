import { range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createGroup, createPolyline, createSprite } from '../scene';
import type { Point, Shape, Step } from '../scene';
import { getDistance, getHeadingDeg } from './segments';

const DEFAULT_STROKE_WIDTH = 6;
/** Not 0, because a native view needs an invertible transform. */
const COLLAPSED_SCALE = 0.01;
const PEN_SIZE = 32;
/** Distance along each axis from the centre of the pencil sprite to its tip. */
const PEN_TIP_OFFSET = 13.5;

export interface RouteTrace {
  id: string;
  points: readonly Point[];
  /** The pen or walker. Its origin follows the route. */
  marker: Shape;
  color: string;
  strokeWidth?: number;
  /** Rotates the marker, which must be drawn facing up, to the direction of travel. */
  isMarkerRotated?: boolean;
  /** Painted below the edge strokes. */
  background?: readonly Shape[];
  /** Painted between the edge strokes and the marker. */
  foreground?: readonly Shape[];
}

/** A pencil whose origin is its tip. */
export function buildPen(position: Point = { x: 0, y: 0 }): Shape {
  const offset = { x: PEN_TIP_OFFSET, y: -PEN_TIP_OFFSET };
  const children = [createSprite({ id: 'pencil', name: 'pencil', size: PEN_SIZE, ...offset })];
  return createGroup({ id: 'pen', x: position.x, y: position.y, origin: { x: 0, y: 0 }, children });
}

/** Returns the turn at the inner point points[index], in [-180, 180). A right turn is positive. */
export function getTurnDeg(points: readonly Point[], index: number): number {
  const point = getItem(points, index);
  const incomingDeg = getHeadingDeg(getItem(points, index - 1), point);
  const outgoingDeg = getHeadingDeg(point, getItem(points, index + 1));
  return ((outgoingDeg - incomingDeg + 540) % 360) - 180;
}

/** Keeps the two ends of a route and the points at which it turns. Consecutive points must differ. */
export function simplifyRoute(points: readonly Point[]): Point[] {
  return points.filter(
    (_, index) => index === 0 || index === points.length - 1 || getTurnDeg(points, index) !== 0,
  );
}

/** Accumulates the turns, so that the marker never rotates by more than 180 degrees between frames. */
function getMarkerRotation(points: readonly Point[], edgeCount: number): number {
  const initialDeg = getHeadingDeg(getItem(points, 0), getItem(points, 1));
  return range(1, edgeCount).reduce((rotation, index) => rotation + getTurnDeg(points, index), initialDeg);
}

function buildEdgeStroke(trace: RouteTrace, edgeIndex: number): Shape {
  const from = getItem(trace.points, edgeIndex);
  const to = getItem(trace.points, edgeIndex + 1);
  const origin = { x: 0, y: 0 };
  return createPolyline({
    id: `${trace.id}-${edgeIndex}`,
    points: [origin, { x: getDistance(from, to), y: 0 }],
    origin,
    x: from.x,
    y: from.y,
    rotation: getHeadingDeg(from, to) - 90,
    stroke: trace.color,
    strokeWidth: trace.strokeWidth ?? DEFAULT_STROKE_WIDTH,
    entrance: 'fade',
  });
}

/** The scene after the marker has travelled along edgeCount edges, by default all of them. */
export function buildRouteTrace(trace: RouteTrace, edgeCount: number = trace.points.length - 1): Shape[] {
  const { points, marker, background = [], foreground = [] } = trace;
  const strokes = range(edgeCount).map((edgeIndex) => buildEdgeStroke(trace, edgeIndex));
  // The next edge is present but collapsed, so that it extends with the same easing as the marker moves.
  if (edgeCount < points.length - 1)
    strokes.push({ ...buildEdgeStroke(trace, edgeCount), scaleX: COLLAPSED_SCALE });
  const { x, y } = getItem(points, edgeCount);
  const rotation = trace.isMarkerRotated ? getMarkerRotation(points, edgeCount) : marker.rotation;
  return [...background, ...strokes, ...foreground, { ...marker, x, y, rotation }];
}

/** One frame per edge. The previous step or frame must be buildRouteTrace(trace, 0). */
export function continueRouteTrace(trace: RouteTrace): Required<Omit<Step, 'text'>> {
  const frames = range(1, trace.points.length - 1).map((edgeCount) => buildRouteTrace(trace, edgeCount));
  return { frames, shapes: buildRouteTrace(trace) };
}

/** Puts the marker on the first point, then plays one frame per edge. */
export function animateRouteTrace(trace: RouteTrace): Required<Omit<Step, 'text'>> {
  const { frames, shapes } = continueRouteTrace(trace);
  return { frames: [buildRouteTrace(trace, 0), ...frames], shapes };
}
