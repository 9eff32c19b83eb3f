import { chunk } from 'es-toolkit';

import type { Position, StackSize } from '../../../diagrams/cube-layout';
import type { HeightMap } from '../../../diagrams/cube-stack';
import type { Cell } from '../../../diagrams/grid';
import { getDigits, getItem } from '../../../domain/lists';

const COLUMN_COUNT = 3;
const MAX_HEIGHT = 3;

export const STACK_PARAMS = { backCode: { min: 0, max: 26 }, dropCode: { min: 0, max: 63 } };

/**
 * Decodes a stack on a 3 x 3 board. The base-3 digits of backCode are the back row's heights minus 1. Each bit
 * of dropCode removes one cube from the tallest tower that leaves the tops behind it and to its left visible.
 * The picture of the stack therefore determines every height.
 */
export function decodeHeightMap({ backCode, dropCode }: { backCode: number; dropCode: number }): HeightMap {
  const rows = [getDigits(backCode, MAX_HEIGHT, COLUMN_COUNT).map((digit) => digit + 1)];
  for (const drops of chunk(getDigits(dropCode, 2, 2 * COLUMN_COUNT), COLUMN_COUNT)) {
    const rowBehind = getItem(rows, -1);
    const maxHeights = rowBehind.map((height, column) =>
      Math.min(height, rowBehind[column - 1] ?? MAX_HEIGHT),
    );
    rows.push(maxHeights.map((maxHeight, column) => Math.max(0, maxHeight - getItem(drops, column))));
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

/** A cube is hidden when it has a neighbour above it, in front of it and to its right. */
export function isCubeHidden(heights: HeightMap, { row, column, level }: Position): boolean {
  return (
    getTowerHeight(heights, { row, column }) > level + 1 &&
    getTowerHeight(heights, { row: row + 1, column }) > level &&
    getTowerHeight(heights, { row, column: column + 1 }) > level
  );
}

export function describeHeightMap(heights: HeightMap): string {
  const rows = heights.map((rowHeights) => rowHeights.join(', '));
  return `Towers of cubes. Their heights, from the back row to the front row: ${rows.join('; ')}.`;
}
