import type { Question } from '../src/domain/template';
import { convertToRadians, type Point, type Shape } from '../src/scene';

/** A shape that is not a group, in the coordinates of the whole picture. */
interface DrawnPart extends Point {
  id: string;
  fill?: string;
  /** The vertices of each subpath. Meaningful for paths that use only M, L and Z. */
  polygons: Point[][];
}

function applyPose(shape: Shape, point: Point): Point {
  const angleRad = convertToRadians(shape.rotation);
  const x = (point.x - shape.origin.x) * shape.scaleX;
  const y = (point.y - shape.origin.y) * shape.scaleY;
  return {
    x: shape.x + x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: shape.y + x * Math.sin(angleRad) + y * Math.cos(angleRad),
  };
}

function parsePolygons(data: string): Point[][] {
  return data
    .split('M')
    .slice(1)
    .map((subpath) =>
      Array.from(subpath.matchAll(/([-\d.]+) ([-\d.]+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) })),
    );
}

function listLocalParts({ id, drawing, origin }: Shape, idPattern: RegExp): DrawnPart[] {
  if (drawing.kind === 'group') return listDrawnParts(drawing.children, idPattern);
  if (!idPattern.test(id)) return [];
  if (drawing.kind === 'path') {
    return [{ id, ...origin, fill: drawing.fill, polygons: parsePolygons(drawing.data) }];
  }
  return [{ id, ...origin, polygons: [] }];
}

/** Flattens groups and applies every pose, so that a solver reads what is displayed. */
export function listDrawnParts(shapes: readonly Shape[], idPattern = /./): DrawnPart[] {
  return shapes.flatMap((shape) =>
    listLocalParts(shape, idPattern).map((part) => ({
      ...part,
      ...applyPose(shape, part),
      polygons: part.polygons.map((polygon) => polygon.map((point) => applyPose(shape, point))),
    })),
  );
}

/** Lists the ids of the picture choices whose shapes satisfy the predicate. */
export function listMatchingChoiceIds(
  { choices }: Question,
  predicate: (shapes: Shape[]) => boolean,
): string[] {
  return (choices ?? []).filter(({ shapes = [] }) => predicate(shapes)).map(({ id }) => id);
}
