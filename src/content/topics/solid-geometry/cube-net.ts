import { range, sumBy } from 'es-toolkit';

import type { Position } from '../../../diagrams/cube-layout';
import type { Cell } from '../../../diagrams/grid';
import { rotateCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';

/** The 11 nets of a cube. */
export const NET_PATTERNS = [
  '#.../####/#...',
  '#.../####/.#..',
  '#.../####/..#.',
  '#.../####/...#',
  '.#../####/.#..',
  '.#../####/..#.',
  '##../.###/.#..',
  '##../.###/..#.',
  '##../.###/...#',
  '##../.##./..##',
  '###../..###',
];

/** One square of a partly folded net. The three axes are unit vectors. */
export interface NetFace {
  cellIndex: number;
  /** The cell indexes from the base, which is excluded, to this face. */
  path: number[];
  center: Position;
  columnAxis: Position;
  rowAxis: Position;
  /** Points to the inside of the cube. */
  normal: Position;
}

const ZERO: Position = { row: 0, column: 0, level: 0 };

/** Returns position + distance * direction. */
export function movePosition(position: Position, direction: Position, distance: number): Position {
  return {
    row: position.row + distance * direction.row,
    column: position.column + distance * direction.column,
    level: position.level + distance * direction.level,
  };
}

/** Positions the face at offset from parent, in the same plane or folded up by a quarter turn. */
function attachFace(parent: NetFace, cellIndex: number, offset: Cell, isFolded: boolean): NetFace {
  const axisName = offset.row === 0 ? 'columnAxis' : 'rowAxis';
  const sign = offset.row + offset.column;
  const face = { ...parent, cellIndex, path: [...parent.path, cellIndex] };
  if (!isFolded) return { ...face, center: movePosition(parent.center, parent[axisName], sign) };
  const hinge = movePosition(parent.center, parent[axisName], sign / 2);
  return {
    ...face,
    center: movePosition(hinge, parent.normal, 0.5),
    [axisName]: movePosition(ZERO, parent.normal, sign),
    normal: movePosition(ZERO, parent[axisName], -sign),
  };
}

/** Keeps cells[baseIndex] in its position, and folds each face in foldedIndexes at its hinge towards the base. */
export function foldNet(
  cells: readonly Cell[],
  baseIndex: number,
  foldedIndexes: readonly number[] = range(cells.length),
): NetFace[] {
  const axes = {
    columnAxis: { ...ZERO, column: 1 },
    rowAxis: { ...ZERO, row: 1 },
    normal: { ...ZERO, level: 1 },
  };

  function listSubtree(face: NetFace, parentIndex: number | null): NetFace[] {
    const { row, column } = getItem(cells, face.cellIndex);
    const descendants = cells.flatMap((cell, cellIndex) => {
      const offset = { row: cell.row - row, column: cell.column - column };
      if (cellIndex === parentIndex || Math.abs(offset.row) + Math.abs(offset.column) !== 1) return [];
      const child = attachFace(face, cellIndex, offset, foldedIndexes.includes(cellIndex));
      return listSubtree(child, face.cellIndex);
    });
    return [face, ...descendants];
  }
  return listSubtree({ cellIndex: baseIndex, path: [], center: ZERO, ...axes }, null);
}

/** Returns the face opposite the base in a fully folded net. */
export function getTopFace(faces: readonly NetFace[]): NetFace {
  return getItem(
    faces.filter((face) => face.center.level === 1),
    0,
  );
}

/** Returns the quarter turns that put the faces between the base and the top face furthest from the viewer. */
export function findLeastOccludedRotation(cells: readonly Cell[], baseIndex: number): number {
  function scoreOcclusion(quarterTurnCount: number): number {
    const faces = foldNet(rotateCells(cells, quarterTurnCount), baseIndex);
    const { path } = getTopFace(faces);
    const pathFaces = faces.filter(({ cellIndex }) => path.includes(cellIndex));
    // A front face occludes more of the base than a right face.
    return sumBy(pathFaces, ({ center }) => 2 * center.row + center.column);
  }
  const scores = range(4).map(scoreOcclusion);
  return scores.indexOf(Math.min(...scores));
}
