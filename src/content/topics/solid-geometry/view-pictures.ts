import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { projectPosition } from '../../../diagrams/cube-layout';
import type { CubeSide, Position, StackLayout } from '../../../diagrams/cube-layout';
import { buildBoard, buildCube, buildCubeFace, buildCubes, listCubes } from '../../../diagrams/cube-stack';
import type { Cube, HeightMap } from '../../../diagrams/cube-stack';
import { getCellCenter } from '../../../diagrams/grid';
import { measurePolyomino } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import { createRect, getPointOnCircle, TONES } from '../../../scene';
import type { PathStyle, Point, Shape, Tone } from '../../../scene';
import { measureStack } from './height-map';
import { getViewColumn, listViewSquares, type ViewSquare } from './stack-view';

/** The tone of each column of a view. */
export const LINE_TONES: Tone[] = ['blue', 'pink', 'orange'];

const ARROW_LENGTH = 18;
/** The direction from the stack to its viewer, clockwise from 12 o'clock. It is parallel to a projected axis. */
const VIEWER_ANGLES_DEG: Record<CubeSide, number> = { top: 0, front: 227, right: 107 };

/** From the arrow's tail to the viewer's head, which stays within the height of the stack and the arrow. */
const HEAD_OFFSETS: Record<CubeSide, Point> = {
  top: { x: 26, y: 7 },
  front: { x: -22, y: -12 },
  right: { x: 23, y: -8 },
};

export interface ViewScene {
  heights: HeightMap;
  side: CubeSide;
  layout: StackLayout;
}

/** The ends of an arrow that points at the towers in column lineIndex of the view. */
export function getSightLine(
  { heights, side, layout }: ViewScene,
  lineIndex: number,
): { from: Point; to: Point } {
  const { rowCount, columnCount, levelCount } = measureStack(heights);
  const lineCenter = lineIndex + 0.5;
  const tips: Record<CubeSide, Position> = {
    top: { row: 0, column: lineCenter, level: levelCount + 0.25 },
    front: { row: rowCount + 0.4, column: lineCenter, level: 0 },
    right: { row: rowCount - lineCenter, column: columnCount + 0.4, level: 0 },
  };
  const to = projectPosition(layout, tips[side]);
  const from = getPointOnCircle(ARROW_LENGTH, VIEWER_ANGLES_DEG[side], to);
  return { from, to };
}

/** An animal's head, and an arrow from it to the viewed side of the stack. */
export function buildViewer(scene: ViewScene, name: CharacterName): Shape[] {
  const { from, to } = getSightLine(scene, 1);
  const offset = HEAD_OFFSETS[scene.side];
  return [
    ...buildArrow({ id: 'sight', from, to, tone: 'red' }),
    buildCharacterHead({ id: 'viewer', name, size: 34, x: from.x + offset.x, y: from.y + offset.y }),
  ];
}

/** The unmarked stack and its viewer, low enough to share a small screen with picture choices. */
export function buildViewedStack(heights: HeightMap, side: CubeSide, name: CharacterName): Shape[] {
  const layout = { cubeSize: 22, origin: { x: 0, y: 0 } };
  return [
    buildBoard(measureStack(heights), layout),
    ...buildCubes(listCubes(heights, 'yellow'), layout),
    ...buildViewer({ heights, side, layout }, name),
  ];
}

function getSquareId({ row, column }: ViewSquare): string {
  return `square-${row}-${column}`;
}

function getSquareStyle({ column }: ViewSquare): PathStyle {
  const { bright, main } = TONES[getItem(LINE_TONES, column)];
  return { fill: bright, stroke: main, strokeWidth: 2 };
}

function buildViewedFace({ layout, side }: ViewScene, square: ViewSquare): Shape {
  const id = getSquareId(square);
  return buildCubeFace({ id, layout, side, cube: square.cube, ...getSquareStyle(square), entrance: 'fade' });
}

/** Grey cubes on their board, with the faces that form the first lineCount columns of the view coloured. */
function buildHighlightedCubes(scene: ViewScene, cubes: readonly Cube[], lineCount: number): Shape[] {
  const { heights, side, layout } = scene;
  const highlightedSquares = listViewSquares(heights, side).filter((square) => square.column < lineCount);
  const shapes = cubes.flatMap((cube) => {
    const square = highlightedSquares.find(
      ({ cube: { row, column, level } }) =>
        row === cube.row && column === cube.column && level === cube.level,
    );
    return [buildCube(cube, layout), ...(square ? [buildViewedFace(scene, square)] : [])];
  });
  return [buildBoard(measureStack(heights), layout), ...shapes];
}

/** The whole stack, with its first lineCount lines of sight coloured. */
export function buildHighlightedStack(scene: ViewScene, lineCount: number): Shape[] {
  return buildHighlightedCubes(scene, listCubes(scene.heights, 'grey'), lineCount);
}

/** Only the towers in one line of sight, so that no other tower occludes their coloured faces. */
export function buildHighlightedLine(scene: ViewScene, lineIndex: number): Shape[] {
  const cubes = listCubes(scene.heights, 'grey').filter(
    (cube) => getViewColumn(cube, scene.side) === lineIndex,
  );
  return buildHighlightedCubes(scene, cubes, lineIndex + 1);
}

/** The squares of the view while they lie on the stack. They have the same ids as in buildFlatView. */
export function buildViewedFaces(scene: ViewScene): Shape[] {
  return listViewSquares(scene.heights, scene.side).map((square) => buildViewedFace(scene, square));
}

/** The view as flat squares, centred on (0, 0). */
export function buildFlatView(squares: readonly ViewSquare[], cellSize: number): Shape[] {
  const layout = { ...measurePolyomino(squares), cellSize };
  return squares.map((square) =>
    createRect({
      id: getSquareId(square),
      ...getCellCenter(layout, square),
      width: cellSize,
      height: cellSize,
      ...getSquareStyle(square),
      sequenceIndex: 2 * square.column,
    }),
  );
}
