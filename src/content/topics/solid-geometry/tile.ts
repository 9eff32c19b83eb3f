import { buildCubes, listCubes } from '../../../diagrams/cube-stack';
import { getItem } from '../../../domain/lists';
import type { Shape, Tone } from '../../../scene';

const COLUMN_TONES: Tone[] = ['blue', 'green', 'yellow', 'orange', 'pink'];
const HEIGHTS = [
  [1, 1, 2, 2, 2],
  [1, 1, 1, 1, 0],
];

const cubes = listCubes(HEIGHTS, 'blue').map((cube) => ({
  ...cube,
  tone: getItem(COLUMN_TONES, cube.column),
}));

export const tile: Shape[] = buildCubes(cubes, { cubeSize: 36, origin: { x: 0, y: 0 } });
