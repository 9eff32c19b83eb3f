import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildGraphNode } from '../../../diagrams/graph';
import { getDistance } from '../../../diagrams/segments';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createLabel,
  createLineSegments,
  createSprite,
  INK,
  interpolatePoint,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';
import { TRACK_COLOR } from './sled-track';
import type { Junction } from './street-grid';

const COUNT_RADIUS = 14;
const COUNT_FONT_SIZE = 17;
const SPRITE_OFFSET_X = 32;

/** The streets, with the walker beside the start and a house beside the goal. */
export function buildStreets(junctions: readonly Junction[]): Shape[] {
  const segments = junctions.flatMap(({ point, sources }) =>
    sources.map((source) => ({ from: source.point, to: point })),
  );
  const start = getItem(junctions, 0).point;
  const goal = getItem(junctions, -1).point;
  return [
    createLineSegments({ id: 'streets', segments, stroke: TRACK_COLOR, strokeWidth: 13, entrance: 'fade' }),
    createCircle({ id: 'start', ...start, radius: 9, fill: TONES.purple.main }),
    createCircle({ id: 'goal', ...goal, radius: 9, fill: TONES.green.main }),
    buildCharacterHead({ id: 'Pig', name: 'Pig', size: 40, x: start.x - SPRITE_OFFSET_X, y: start.y }),
    createSprite({ id: 'house', name: 'house', size: 38, x: goal.x + SPRITE_OFFSET_X, y: goal.y - 4 }),
  ];
}

/** A snowman on each blocked junction. isBesideCount shrinks it and moves it aside. */
export function buildObstacles(junctions: readonly Junction[], isBesideCount: boolean): Shape[] {
  const scale = isBesideCount ? 0.62 : 1;
  const offset = isBesideCount ? 20 : 0;
  const children = [
    createCircle({ id: 'disc', radius: 21, fill: TONES.red.bright, stroke: WHITE, strokeWidth: 2 }),
    createSprite({ id: 'sprite', name: 'snowman-without-snow', size: 36 }),
  ];
  return junctions
    .filter((junction) => junction.isBlocked)
    .map(({ point: { x, y } }) =>
      createGroup({ id: 'snowman', x: x + offset, y: y - offset, scaleX: scale, scaleY: scale, children }),
    );
}

/** An arrow along the street between two adjacent junctions, clear of their counts. */
export function buildStreetArrow(from: Junction, to: Junction, tone: Tone): Shape[] {
  const inset = (COUNT_RADIUS + 2) / getDistance(from.point, to.point);
  return buildArrow({
    id: `arrow-${from.row}-${from.column}-${to.row}-${to.column}`,
    from: interpolatePoint(from.point, to.point, inset),
    to: interpolatePoint(from.point, to.point, 1 - inset),
    tone,
  });
}

/** The streets, with an arrow for each allowed first move. */
export function buildStreetMap(junctions: readonly Junction[]): Shape[] {
  const start = getItem(junctions, 0);
  const successors = junctions.filter(({ sources, isBlocked }) => sources.includes(start) && !isBlocked);
  return [
    ...buildStreets(junctions),
    ...buildObstacles(junctions, false),
    ...successors.flatMap((junction) => buildStreetArrow(start, junction, 'purple')),
  ];
}

export function buildRouteCount({ row, column, point, routeCount }: Junction, tone?: Tone): Shape {
  const discTone = tone ?? (routeCount === 0 ? 'red' : undefined);
  const color = discTone ? TONES[discTone].main : INK;
  const children = [
    buildGraphNode({ id: 'disc', x: 0, y: 0, radius: COUNT_RADIUS, tone: discTone }),
    createLabel({ id: 'text', text: routeCount, fontSize: COUNT_FONT_SIZE, color }),
  ];
  return createGroup({ id: `count-${row}-${column}`, ...point, children });
}
