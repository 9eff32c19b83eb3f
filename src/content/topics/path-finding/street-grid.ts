import { compact, sumBy } from 'es-toolkit';

import { getCellCorner, listCells, type Cell } from '../../../diagrams/grid';
import { subtractCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import type { Point } from '../../../scene';

const MAX_WIDTH = 216;
const MAX_BLOCK_WIDTH = 72;
const HEIGHT = 138;

/** rowCount and columnCount count blocks. A Cell identifies the junction at a block's top left corner. */
interface StreetPlan {
  rowCount: number;
  columnCount: number;
  omittedCells?: Cell[];
  blockedCell?: Cell;
}

export interface Junction extends Cell {
  point: Point;
  isBlocked: boolean;
  /** The adjacent junctions above and to the left, in that order. */
  sources: Junction[];
  /** The number of routes from the top left junction that move only right or down. */
  routeCount: number;
}

/** Lists the junctions in reading order, from the start to the goal. */
export function listJunctions({
  rowCount,
  columnCount,
  omittedCells = [],
  blockedCell,
}: StreetPlan): Junction[] {
  const cellSize = Math.min(MAX_BLOCK_WIDTH, MAX_WIDTH / columnCount);
  const layout = { rowCount, columnCount, cellSize, cellHeight: HEIGHT / rowCount };
  const cells = listCells({ rowCount: rowCount + 1, columnCount: columnCount + 1 });
  const junctionsByKey = new Map<string, Junction>();
  for (const { row, column } of subtractCells(cells, omittedCells)) {
    const sources = compact([
      junctionsByKey.get(`${row - 1}-${column}`),
      junctionsByKey.get(`${row}-${column - 1}`),
    ]);
    const isBlocked = row === blockedCell?.row && column === blockedCell.column;
    const arrivalCount = sources.length === 0 ? 1 : sumBy(sources, (source) => source.routeCount);
    const point = getCellCorner(layout, { row, column });
    const routeCount = isBlocked ? 0 : arrivalCount;
    junctionsByKey.set(`${row}-${column}`, { row, column, point, isBlocked, sources, routeCount });
  }
  return [...junctionsByKey.values()];
}

export function countRoutes(junctions: readonly Junction[]): number {
  return getItem(junctions, -1).routeCount;
}
