import { buildPill } from '../../../diagrams/card';
import { CUBE_SIDES, layOutSlices, layOutStack, projectPosition } from '../../../diagrams/cube-layout';
import type { StackLayout, StackSize } from '../../../diagrams/cube-layout';
import { buildCube, buildCubeFace, buildCubes, listCubes } from '../../../diagrams/cube-stack';
import type { Cube, HeightMap } from '../../../diagrams/cube-stack';
import { listCells } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';
import { createGroup, createLabel, TONES, type Shape } from '../../../scene';
import { createBoxHeightMap, getTowerHeight } from './height-map';

const EDGE_LENGTH = 3;
const PANE_STYLE = { fill: TONES.blue.tint, stroke: TONES.blue.bright, strokeWidth: 1 };

const BOX_SIZE: StackSize = {
  rowCount: EDGE_LENGTH,
  columnCount: EDGE_LENGTH,
  levelCount: EDGE_LENGTH,
};
export const LAYER_NAMES = ['bottom', 'middle', 'top'];

/** Lists the stack's cubes, and a pink cube in each gap up to lastLevel. */
export function listFilledCubes(heights: HeightMap, lastLevel: number): Cube[] {
  return listCubes(createBoxHeightMap(BOX_SIZE), 'yellow').flatMap((cube): Cube[] => {
    if (cube.level < getTowerHeight(heights, cube)) return [cube];
    if (cube.level > lastLevel) return [];
    return [
      {
        ...cube,
        tone: 'pink',
        entrance: 'drop',
        sequenceIndex: cube.row * BOX_SIZE.columnCount + cube.column,
      },
    ];
  });
}

/** The squares on which the cubes of one level stand. */
function buildFloor(layout: StackLayout, level: number): Shape {
  const children = listCells(BOX_SIZE).map((cell, index) =>
    buildCubeFace({
      id: `square-${index}`,
      layout,
      cube: { ...cell, level: level - 1 },
      side: 'top',
      ...PANE_STYLE,
    }),
  );
  return createGroup({ id: `floor-${level}`, children, entrance: 'fade' });
}

/** Cubes inside a transparent box whose floor and far walls are squared. */
export function buildGlassBox(cubes: readonly Cube[], height: number): Shape[] {
  const layout = layOutStack(BOX_SIZE, { height });
  const pane = { layout, ...PANE_STYLE };
  const walls = listCells(BOX_SIZE).flatMap(({ row: level, column: offset }, index) => [
    buildCubeFace({ id: `back-${index}`, cube: { row: -1, column: offset, level }, side: 'front', ...pane }),
    buildCubeFace({ id: `left-${index}`, cube: { row: offset, column: -1, level }, side: 'right', ...pane }),
  ]);
  const outline = {
    layout: { ...layout, cubeSize: layout.cubeSize * EDGE_LENGTH },
    cube: { row: 0, column: 0, level: 0 },
    stroke: TONES.blue.main,
    strokeWidth: 1.5,
  };
  const edges = CUBE_SIDES.map((side) => buildCubeFace({ id: side, side, ...outline }));
  return [
    createGroup({ id: 'walls', children: [buildFloor(layout, 0), ...walls], entrance: 'fade' }),
    ...buildCubes(cubes, layout),
    createGroup({ id: 'edges', children: edges, opacity: 0.35, entrance: 'fade' }),
  ];
}

/** The layers of the box side by side. notes[level] is shown below that layer. */
export function buildLayers(cubes: readonly Cube[], notes: readonly (string | number)[] = []): Shape[] {
  const layouts = layOutSlices(BOX_SIZE, 'level', 100);
  const backgrounds = layouts.flatMap((layout, level) => {
    const { x } = projectPosition(layout, { row: EDGE_LENGTH / 2, column: EDGE_LENGTH / 2, level });
    const name = createLabel({
      id: `name-${level}`,
      text: getItem(LAYER_NAMES, level),
      x,
      y: -54,
      fontSize: 18,
    });
    const text = notes[level];
    const note =
      text === undefined
        ? []
        : [buildPill({ id: `note-${level}`, text, tone: 'pink', x, y: 62, syncWord: text })];
    return [name, buildFloor(layout, level), ...note];
  });
  return [...backgrounds, ...cubes.map((cube) => buildCube(cube, getItem(layouts, cube.level)))];
}
