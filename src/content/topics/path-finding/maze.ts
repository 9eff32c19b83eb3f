import { difference } from 'es-toolkit';

import { getCellByIndex, type Cell } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';
import type { Random } from '../../../domain/random';

export const MAZE_SIZE = { rowCount: 5, columnCount: 9 };
const CELL_COUNT = MAZE_SIZE.rowCount * MAZE_SIZE.columnCount;
/** Cells are identified by their index in reading order. The start is the centre. */
export const START_INDEX = (CELL_COUNT - 1) / 2;
/** The four corner cells. */
export const EXIT_INDICES = [
  0,
  MAZE_SIZE.columnCount - 1,
  CELL_COUNT - MAZE_SIZE.columnCount,
  CELL_COUNT - 1,
];
/** On average, one in this many cells starts a new branch. */
const BRANCH_INTERVAL = 4;

export interface Maze {
  /** Pairs of adjacent cells without a wall between them. */
  passages: { from: number; to: number }[];
  /** The path from the start to each reachable cell. */
  reachablePaths: number[][];
  solutionPath: number[];
  /** The fewest cells on a branch from solutionPath to an unreachable exit. */
  minBranchLength: number;
}

export function getMazeCell(cellIndex: number): Cell {
  return getCellByIndex(cellIndex, MAZE_SIZE.columnCount);
}

function listNeighbors(cellIndex: number): number[] {
  const { columnCount } = MAZE_SIZE;
  const neighbors = [cellIndex - columnCount, cellIndex + columnCount];
  if (cellIndex % columnCount > 0) neighbors.push(cellIndex - 1);
  if (cellIndex % columnCount < columnCount - 1) neighbors.push(cellIndex + 1);
  return neighbors.filter((neighbor) => neighbor >= 0 && neighbor < CELL_COUNT);
}

/** Returns the path from the start to each cell, by cell index, in a random tree whose exits are leaves. */
function generateSpanningTree(random: Random): number[][] {
  const paths: number[][] = [];
  paths[START_INDEX] = [START_INDEX];
  const stack = [START_INDEX];
  while (stack.length > 0) {
    const stackIndex = random.drawInteger(1, BRANCH_INTERVAL) === 1 ? 0 : stack.length - 1;
    const cellIndex = getItem(stack, stackIndex);
    const unvisitedIndices = listNeighbors(cellIndex).filter((neighbor) => !paths[neighbor]);
    if (unvisitedIndices.length === 0) {
      stack.splice(stackIndex, 1);
      continue;
    }
    const nextIndex = getItem(unvisitedIndices, random.drawInteger(0, unvisitedIndices.length - 1));
    paths[nextIndex] = [...getItem(paths, cellIndex), nextIndex];
    if (!EXIT_INDICES.includes(nextIndex)) stack.push(nextIndex);
  }
  return paths;
}

/** Only EXIT_INDICES[gateIndex] is reachable: a wall cuts the branch to each other exit. */
export function generateMaze(random: Random, gateIndex: number): Maze {
  const paths = generateSpanningTree(random);
  const solutionPath = getItem(paths, getItem(EXIT_INDICES, gateIndex));
  const branches = EXIT_INDICES.map((exitIndex) =>
    difference(getItem(paths, exitIndex), solutionPath),
  ).filter((branch) => branch.length > 0);
  const cutIndices = branches.map((branch) => getItem(branch, Math.floor(branch.length / 3)));
  const passages = paths
    .filter((path) => path.length > 1)
    .map((path) => ({ from: getItem(path, -2), to: getItem(path, -1) }))
    .filter(({ to }) => !cutIndices.includes(to));
  const reachablePaths = paths.filter((path) => !cutIndices.some((cutIndex) => path.includes(cutIndex)));
  const minBranchLength = Math.min(...branches.map((branch) => branch.length));
  return { passages, reachablePaths, solutionPath, minBranchLength };
}
