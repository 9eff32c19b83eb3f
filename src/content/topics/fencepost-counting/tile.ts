import { buildPostRow } from '../../../diagrams/post-row';
import type { Shape } from '../../../scene';
import { createTree } from './post-factories';

const row = buildPostRow({ gapCount: 2, createPost: createTree, postSize: 130 });

export const tile: Shape[] = [
  ...row.shapes,
  ...row.gapBadges.map((badge) => ({ ...badge, y: 4, scaleX: 2.6, scaleY: 2.6 })),
];
