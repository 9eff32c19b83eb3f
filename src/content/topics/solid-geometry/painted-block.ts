import { layOutStack, type Position, type StackSize } from '../../../diagrams/cube-layout';
import { buildCube, buildCubeFace, listCubes, type Cube } from '../../../diagrams/cube-stack';
import { buildGrid, listCells } from '../../../diagrams/grid';
import { createGroup, createLabel, TONES, translateShapes, type Shape } from '../../../scene';
import { createBoxHeightMap } from './height-map';

const MAP_CELL_SIZE = 25;
const MAP_X = 92;
const LAYER_GAP = 26;

export function listBlockCubes(size: StackSize): Cube[] {
  return listCubes(createBoxHeightMap(size), 'red');
}

export function isInView(size: StackSize, { row, column, level }: Position): boolean {
  return row === size.rowCount - 1 || column === size.columnCount - 1 || level === size.levelCount - 1;
}

/** Every dimension of size must be at least 2. */
export function countPaintedFaces(size: StackSize, { row, column, level }: Position): number {
  const isOutermostByAxis = [
    row === 0 || row === size.rowCount - 1,
    column === 0 || column === size.columnCount - 1,
    level === 0 || level === size.levelCount - 1,
  ];
  return isOutermostByAxis.filter(Boolean).length;
}

/** The block as three shapes: its bottom layer, its middle layers and its top layer. Cut faces are unpainted. */
export function buildBlock(size: StackSize, area: { width: number; height: number }, gap = 0): Shape[] {
  const layout = layOutStack(size, area);
  const topLevel = size.levelCount - 1;
  const sections = [
    { id: 'bottom', firstLevel: 0, lastLevel: 0, y: gap },
    { id: 'middle', firstLevel: 1, lastLevel: topLevel - 1, y: 0 },
    { id: 'top', firstLevel: topLevel, lastLevel: topLevel, y: -gap },
  ];
  const visibleCubes = listBlockCubes(size).filter((cube) => isInView(size, cube));
  const cutStyle = {
    layout,
    side: 'top',
    fill: TONES.grey.tint,
    stroke: TONES.red.main,
    strokeWidth: 1,
  } as const;
  return sections.flatMap(({ id, firstLevel, lastLevel, y }) => {
    const cubes = visibleCubes.filter(({ level }) => level >= firstLevel && level <= lastLevel);
    const cutCells = lastLevel === topLevel ? [] : listCells(size);
    const children = [
      ...cubes.map((cube) => buildCube(cube, layout)),
      ...cutCells.map((cell, index) =>
        buildCubeFace({ id: `cut-${index}`, cube: { ...cell, level: lastLevel }, ...cutStyle }),
      ),
    ];
    return translateShapes([createGroup({ id, children })], { y });
  });
}

/** The block on the left of the scene, beside the layer maps. */
export function buildSideBlock(size: StackSize, isSplit: boolean): Shape[] {
  return translateShapes(buildBlock(size, { width: 150, height: 132 }, isSplit ? LAYER_GAP : 0), { x: -80 });
}

/** One layer from above, with each cube's number of painted faces. highlightedFaceCount is shown in blue. */
export function buildLayerMap(
  size: StackSize,
  layer: 'outer' | 'middle',
  highlightedFaceCount?: number,
): Shape[] {
  const { level, heading, y } =
    layer === 'outer'
      ? { level: 0, heading: 'top or bottom', y: -38 }
      : { level: 1, heading: 'each middle layer', y: 57 };
  const cells = listCells(size).map((cell) => {
    const faceCount = countPaintedFaces(size, { ...cell, level });
    const fill = faceCount === highlightedFaceCount ? TONES.blue.bright : undefined;
    return { ...cell, text: faceCount, fill, syncWord: faceCount };
  });
  const headingY = -(size.rowCount * MAP_CELL_SIZE) / 2 - 10;
  const shapes = [
    createLabel({ id: `${layer}-heading`, text: heading, fontSize: 14, y: headingY }),
    ...buildGrid({ id: `${layer}-map`, layout: { ...size, cellSize: MAP_CELL_SIZE }, cells }),
  ];
  return translateShapes(shapes, { x: MAP_X, y });
}
