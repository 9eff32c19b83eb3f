import { chunk, clamp } from 'es-toolkit';

import { CUBE_SIDES, type CubeSide, type Position, type StackSize } from '../../../diagrams/cube-layout';
import type { HeightMap } from '../../../diagrams/cube-stack';
import type { Cell } from '../../../diagrams/grid';
import { getDigits, getItem } from '../../../domain/lists';

const COLUMN_COUNT = 3;
const MAX_HEIGHT = 3;

export const STACK_PARAMS = { backCode: { min: 0, max: 26 }, dropCode: { min: 0, max: 63 } };

/** A tower exceeds its left neighbour by at most 1 cube, because a deeper gap is hard to read in the picture. */
function createNextRow(rowBehind: readonly number[], drops: readonly number[]): number[] {
  const heights: number[] = [];
  for (const [column, heightBehind] of rowBehind.entries()) {
    const maxHeight = Math.min(heightBehind, rowBehind[column - 1] ?? MAX_HEIGHT);
    const leftHeight = heights[column - 1] ?? MAX_HEIGHT;
    heights.push(clamp(maxHeight - getItem(drops, column), 0, leftHeight + 1));
  }
  return heights;
}

/**
 * Decodes a stack on a 3 x 3 board. The base-3 digits of backCode are the back row's heights minus 1. Each bit
 * of dropCode removes one cube from the tallest tower that leaves the tops behind it and to its left visible.
 * The picture of the stack therefore determines every height.
 */
export function decodeHeightMap({ backCode, dropCode }: { backCode: number; dropCode: number }): HeightMap {
  const rows = [getDigits(backCode, MAX_HEIGHT, COLUMN_COUNT).map((digit) => digit + 1)];
  for (const drops of chunk(getDigits(dropCode, 2, 2 * COLUMN_COUNT), COLUMN_COUNT)) {
    rows.push(createNextRow(getItem(rows, -1), drops));
  }
  return rows;
}

export function createBoxHeightMap({ rowCount, columnCount, levelCount }: StackSize): HeightMap {
  return Array<number[]>(rowCount).fill(Array<number>(columnCount).fill(levelCount));
}

export function measureStack(heights: HeightMap): StackSize {
  return {
    rowCount: heights.length,
    columnCount: getItem(heights, 0).length,
    levelCount: Math.max(...heights.flat()),
  };
}

/** Returns 0 for a cell outside the map. */
export function getTowerHeight(heights: HeightMap, { row, column }: Cell): number {
  return heights[row]?.[column] ?? 0;
}

export function hasCubeInEveryRow(heights: HeightMap): boolean {
  return heights.every((rowHeights) => rowHeights.some((height) => height > 0));
}

/** Lists the sides of a cube that face the viewer and have no neighbouring cube. */
export function listVisibleSides(heights: HeightMap, { row, column, level }: Position): CubeSide[] {
  const isCovered: Record<CubeSide, boolean> = {
    top: getTowerHeight(heights, { row, column }) > level + 1,
    front: getTowerHeight(heights, { row: row + 1, column }) > level,
    right: getTowerHeight(heights, { row, column: column + 1 }) > level,
  };
  return CUBE_SIDES.filter((side) => !isCovered[side]);
}

export function isCubeHidden(heights: HeightMap, cube: Position): boolean {
  return listVisibleSides(heights, cube).length === 0;
}

export function describeHeightMap(heights: HeightMap): string {
  const rows = heights.map((rowHeights) => rowHeights.join(', '));
  return `Towers of cubes. Their heights, from the back row to the front row: ${rows.join('; ')}.`;
}
