import { meanBy, range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createGroup, createLabel, createRect, getPointOnCircle, interpolatePoint, TONES } from '../scene';
import type { Point, Shape } from '../scene';
import { buildBadge } from './marks';

export const RING_RADIUS = 66;
const ROW_WIDTH = 264;
const MAX_POST_SIZE = 56;
const POST_BADGE_OFFSET = 9;
const GAP_BADGE_OFFSET = 18;
const GAP_LABEL_OFFSET = 42;

/** Returns the parts of a post that stands on (0, 0) and fits a square whose side is `size`. */
export type PostFactory = (size: number, postIndex: number) => Shape[];

interface PostRowProps {
  gapCount: number;
  createPost: PostFactory;
  postSize?: number;
  /** 0 is a straight row on y = 0. 1 is a ring about (0, 0), in which the last post covers the first. */
  bend?: number;
}

export interface PostRow {
  /** The gaps and the posts. */
  shapes: Shape[];
  posts: Shape[];
  gaps: Shape[];
  postBadges: Shape[];
  gapBadges: Shape[];
  /** Each gap badge, moved onto the post that ends its gap. The first post gets none. */
  pairedBadges: Shape[];
}

function listPostPoints(gapAnglesDeg: readonly number[], pitch: number): Point[] {
  const points = [{ x: 0, y: 0 }];
  for (const angleDeg of gapAnglesDeg)
    points.push(getPointOnCircle(pitch, angleDeg + 90, getItem(points, -1)));
  const midpoints = listMidpoints(points);
  const center = { x: meanBy(midpoints, ({ x }) => x), y: meanBy(midpoints, ({ y }) => y) };
  return points.map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
}

function listMidpoints(points: readonly Point[]): Point[] {
  return points.slice(1).map((point, index) => interpolatePoint(getItem(points, index), point, 0.5));
}

/** Evenly spaced posts with a bar in each gap. Drawings are independent of `bend`, so the row bends smoothly. */
export function buildPostRow({ gapCount, createPost, bend = 0, ...props }: PostRowProps): PostRow {
  const rowPitch = ROW_WIDTH / gapCount;
  const ringPitch = 2 * RING_RADIUS * Math.sin(Math.PI / gapCount);
  // Quadratic growth keeps a partly bent row within SCENE_WIDTH.
  const pitch = rowPitch + (ringPitch - rowPitch) * bend ** 2;
  const postSize = props.postSize ?? Math.min(MAX_POST_SIZE, rowPitch * 1.15);
  const turnDeg = (bend * 360) / gapCount;
  const gapAnglesDeg = range(gapCount).map((index) => (index + 0.5 - gapCount / 2) * turnDeg);
  const points = listPostPoints(gapAnglesDeg, pitch);

  const posts = points.map((point, index) => {
    const rotation = (index - gapCount / 2) * turnDeg;
    const children = createPost(postSize, index);
    return createGroup({ id: `post-${index}`, ...point, rotation, origin: { x: 0, y: 0 }, children });
  });
  const bar = {
    width: rowPitch - 6,
    height: 6,
    radius: 3,
    scaleX: pitch / rowPitch,
    fill: TONES.pink.bright,
  };
  const gaps = listMidpoints(points).map((point, index) =>
    createRect({ id: `gap-${index}`, ...point, ...bar, rotation: getItem(gapAnglesDeg, index) }),
  );
  const postBadges = posts.map((post, index) => {
    const point = getPointOnCircle(postSize + POST_BADGE_OFFSET, post.rotation, post);
    return buildBadge({ id: `${post.id}-badge`, text: index + 1, ...point });
  });
  const gapBadges = gaps.map(({ id, x, y }, index) =>
    buildBadge({ id: `${id}-badge`, text: index + 1, tone: 'pink', x, y: y + GAP_BADGE_OFFSET * (1 - bend) }),
  );
  const pairedBadges = gapBadges.map((badge, index) => {
    const { x, y } = getItem(postBadges, index + 1);
    return { ...badge, x, y };
  });
  return { shapes: [...gaps, ...posts], posts, gaps, postBadges, gapBadges, pairedBadges };
}

/** The same text below each gap badge of a straight row. */
export function buildGapLabels({ gaps }: PostRow, text: string | number): Shape[] {
  const fontSize = gaps.length > 6 ? 14 : 18;
  return gaps.map(({ id, x }) =>
    createLabel({ id: `${id}-label`, text, x, y: GAP_LABEL_OFFSET, fontSize, color: TONES.purple.main }),
  );
}
