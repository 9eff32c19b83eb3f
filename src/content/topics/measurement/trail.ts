import { range } from 'es-toolkit';

import { buildGrid, getCellCorner, type Cell, type GridLayout } from '../../../diagrams/grid';
import { buildBadge } from '../../../diagrams/marks';
import { copyShapes } from '../../../diagrams/shape-ids';
import { applyMotion, createRect, TONES, translateShapes, type Shape, type Tone } from '../../../scene';
import { splitDigits } from '../../digits';

const SMALL_CELL_SIZE = 14;
const ROW_PITCH = 54;
const GRID_X = -118;
/** Relative to the centre of the trail's grid. */
const STRAIGHT_START_X = 50;

export interface Trail {
  tone: Tone;
  /** One digit per column: the grid line along which the trail crosses that column. */
  pattern: string;
}

/** A unit edge of the grid, identified by its midpoint. */
interface Edge extends Cell {
  isVertical: boolean;
}

export function listEdges({ pattern }: Trail): Edge[] {
  const rows = splitDigits(pattern);
  return rows.flatMap((row, column) => {
    const rowChange = (rows[column + 1] ?? row) - row;
    const verticalEdges = range(Math.abs(rowChange)).map((index) => ({
      row: row + Math.sign(rowChange) * (index + 0.5),
      column: column + 1,
      isVertical: true,
    }));
    return [{ row, column: column + 0.5, isVertical: false }, ...verticalEdges];
  });
}

export function buildTrail(trail: Trail, cellSize: number): { grid: Shape[]; edges: Shape[] } {
  const layout: GridLayout = { rowCount: 3, columnCount: 5, cellSize };
  const thickness = cellSize / 4;
  const edges = listEdges(trail).map((edge, index) =>
    createRect({
      id: `${trail.tone}-edge-${index}`,
      ...getCellCorner(layout, edge),
      width: cellSize + thickness,
      height: thickness,
      radius: thickness / 2,
      rotation: edge.isVertical ? 90 : 0,
      fill: TONES[trail.tone].main,
    }),
  );
  return { grid: buildGrid({ id: `${trail.tone}-grid`, layout }), edges };
}

function straightenEdges(edges: Shape[], tone: Tone): Shape[] {
  const line = edges.map((edge, index) => ({
    ...edge,
    x: STRAIGHT_START_X + index * SMALL_CELL_SIZE,
    y: 0,
    rotation: 0,
    scaleX: 0.72,
    scaleY: 2,
  }));
  const x = STRAIGHT_START_X + edges.length * SMALL_CELL_SIZE + 10;
  return [...line, buildBadge({ id: `${tone}-length`, text: edges.length, tone, x, y: 0, sequenceIndex: 3 })];
}

/** One row per trail. The edges of the first straightCount trails are laid out in a straight line. */
export function buildTrailRows(trails: Trail[], straightCount: number): Shape[][] {
  return trails.map((trail, index) => {
    const { grid, edges } = buildTrail(trail, SMALL_CELL_SIZE);
    const copies = applyMotion(copyShapes(edges), { entrance: 'fade' });
    const shapes = index < straightCount ? [...copies, ...straightenEdges(edges, trail.tone)] : edges;
    return translateShapes([...grid, ...shapes], { x: GRID_X, y: index * ROW_PITCH });
  });
}
