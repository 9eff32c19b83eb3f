import { sum } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { getFacePosition, layOutSlices, layOutStack, projectPosition } from '../../../diagrams/cube-layout';
import type { StackLayout } from '../../../diagrams/cube-layout';
import { buildBoard, buildCubes, listCubes } from '../../../diagrams/cube-stack';
import type { Cube, HeightMap } from '../../../diagrams/cube-stack';
import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { getBounds, getCenter, translateShapes, type Shape, type Tone } from '../../../scene';
import { getTowerHeight, isCubeHidden, listVisibleSides, measureStack } from './height-map';

const STACK_HEIGHT = 180;
const ROW_HEIGHT = 120;
const ROW_TOTAL_Y = 76;

interface TowerPicture {
  stack: Shape[];
  /** The height of each tower, on its top face. */
  badges: Shape[];
}

/** Lists the cubes of a stack with the hidden ones in pink. */
export function listMarkedCubes(heights: HeightMap, tone: Tone): Cube[] {
  return listCubes(heights, tone).map((cube) =>
    isCubeHidden(heights, cube) ? { ...cube, tone: 'pink' } : cube,
  );
}

function buildHeightBadges(heights: HeightMap, getRowLayout: (row: number) => StackLayout): Shape[] {
  return listCubes(heights, 'blue')
    .filter((cube) => cube.level === getTowerHeight(heights, cube) - 1)
    .map(({ row, column, level }) => {
      const top = projectPosition(getRowLayout(row), {
        row: row + 0.5,
        column: column + 0.5,
        level: level + 1,
      });
      return buildBadge({ id: `height-${row}-${column}`, text: level + 1, x: top.x, y: top.y - 3 });
    });
}

/** Numbers the visible cubes, on the front face where that is visible. */
export function buildVisibleCubeBadges(heights: HeightMap, layout: StackLayout): Shape[] {
  return listCubes(heights, 'blue')
    .filter((cube) => !isCubeHidden(heights, cube))
    .map((cube, index) => {
      const sides = listVisibleSides(heights, cube);
      const side = sides.includes('front') ? 'front' : getItem(sides, 0);
      const center = projectPosition(layout, getFacePosition(cube, side, { x: 0.5, y: 0.5 }));
      return buildBadge({ id: `count-${index}`, text: index + 1, tone: 'purple', ...center });
    });
}

export function buildTowers(heights: HeightMap, cubes: readonly Cube[], height = STACK_HEIGHT): TowerPicture {
  const size = measureStack(heights);
  const layout = layOutStack(size, { height });
  return {
    stack: [buildBoard(size, layout), ...buildCubes(cubes, layout)],
    badges: buildHeightBadges(heights, () => layout),
  };
}

/** The rows of a stack side by side, from back to front, with the number of cubes below each. */
export function buildTowerRows(
  heights: HeightMap,
  cubes: readonly Cube[],
): TowerPicture & { totals: Shape[] } {
  const size = measureStack(heights);
  const layouts = layOutSlices(size, 'row', ROW_HEIGHT);
  const rows = layouts.map((layout, row) =>
    buildCubes(
      cubes.filter((cube) => cube.row === row),
      layout,
    ),
  );
  const badges = buildHeightBadges(heights, (row) => getItem(layouts, row));
  const totals = rows.map((rowShapes, row) => {
    const { x } = getCenter(getBounds(rowShapes));
    const text = sum(getItem(heights, row));
    return buildPill({ id: `total-${row}`, text, tone: 'blue', x, y: ROW_TOTAL_Y, sequenceIndex: 2 * row });
  });
  const offset = { x: -getCenter(getBounds(rows.flat())).x };
  return {
    stack: translateShapes(rows.flat(), offset),
    badges: translateShapes(badges, offset),
    totals: translateShapes(totals, offset),
  };
}
