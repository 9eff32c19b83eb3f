import { buildCharacterHead } from '../../../diagrams/character';
import { buildGraphNode } from '../../../diagrams/graph';
import { getCellCenter, getCellCorner, listCells } from '../../../diagrams/grid';
import { simplifyRoute, type RouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import { createLineSegments, createRect, TONES, type Point, type Shape } from '../../../scene';
import { EXIT_INDICES, getMazeCell, MAZE_SIZE, START_INDEX, type Maze } from './maze';

export const GATE_NAMES = ['A', 'B', 'C', 'D'];
const CELL_SIZE = 29;
const LAYOUT = { ...MAZE_SIZE, cellSize: CELL_SIZE };

function getCenterOfCell(cellIndex: number): Point {
  return getCellCenter(LAYOUT, getMazeCell(cellIndex));
}

function buildWalls({ passages }: Maze): Shape {
  const passageKeys = new Set(passages.map(({ from, to }) => `${Math.min(from, to)}-${Math.max(from, to)}`));
  const { x: left, y: top } = getCellCorner(LAYOUT, { row: 0, column: 0 });
  // The side walls leave a gap beside each corner cell.
  const segments = [1, -1].flatMap((sign) => [
    { from: { x: left, y: sign * top }, to: { x: -left, y: sign * top } },
    { from: { x: sign * left, y: top + CELL_SIZE }, to: { x: sign * left, y: -top - CELL_SIZE } },
  ]);
  listCells(LAYOUT).forEach((cell, index) => {
    const from = getCellCorner(LAYOUT, cell);
    const hasLeftWall = cell.column > 0 && !passageKeys.has(`${index - 1}-${index}`);
    const hasTopWall = cell.row > 0 && !passageKeys.has(`${index - LAYOUT.columnCount}-${index}`);
    if (hasLeftWall) segments.push({ from, to: { x: from.x, y: from.y + CELL_SIZE } });
    if (hasTopWall) segments.push({ from, to: { x: from.x + CELL_SIZE, y: from.y } });
  });
  return createLineSegments({
    id: 'walls',
    segments,
    stroke: TONES.blue.main,
    strokeWidth: 4,
    entrance: 'fade',
  });
}

/** The reachable cells less than fillDepth moves from the start fill in order of distance. */
export function buildMaze(maze: Maze, fillDepth: number): Shape[] {
  const size = { width: LAYOUT.columnCount * CELL_SIZE, height: LAYOUT.rowCount * CELL_SIZE };
  const fills = maze.reachablePaths
    .filter((path) => path.length <= fillDepth)
    .map((path) =>
      createRect({
        id: `fill-${getItem(path, -1)}`,
        ...getCenterOfCell(getItem(path, -1)),
        width: CELL_SIZE,
        height: CELL_SIZE,
        fill: TONES.yellow.tint,
        sequenceIndex: path.length,
      }),
    );
  return [
    createRect({ id: 'floor', ...size, fill: TONES.blue.tint, entrance: 'fade' }),
    ...fills,
    buildWalls(maze),
  ];
}

/** With openGateIndex, that gate is green and the others are red. */
export function buildGates(openGateIndex?: number): Shape[] {
  return GATE_NAMES.map((name, gateIndex) => {
    const { x, y } = getCenterOfCell(getItem(EXIT_INDICES, gateIndex));
    const verdictTone = gateIndex === openGateIndex ? 'green' : 'red';
    const tone = openGateIndex === undefined ? 'purple' : verdictTone;
    return buildGraphNode({
      id: `gate-${name}`,
      text: name,
      tone,
      radius: 14,
      x: x + Math.sign(x) * 28.5,
      y,
    });
  });
}

export function buildWalker(): Shape {
  return buildCharacterHead({ id: 'Tiger', name: 'Tiger', size: 27, ...getCenterOfCell(START_INDEX) });
}

export function createSolutionTrace(maze: Maze, gateIndex: number): RouteTrace {
  return {
    id: 'escape',
    points: simplifyRoute(maze.solutionPath.map(getCenterOfCell)),
    marker: buildWalker(),
    color: TONES.green.bright,
    background: [...buildMaze(maze, Infinity), ...buildGates(gateIndex)],
  };
}
