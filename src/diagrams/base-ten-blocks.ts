import { memoize, range } from 'es-toolkit';

import { centerShapes, createGroup, createPath, createRect, TONES } from '../scene';
import type { Point, Shape, ShapeProps, Tone } from '../scene';

export type PlaceValue = 100 | 10 | 1;

/** From left to right. */
export const PLACE_VALUES: readonly PlaceValue[] = [100, 10, 1];
export const PLACE_VALUE_TONES: Record<PlaceValue, Tone> = { 100: 'purple', 10: 'blue', 1: 'pink' };
export const BLOCK_CELL_SIZE = 7;

/** A single cube is larger than a cell, so that it can be counted on a phone. */
const CUBE_SIZE = 9;
const CUBE_PITCH = 15;
const CUBES_PER_COLUMN = 5;
const ROD_PITCH = 10.4;
const MAX_FLAT_OFFSET = 9;
const MAX_FLAT_SPREAD = 21;

function formatCellLines(width: number, height: number): string {
  const xs = range(BLOCK_CELL_SIZE, width, BLOCK_CELL_SIZE).map((offset) => offset - width / 2);
  const ys = range(BLOCK_CELL_SIZE, height, BLOCK_CELL_SIZE).map((offset) => offset - height / 2);
  const verticalLines = xs.map((x) => `M${x} ${-height / 2}v${height}`);
  const horizontalLines = ys.map((y) => `M${-width / 2} ${y}h${width}`);
  return [...verticalLines, ...horizontalLines].join('');
}

const buildBlockParts = memoize((placeValue: PlaceValue): Shape[] => {
  const { main, bright } = TONES[PLACE_VALUE_TONES[placeValue]];
  const face = { id: 'face', fill: bright, stroke: main, strokeWidth: 1.4, radius: 1.5 };
  if (placeValue === 1) return [createRect({ ...face, width: CUBE_SIZE, height: CUBE_SIZE })];
  const height = 10 * BLOCK_CELL_SIZE;
  const width = (placeValue / 10) * BLOCK_CELL_SIZE;
  const data = formatCellLines(width, height);
  return [
    createRect({ ...face, width, height }),
    createPath({ id: 'cells', data, stroke: main, strokeWidth: 0.7, opacity: 0.6 }),
  ];
});

/** A flat of 100 cells, a rod of 10 cells or a single cube, centred on (x, y). */
export function buildBaseTenBlock({ placeValue, ...props }: ShapeProps & { placeValue: PlaceValue }): Shape {
  return createGroup({ ...props, children: buildBlockParts(placeValue) });
}

function getBlockPosition(placeValue: PlaceValue, index: number, count: number): Point {
  if (placeValue === 100) {
    const offset = index * Math.min(MAX_FLAT_OFFSET, MAX_FLAT_SPREAD / (count - 1));
    return { x: offset, y: offset };
  }
  if (placeValue === 10) return { x: index * ROD_PITCH, y: 0 };
  return {
    x: Math.floor(index / CUBES_PER_COLUMN) * CUBE_PITCH,
    y: -(index % CUBES_PER_COLUMN) * CUBE_PITCH,
  };
}

/** Equal blocks with the ids `block-${placeValue}-${index}`, centred on (0, 0). Up to 9 fit in 94 x 94. */
export function buildBaseTenBlocks(placeValue: PlaceValue, count: number): Shape[] {
  const blocks = range(count).map((index) =>
    buildBaseTenBlock({
      id: `block-${placeValue}-${index}`,
      placeValue,
      ...getBlockPosition(placeValue, index, count),
    }),
  );
  return centerShapes(blocks);
}
