import { buildPostRow, RING_RADIUS, type PostRow } from '../../../diagrams/post-row';
import { createCircle, createSprite, TONES, type Shape } from '../../../scene';
import { createTree } from './post-factories';

const TREE_SIZE = 38;
const INTERMEDIATE_BENDS = [0.45, 0.75];

export const pond: Shape = createCircle({
  id: 'pond',
  radius: RING_RADIUS,
  fill: TONES.blue.tint,
  entrance: 'fade',
});
export const duck: Shape = createSprite({ id: 'duck', name: 'duck', size: 44 });

export function buildBentRow(gapCount: number, bend: number): PostRow {
  return buildPostRow({ gapCount, bend, createPost: createTree, postSize: TREE_SIZE });
}

/** The states between the straight row and the ring. */
export function listBendingRows(gapCount: number): PostRow[] {
  return INTERMEDIATE_BENDS.map((bend) => buildBentRow(gapCount, bend));
}

export function omitFirstPost({ gaps, posts }: PostRow): Shape[] {
  return [...gaps, ...posts.slice(1)];
}
