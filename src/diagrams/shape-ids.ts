import type { Shape } from '../scene';

export function filterByIdPrefix(shapes: readonly Shape[], idPrefix: string): Shape[] {
  return shapes.filter(({ id }) => id.startsWith(idPrefix));
}

/** The copies have their own ids, so that they can be shown and animated beside the originals. */
export function copyShapes(shapes: readonly Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, id: `${shape.id}-copy` }));
}
