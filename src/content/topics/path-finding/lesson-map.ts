import { createGroup, createPath, createRect, createSprite, TONES, WHITE } from '../../../scene';
import type { Shape } from '../../../scene';
import { TRACK_COLOR } from './sled-track';
import { buildSled } from './sled';

const SLED_POSES = {
  top: { x: 0, y: -42, rotation: 180 },
  junction: { x: 0, y: 38, rotation: 180 },
  snowman: { x: -62, y: 38, rotation: 270 },
  pie: { x: 58, y: 38, rotation: 90 },
};
const TREE_XS = [-122, -76, 76, 122];

export type SledPose = keyof typeof SLED_POSES;

/** A T-junction on a card of 310 x 170 about (0, 0), with a snowman on the left and a pie on the right. */
export function buildJunctionMap(sledPose: SledPose): Shape[] {
  const children = [
    createRect({
      id: 'card',
      width: 306,
      height: 166,
      radius: 18,
      fill: WHITE,
      stroke: TONES.blue.bright,
      strokeWidth: 4,
    }),
    createPath({ id: 'tracks', data: 'M0 -58V38M-118 38H118', stroke: TRACK_COLOR, strokeWidth: 32 }),
    ...TREE_XS.map((x) => createSprite({ id: `tree${x}`, name: 'evergreen-tree', size: 50, x, y: -44 })),
  ];
  const snowmanRotation = sledPose === 'snowman' ? -35 : 0;
  return [
    createGroup({ id: 'map', children, entrance: 'fade' }),
    createSprite({
      id: 'map-snowman',
      name: 'snowman-without-snow',
      size: 66,
      x: -112,
      y: 28,
      rotation: snowmanRotation,
      sequenceIndex: 1,
    }),
    createSprite({ id: 'pie', name: 'pie', size: 56, x: 118, y: 34 }),
    buildSled({ id: 'sled', scale: 1.5, ...SLED_POSES[sledPose] }),
  ];
}
