import { lruMemoize } from 'reselect';
import { svgPathBbox } from 'svg-path-bbox';

import { createCenteredBounds, getBounds, getCenter, getPointBounds, padBounds } from './geometry';
import { INK } from './palette';
import type { Bounds, Drawing, Motion, PathStyle, Point, Pose, Shape } from './shape';
import type { SpriteName } from './sprites';
import { ALIGNMENT_FRACTIONS, layOutText, type TextStyle } from './text-layout';

export type ShapeProps = { id: string } & Partial<Pose> & Motion;
type PathProps = ShapeProps & PathStyle;
/** `origin` is the pivot of rotation and scale. It defaults to the centre of the drawing. */
type OriginProps = { origin?: Point };

const DEFAULT_STROKE_WIDTH = 3;

/** Parsing is slow, and each step of an explanation builds the paths of the previous step again. */
const measurePath = lruMemoize(svgPathBbox, { maxSize: 32 });

/** Without props.x and props.y, the drawing appears at its own coordinates. */
function createShape(props: ShapeProps & OriginProps, drawing: Drawing, localBounds: Bounds): Shape {
  const origin = props.origin ?? getCenter(localBounds);
  return {
    id: props.id,
    drawing,
    localBounds,
    origin,
    x: props.x ?? origin.x,
    y: props.y ?? origin.y,
    scaleX: props.scaleX ?? 1,
    scaleY: props.scaleY ?? 1,
    rotation: props.rotation ?? 0,
    opacity: props.opacity ?? 1,
    entrance: props.entrance,
    arcHeight: props.arcHeight,
    emphasis: props.emphasis,
    syncWord: props.syncWord,
    sequenceIndex: props.sequenceIndex,
  };
}

function createPathShape(props: PathProps & OriginProps, data: string, outlineBounds: Bounds): Shape {
  const { fill, stroke, isDashed } = props;
  const strokeWidth = stroke ? (props.strokeWidth ?? DEFAULT_STROKE_WIDTH) : 0;
  const drawing: Drawing = { kind: 'path', data, fill, stroke, strokeWidth, isDashed };
  return createShape(props, drawing, padBounds(outlineBounds, strokeWidth / 2));
}

/** Returns the dash length and the gap length of a path with isDashed. */
export function getDashPattern(strokeWidth: number): number[] {
  return [2 * strokeWidth, 2.5 * strokeWidth];
}

/** Formats a point for SVG path data, without exponent notation. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function createPath(props: PathProps & OriginProps & { data: string }): Shape {
  const [left, top, right, bottom] = measurePath(props.data);
  return createPathShape(props, props.data, { left, top, right, bottom });
}

export function createPolyline(props: PathProps & OriginProps & { points: readonly Point[] }): Shape {
  const data = `M${props.points.map(formatPoint).join('L')}`;
  return createPathShape({ stroke: INK, ...props }, data, getPointBounds(props.points));
}

/** Separate straight lines as one path. Unlike createPath, it parses no path data. */
export function createLineSegments(
  props: PathProps & { segments: readonly { from: Point; to: Point }[] },
): Shape {
  const data = props.segments.map(({ from, to }) => `M${formatPoint(from)}L${formatPoint(to)}`).join('');
  return createPathShape(props, data, getPointBounds(props.segments.flatMap(({ from, to }) => [from, to])));
}

export function createPolygon(props: PathProps & OriginProps & { points: readonly Point[] }): Shape {
  return createPathShape(props, `M${props.points.map(formatPoint).join('L')}Z`, getPointBounds(props.points));
}

/** (x, y) is the centre. */
export function createRect(props: PathProps & { width: number; height: number; radius?: number }): Shape {
  const bounds = createCenteredBounds(props.width, props.height);
  const { left, top, right, bottom } = bounds;
  const radius = Math.min(props.radius ?? 0, right, bottom);
  if (radius <= 0) return createPathShape(props, `M${left} ${top}H${right}V${bottom}H${left}Z`, bounds);
  const arc = `A${radius} ${radius} 0 0 1 `;
  const data =
    `M${left + radius} ${top}H${right - radius}${arc}${right} ${top + radius}` +
    `V${bottom - radius}${arc}${right - radius} ${bottom}H${left + radius}${arc}${left} ${bottom - radius}` +
    `V${top + radius}${arc}${left + radius} ${top}Z`;
  return createPathShape(props, data, bounds);
}

/** (x, y) is the centre. */
export function createEllipse(props: PathProps & { radiusX: number; radiusY: number }): Shape {
  const { radiusX, radiusY } = props;
  const arc = `A${radiusX} ${radiusY} 0 0 1 0 `;
  const data = `M0 ${-radiusY}${arc}${radiusY}${arc}${-radiusY}Z`;
  return createPathShape(props, data, createCenteredBounds(2 * radiusX, 2 * radiusY));
}

/** (x, y) is the centre. */
export function createCircle(props: PathProps & { radius: number }): Shape {
  return createEllipse({ ...props, radiusX: props.radius, radiusY: props.radius });
}

/** y is the vertical centre. x is the left edge, centre or right edge, according to `align`. */
export function createLabel(props: ShapeProps & Partial<TextStyle> & { text: string | number }): Shape {
  const { fontSize = 20, color = INK, align = 'center', maxWidth = Infinity, x = 0, y = 0 } = props;
  const { runs, width, height } = layOutText(String(props.text), { fontSize, color, align, maxWidth });
  const origin = { x: width * ALIGNMENT_FRACTIONS[align], y: height / 2 };
  const localBounds = { left: 0, top: 0, right: width, bottom: height };
  return createShape({ ...props, x, y, origin }, { kind: 'label', runs, fontSize }, localBounds);
}

/** (x, y) is the centre. */
export function createSprite(props: ShapeProps & { name: SpriteName; size: number }): Shape {
  const { name, size } = props;
  return createShape(props, { kind: 'sprite', name }, createCenteredBounds(size, size));
}

/** The children are animated and transformed as one shape. */
export function createGroup(props: ShapeProps & OriginProps & { children: Shape[] }): Shape {
  return createShape(props, { kind: 'group', children: props.children }, getBounds(props.children));
}
