import { createCircle, createPolyline, getPointOnCircle, INK, TONES, WHITE } from '../scene';
import type { Shape, ShapeProps } from '../scene';
import { buildArrow } from './arrow';

export type MirrorOrientation = 'vertical' | 'horizontal';

/** Flips a shape over the line x = 0 or y = 0. shape.rotation must be a multiple of 90. */
export function flipShape(shape: Shape, orientation: MirrorOrientation): Shape {
  const isVertical = orientation === 'vertical';
  const position = isVertical ? { x: -shape.x } : { y: -shape.y };
  // Scale applies along the shape's own axes, which an odd number of quarter turns exchanges.
  const isUpright = shape.rotation % 180 === 0;
  const scale = isVertical === isUpright ? { scaleX: -shape.scaleX } : { scaleY: -shape.scaleY };
  return { ...shape, ...position, ...scale };
}

/** Rotates a shape clockwise about its origin. */
export function rotateShape(shape: Shape, quarterTurnCount: number): Shape {
  return { ...shape, rotation: shape.rotation + 90 * quarterTurnCount };
}

/** A dashed line centred on (x, y). */
export function buildMirrorLine(
  props: ShapeProps & { orientation: MirrorOrientation; length: number },
): Shape {
  const points = [-props.length / 2, props.length / 2].map((offset) =>
    props.orientation === 'vertical' ? { x: 0, y: offset } : { x: offset, y: 0 },
  );
  return createPolyline({
    points,
    stroke: INK,
    strokeWidth: 2.5,
    isDashed: true,
    entrance: 'fade',
    ...props,
  });
}

/** Marks the pivot of a turn. */
export function buildPin(props: ShapeProps): Shape {
  return createCircle({ ...props, radius: 5, fill: TONES.purple.main, stroke: WHITE, strokeWidth: 2 });
}

/** A clockwise arrow along the top right of a circle that is centred on (0, 0). */
export function buildTurnArrow(id: string, radius: number): Shape[] {
  return buildArrow({
    id,
    from: getPointOnCircle(radius, 15),
    to: getPointOnCircle(radius, 75),
    bend: 0.14 * radius,
  });
}
