import { range, sortBy } from 'es-toolkit';

import { buildCharacterHead } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import {
  createCircle,
  createPath,
  createSprite,
  DIMMED_OPACITY,
  sequenceShapes,
  TONES,
  WHITE,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';

const LEGS = ['first', 'second', 'direct'] as const;
type Leg = (typeof LEGS)[number];
export type RoadCounts = Record<Leg, number>;

const LEG_TONES = { first: 'blue', second: 'pink', direct: 'orange' } as const;
const END_X = 132;
const ROAD_PITCH = 23;
const DIRECT_ROAD_Y = 57;
const DIRECT_ROAD_PITCH = 22;

function getRoadMidpoint(counts: RoadCounts, leg: Leg, index: number): Point {
  if (leg === 'direct') {
    const side = index % 2 === 0 ? -1 : 1;
    return { x: 0, y: side * (DIRECT_ROAD_Y + Math.floor(index / 2) * DIRECT_ROAD_PITCH) };
  }
  return {
    x: ((leg === 'first' ? -1 : 1) * END_X) / 2,
    y: getCenteredOffset(index, counts[leg], ROAD_PITCH),
  };
}

function formatRoadData(leg: Leg, { x, y }: Point): string {
  if (leg !== 'direct') return `M${x - END_X / 2} 0Q${x} ${2 * y} ${x + END_X / 2} 0`;
  // An outer road starts further out, so that it never touches an inner one.
  const endX = END_X + (Math.abs(y) > DIRECT_ROAD_Y ? 16 : 0);
  return `M${-endX} 0Q${-endX} ${y} -80 ${y}H80Q${endX} ${y} ${endX} 0`;
}

/** Roads from the start to a middle stop, from there to the goal, and directly from the start to the goal. */
export function buildParallelRoads(
  counts: RoadCounts,
  isHighlighted: (leg: Leg, index: number) => boolean = () => true,
): Shape[] {
  const roads = LEGS.flatMap((leg) =>
    range(counts[leg]).map((index) =>
      createPath({
        id: `road-${leg}-${index}`,
        data: formatRoadData(leg, getRoadMidpoint(counts, leg, index)),
        stroke: TONES[LEG_TONES[leg]].bright,
        strokeWidth: 6,
        opacity: isHighlighted(leg, index) ? 1 : DIMMED_OPACITY,
        entrance: 'draw',
      }),
    ),
  );
  const discs = [-END_X, 0, END_X].map((x) =>
    createCircle({ id: `stop${x}`, x, radius: 26, fill: WHITE, stroke: TONES.grey.bright, strokeWidth: 2 }),
  );
  return [
    ...roads,
    ...discs,
    buildCharacterHead({ id: 'Lion', name: 'Lion', size: 42, x: -END_X }),
    createSprite({ id: 'tent', name: 'tent', size: 36, y: -2 }),
    createSprite({ id: 'castle', name: 'castle', size: 38, x: END_X, y: -2 }),
  ];
}

/** Numbers the roads of one leg from top to bottom. */
export function buildRoadBadges(counts: RoadCounts, leg: Leg): Shape[] {
  const midpoints = range(counts[leg]).map((index) => getRoadMidpoint(counts, leg, index));
  const badges = sortBy(midpoints, ['y']).map((midpoint, index) =>
    buildBadge({ id: `badge-${leg}-${index}`, text: index + 1, tone: LEG_TONES[leg], ...midpoint }),
  );
  return sequenceShapes(badges);
}
