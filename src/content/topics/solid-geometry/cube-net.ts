import type { Position } from '../../../diagrams/cube-layout';
import type { Cell } from '../../../diagrams/grid';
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
  /** The number of hinges between this face and the floor. */
  depth: number;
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
  const face = { ...parent, cellIndex, depth: parent.depth + 1 };
  if (!isFolded) return { ...face, center: movePosition(parent.center, parent[axisName], sign) };
  const hinge = movePosition(parent.center, parent[axisName], sign / 2);
  return {
    ...face,
    center: movePosition(hinge, parent.normal, 0.5),
    [axisName]: movePosition(ZERO, parent.normal, sign),
    normal: movePosition(ZERO, parent[axisName], -sign),
  };
}

/** Keeps cells[floorIndex] on the floor and folds the hinge of every face whose depth is at most foldedDepth. */
export function foldNet(cells: readonly Cell[], floorIndex: number, foldedDepth = Infinity): NetFace[] {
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
      return listSubtree(attachFace(face, cellIndex, offset, face.depth < foldedDepth), face.cellIndex);
    });
    return [face, ...descendants];
  }
  return listSubtree({ cellIndex: floorIndex, depth: 0, center: ZERO, ...axes }, null);
}

/** Returns the face opposite the floor in a fully folded net. */
export function getLid(faces: readonly NetFace[]): NetFace {
  return getItem(
    faces.filter((face) => face.center.level === 1),
    0,
  );
}
