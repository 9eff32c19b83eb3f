import { getBounds, getCenter, getHeight, getWidth } from './geometry';
import type { Motion, Point, Shape, Size } from './shape';

const DEFAULT_GAP = 14;
export const DIMMED_OPACITY = 0.3;

export function translateShapes(shapes: readonly Shape[], { x = 0, y = 0 }: Partial<Point>): Shape[] {
  return shapes.map((shape) => ({ ...shape, x: shape.x + x, y: shape.y + y }));
}

/** Scales positions and sizes about (0, 0). */
export function scaleShapes(shapes: readonly Shape[], factor: number): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    x: shape.x * factor,
    y: shape.y * factor,
    scaleX: shape.scaleX * factor,
    scaleY: shape.scaleY * factor,
  }));
}

export function centerShapes(shapes: readonly Shape[], { x = 0, y = 0 }: Partial<Point> = {}): Shape[] {
  const center = getCenter(getBounds(shapes));
  return translateShapes(shapes, { x: x - center.x, y: y - center.y });
}

/** Scales shapes to the largest size that fits width and height, centred on (0, 0). */
export function fitShapes(shapes: readonly Shape[], size: Size): Shape[] {
  const bounds = getBounds(shapes);
  const factor = Math.min(size.width / getWidth(bounds), size.height / getHeight(bounds));
  return centerShapes(scaleShapes(shapes, factor));
}

/** Keeps the position of the first block and translates each following block below the previous one. */
export function stackVertically(blocks: readonly (readonly Shape[])[], gap: number = DEFAULT_GAP): Shape[] {
  const stack: Shape[] = [];
  for (const block of blocks) {
    const y = stack.length === 0 ? 0 : getBounds(stack).bottom + gap - getBounds(block).top;
    stack.push(...translateShapes(block, { y }));
  }
  return stack;
}

/** Arranges blocks from left to right with their centres on y = 0, and centres the row on x = 0. */
export function stackHorizontally(blocks: readonly (readonly Shape[])[], gap: number = DEFAULT_GAP): Shape[] {
  const row: Shape[] = [];
  let left = 0;
  for (const block of blocks.filter((shapes) => shapes.length > 0)) {
    const width = getWidth(getBounds(block));
    row.push(...centerShapes(block, { x: left + width / 2 }));
    left += width + gap;
  }
  return centerShapes(row);
}

export function applyMotion(shapes: readonly Shape[], motion: Motion): Shape[] {
  return shapes.map((shape) => ({ ...shape, ...motion }));
}

/** Animates the shapes one by one, in array order. */
export function sequenceShapes(shapes: readonly Shape[], motion: Motion = {}): Shape[] {
  return shapes.map((shape, sequenceIndex) => ({ ...shape, ...motion, sequenceIndex }));
}

/** Returns the shape with this id. Throws when there is none. */
export function getShape(shapes: readonly Shape[], id: string): Shape {
  const shape = shapes.find((candidate) => candidate.id === id);
  if (!shape) throw new Error(`No shape has id "${id}"`);
  return shape;
}

export function dimShapes(shapes: readonly Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, opacity: DIMMED_OPACITY }));
}
