import { range } from 'es-toolkit';

import { getCyclicItem } from '../domain/lists';
import {
  createCircle,
  createPolygon,
  getHeight,
  getPointBounds,
  getPointOnCircle,
  interpolatePoint,
  TONES,
  translateShapes,
} from '../scene';
import type { Point, Shape, Tone } from '../scene';

const HEIGHT = 144;
const POST_RADIUS = 6.5;
const SPLIT_DISTANCE = 12;
const SIDE_TONES: Tone[] = ['pink', 'blue', 'yellow', 'purple', 'red', 'green'];

interface PostPolygonProps {
  sideCount: number;
  gapsPerSide: number;
  /** Gives each side its own colour and moves it outwards. */
  isSplit?: boolean;
}

interface PostPolygon {
  field: Shape;
  /** The posts of each side, clockwise from the bottom. A side includes its first corner but not its last. */
  sides: Shape[][];
}

function listCorners(sideCount: number, radius: number): Point[] {
  return range(sideCount).map((index) => getPointOnCircle(radius, 180 + ((index - 0.5) * 360) / sideCount));
}

/** Posts round a regular polygon about (0, 0), seen from above. */
export function buildPostPolygon({ sideCount, gapsPerSide, isSplit = false }: PostPolygonProps): PostPolygon {
  const radius = HEIGHT / getHeight(getPointBounds(listCorners(sideCount, 1)));
  const corners = listCorners(sideCount, radius);
  const field = createPolygon({
    id: 'field',
    points: corners,
    fill: TONES.green.tint,
    stroke: TONES.green.bright,
  });
  const sides = corners.map((corner, sideIndex) => {
    const colors = TONES[isSplit ? getCyclicItem(SIDE_TONES, sideIndex) : 'orange'];
    const style = { radius: POST_RADIUS, fill: colors.bright, stroke: colors.main, strokeWidth: 2 };
    const posts = range(gapsPerSide).map((postIndex) => {
      const point = interpolatePoint(corner, getCyclicItem(corners, sideIndex + 1), postIndex / gapsPerSide);
      return createCircle({ id: `post-${sideIndex}-${postIndex}`, ...point, ...style });
    });
    const splitOffset = getPointOnCircle(SPLIT_DISTANCE, 180 + (sideIndex * 360) / sideCount);
    return isSplit ? translateShapes(posts, splitOffset) : posts;
  });
  return { field, sides };
}
