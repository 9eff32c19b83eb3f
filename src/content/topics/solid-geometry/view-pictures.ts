import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { projectPosition } from '../../../diagrams/cube-layout';
import type { CubeSide, Position, StackLayout } from '../../../diagrams/cube-layout';
import {
  buildBoard,
  buildCube,
  buildCubeFace,
  listCubes,
  type HeightMap,
} from '../../../diagrams/cube-stack';
import { getCellCenter } from '../../../diagrams/grid';
import { measurePolyomino } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import { createRect, getPointOnCircle, TONES } from '../../../scene';
import type { PathStyle, Point, Shape, Tone } from '../../../scene';
import { measureStack } from './height-map';
import { listViewSquares, type ViewSquare } from './stack-view';

/** The tone of each column of a view. */
export const LINE_TONES: Tone[] = ['blue', 'pink', 'orange'];

/** The direction from the stack to its viewer, clockwise from 12 o'clock. It is parallel to a projected axis. */
const VIEWER_ANGLES_DEG: Record<CubeSide, number> = { top: 0, front: 227, right: 107 };

export interface ViewScene {
  heights: HeightMap;
  side: CubeSide;
  layout: StackLayout;
}

/** The ends of an arrow that points at the viewed side of the stack. */
export function getSightLine({ heights, side, layout }: ViewScene): { from: Point; to: Point } {
  const { rowCount, columnCount, levelCount } = measureStack(heights);
  const tips: Record<CubeSide, Position> = {
    top: { row: 0, column: 0.6, level: levelCount + 0.3 },
    front: { row: rowCount + 0.4, column: columnCount / 2, level: 0 },
    right: { row: rowCount / 2, column: columnCount + 0.4, level: 0 },
  };
  const to = projectPosition(layout, tips[side]);
  const from = getPointOnCircle(side === 'top' ? 18 : 24, VIEWER_ANGLES_DEG[side], to);
  return { from, to };
}

/** An animal's head, and an arrow from it to the viewed side of the stack. */
export function buildViewer(scene: ViewScene, name: CharacterName): Shape[] {
  const { from, to } = getSightLine(scene);
  // The head is beside the arrow's tail, so that it adds little height.
  const headOffset = scene.side === 'front' ? -20 : 25;
  return [
    ...buildArrow({ id: 'sight', from, to, tone: 'red' }),
    buildCharacterHead({ id: 'viewer', name, size: 36, x: from.x + headOffset, y: from.y + 3 }),
  ];
}

function getSquareStyle({ column }: ViewSquare): PathStyle {
  const { bright, main } = TONES[getItem(LINE_TONES, column)];
  return { fill: bright, stroke: main, strokeWidth: 2 };
}

function buildSeenFace({ layout, side }: ViewScene, square: ViewSquare, idPrefix: string): Shape {
  const id = `${idPrefix}-${square.row}-${square.column}`;
  return buildCubeFace({ id, layout, side, cube: square.cube, ...getSquareStyle(square), entrance: 'fade' });
}

/** A grey stack on which the faces that form the first lineCount columns of the view are coloured. */
export function buildLitStack(scene: ViewScene, lineCount: number): Shape[] {
  const { heights, side, layout } = scene;
  const litSquares = listViewSquares(heights, side).filter((square) => square.column < lineCount);
  const cubes = listCubes(heights, 'grey').flatMap((cube) => {
    const square = litSquares.find(
      ({ cube: { row, column, level } }) =>
        row === cube.row && column === cube.column && level === cube.level,
    );
    return [buildCube(cube, layout), ...(square ? [buildSeenFace(scene, square, 'lit')] : [])];
  });
  return [buildBoard(measureStack(heights), layout), ...cubes];
}

/** The squares of the view while they lie on the stack. They have the same ids as in buildFlatView. */
export function buildSeenFaces(scene: ViewScene): Shape[] {
  return listViewSquares(scene.heights, scene.side).map((square) => buildSeenFace(scene, square, 'square'));
}

/** The view as flat squares, centred on (0, 0). */
export function buildFlatView(squares: readonly ViewSquare[], cellSize: number): Shape[] {
  const layout = { ...measurePolyomino(squares), cellSize };
  return squares.map((square) =>
    createRect({
      id: `square-${square.row}-${square.column}`,
      ...getCellCenter(layout, square),
      width: cellSize,
      height: cellSize,
      ...getSquareStyle(square),
      sequenceIndex: 2 * square.column,
    }),
  );
}
