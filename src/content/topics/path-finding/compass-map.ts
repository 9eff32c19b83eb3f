import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import {
  buildGrid,
  getCellCenter,
  type Cell,
  type CellContent,
  type GridLayout,
} from '../../../diagrams/grid';
import { buildBadge } from '../../../diagrams/marks';
import { buildRouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createSprite,
  interpolatePoint,
  markBlue,
  sequenceShapes,
  stackHorizontally,
  TONES,
} from '../../../scene';
import type { Shape, SpriteName, Step } from '../../../scene';
import { buildCompass, type CompassDirection } from './compass';

export const MAP_SIZE = { rowCount: 4, columnCount: 7 };
const QUESTION_LAYOUT = { ...MAP_SIZE, cellSize: 32, cellHeight: 29 };
const STEP_LAYOUT = { ...MAP_SIZE, cellSize: 44, cellHeight: 39 };
const LEGEND_Y = 127;

export interface CompassMap {
  /** The start, then the cell at the end of each move. */
  stops: Cell[];
  items: CellContent[];
}

interface Move {
  direction: CompassDirection;
  distance: number;
}

function getMove(from: Cell, to: Cell): Move {
  return from.row === to.row
    ? { direction: to.column > from.column ? 'east' : 'west', distance: Math.abs(to.column - from.column) }
    : { direction: to.row > from.row ? 'south' : 'north', distance: Math.abs(to.row - from.row) };
}

export function listMoves({ stops }: CompassMap): Move[] {
  return stops.slice(1).map((stop, index) => getMove(getItem(stops, index), stop));
}

function isBetween(value: number, first: number, second: number): boolean {
  return value >= Math.min(first, second) && value <= Math.max(first, second);
}

export function isCellOnWalk(stops: readonly Cell[], { row, column }: Cell): boolean {
  return stops.slice(1).some((to, index) => {
    const from = getItem(stops, index);
    return isBetween(row, from.row, to.row) && isBetween(column, from.column, to.column);
  });
}

export function formatMove({ distance, direction }: Move): string {
  return markBlue(`${distance} ${direction}`);
}

function buildWalk({ stops, items }: CompassMap, layout: Required<GridLayout>, moveCount: number): Shape[] {
  const trace = {
    id: 'walk',
    points: stops.map((stop) => getCellCenter(layout, stop)),
    marker: buildCharacterHead({ id: 'Frog', name: 'Frog', size: layout.cellHeight }),
    color: TONES.blue.bright,
    background: buildGrid({
      id: 'map',
      layout,
      cells: [{ ...getItem(stops, 0), fill: TONES.yellow.tint }, ...items],
    }),
  };
  return buildRouteTrace(trace, moveCount);
}

export function buildQuestionMap(map: CompassMap): Shape[] {
  return stackHorizontally([buildWalk(map, QUESTION_LAYOUT, 0), buildCompass({ x: 0, y: 0 }, 'north')], 10);
}

/** The map after moveCount moves, above a compass and a note that show the last of them. */
export function buildMapAfterMoves(map: CompassMap, moveCount: number): Shape[] {
  const move = listMoves(map)[moveCount - 1];
  const text = move ? formatMove(move) : 'North is up';
  return [
    ...buildWalk(map, STEP_LAYOUT, moveCount),
    ...buildCompass({ x: -80, y: LEGEND_Y }, move?.direction ?? 'north'),
    buildPill({ id: 'move', text, tone: 'blue', fontSize: 24, x: 52, y: LEGEND_Y }),
  ];
}

/** Plays one move and numbers the grid lines that it crosses. */
export function buildMoveStep(map: CompassMap, moveIndex: number): Step {
  const move = getItem(listMoves(map), moveIndex);
  const from = getCellCenter(STEP_LAYOUT, getItem(map.stops, moveIndex));
  const to = getCellCenter(STEP_LAYOUT, getItem(map.stops, moveIndex + 1));
  const badges = range(move.distance).map((index) =>
    buildBadge({
      id: `hop-${moveIndex}-${index}`,
      text: index + 1,
      ...interpolatePoint(from, to, (index + 0.4) / move.distance),
    }),
  );
  return {
    text: `Hop ${formatMove(move)}.`,
    shapes: [...buildMapAfterMoves(map, moveIndex + 1), ...sequenceShapes(badges)],
  };
}

/** The whole walk above its moves, with the walker beside the ringed item of its last cell. */
export function buildFinishedWalk(map: CompassMap, sprite: SpriteName): Shape[] {
  const center = getCellCenter(STEP_LAYOUT, getItem(map.stops, -1));
  const walk = buildWalk(map, STEP_LAYOUT, map.stops.length - 1);
  const text = listMoves(map).map(formatMove).join(', ');
  return [
    ...walk.slice(0, -1),
    createCircle({ id: 'goal', ...center, radius: 21, fill: TONES.green.tint, stroke: TONES.green.main }),
    createSprite({ id: 'goal-item', ...center, name: sprite, size: 34 }),
    { ...getItem(walk, -1), x: center.x - 15, y: center.y + 15, scaleX: 0.65, scaleY: 0.65 },
    buildPill({ id: 'moves', text, tone: 'blue', y: 110 }),
  ];
}
