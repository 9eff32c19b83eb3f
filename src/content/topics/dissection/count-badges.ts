import { buildBadge } from '../../../diagrams/marks';
import { sequenceShapes, type Shape, type Tone } from '../../../scene';

/** Numbers the shapes from 1, with badges that appear one by one. */
export function buildCountBadges(shapes: readonly Shape[], tone: Tone): Shape[] {
  return sequenceShapes(
    shapes.map(({ id, x, y }, index) => buildBadge({ id: `${id}-count`, text: index + 1, tone, x, y })),
  );
}
