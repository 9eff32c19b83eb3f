import type { Shape } from '../../../scene';
import { buildSledTrack } from './sled-track';

const TRACK = [
  { x: -70, y: 22 },
  { x: -38, y: 22 },
  { x: -38, y: -22 },
  { x: 12, y: -22 },
  { x: 12, y: 22 },
  { x: 58, y: 22 },
];

export const tile: Shape[] = buildSledTrack(TRACK, 4);
