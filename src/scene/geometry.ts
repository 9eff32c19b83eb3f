import type { Bounds, Point, Shape } from './shape';

export function getWidth(bounds: Bounds): number {
  return bounds.right - bounds.left;
}

export function getHeight(bounds: Bounds): number {
  return bounds.bottom - bounds.top;
}

export function getAspectRatio(bounds: Bounds): number {
  return getWidth(bounds) / getHeight(bounds);
}

export function getCenter(bounds: Bounds): Point {
  return { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
}

export function createCenteredBounds(width: number, height: number): Bounds {
  return { left: -width / 2, top: -height / 2, right: width / 2, bottom: height / 2 };
}

export function padBounds({ left, top, right, bottom }: Bounds, padding: number): Bounds {
  return { left: left - padding, top: top - padding, right: right + padding, bottom: bottom + padding };
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** angleDeg is measured clockwise from 12 o'clock. */
export function getPointOnCircle(radius: number, angleDeg: number, center: Point = { x: 0, y: 0 }): Point {
  const angleRad = convertToRadians(angleDeg);
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns empty bounds at (0, 0) when points is empty. */
export function getPointBounds(points: readonly Point[]): Bounds {
  const first = points[0] ?? { x: 0, y: 0 };
  const bounds = { left: first.x, top: first.y, right: first.x, bottom: first.y };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

function listRotatedCorners(shape: Shape): Point[] {
  const { left, top, right, bottom } = shape.localBounds;
  const angleRad = convertToRadians(shape.rotation);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  function transformPoint(x: number, y: number): Point {
    const offsetX = (x - shape.origin.x) * shape.scaleX;
    const offsetY = (y - shape.origin.y) * shape.scaleY;
    return { x: shape.x + offsetX * cosine - offsetY * sine, y: shape.y + offsetX * sine + offsetY * cosine };
  }
  return [
    transformPoint(left, top),
    transformPoint(right, top),
    transformPoint(right, bottom),
    transformPoint(left, bottom),
  ];
}

export function getBounds(shapes: readonly Shape[]): Bounds {
  const corners: Point[] = [];
  for (const shape of shapes) {
    const { x, y, scaleX, scaleY, rotation, origin, localBounds } = shape;
    if (rotation === 0) {
      // Two opposite corners suffice, and layout measures thousands of shapes for one explanation.
      corners.push(
        { x: x + (localBounds.left - origin.x) * scaleX, y: y + (localBounds.top - origin.y) * scaleY },
        { x: x + (localBounds.right - origin.x) * scaleX, y: y + (localBounds.bottom - origin.y) * scaleY },
      );
    } else {
      corners.push(...listRotatedCorners(shape));
    }
  }
  return getPointBounds(corners);
}

/** In the order of SVG's matrix(a b c d e f). */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns the transform from the coordinates of shape.drawing to those of its parent. */
export function getPoseMatrix({ x, y, rotation, scaleX, scaleY, origin }: Shape): Matrix {
  const angleRad = convertToRadians(rotation);
  const a = scaleX * Math.cos(angleRad);
  const b = scaleX * Math.sin(angleRad);
  const c = -scaleY * Math.sin(angleRad);
  const d = scaleY * Math.cos(angleRad);
  return [a, b, c, d, x - a * origin.x - c * origin.y, y - b * origin.x - d * origin.y];
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
