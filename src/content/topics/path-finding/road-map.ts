import { sumBy } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildGraphNode } from '../../../diagrams/graph';
import { getItem } from '../../../domain/lists';
import { createPolyline, createSprite, interpolatePoint, TONES, type Shape, type Tone } from '../../../scene';

/** A zigzag from the start to the goal. Each junction has roads from the two before it. */
const JUNCTION_POINTS = [
  { x: -134, y: 45 },
  { x: -67, y: -50 },
  { x: 0, y: 45 },
  { x: 67, y: -50 },
  { x: 134, y: 45 },
];
export const GOAL_INDEX = JUNCTION_POINTS.length - 1;

/** `from` and `to` are junction indices, with from < to. */
export interface Road {
  from: number;
  to: number;
  durationMin: number;
}

export function getDurationMin(route: readonly Road[]): number {
  return sumBy(route, (road) => road.durationMin);
}

/** For each road into the junction, the quickest route that ends with that road. The quickest comes first. */
export function listArrivalRoutes(roads: readonly Road[], junctionIndex: number): Road[][] {
  return roads
    .filter((road) => road.to === junctionIndex)
    .map((road) => [...getQuickestRoute(roads, road.from), road])
    .sort((first, second) => getDurationMin(first) - getDurationMin(second));
}

export function getQuickestRoute(roads: readonly Road[], junctionIndex: number): Road[] {
  return listArrivalRoutes(roads, junctionIndex)[0] ?? [];
}

interface RoadMapState {
  /** The junctions with a lower index show their quickest time. */
  solvedCount?: number;
  highlights?: { roads: readonly Road[]; tone: Tone }[];
}

export function buildRoadMap(
  roads: readonly Road[],
  { solvedCount = 0, highlights = [] }: RoadMapState = {},
): Shape[] {
  const roadShapes = roads.flatMap((road) => {
    const id = `road-${road.from}-${road.to}`;
    const from = getItem(JUNCTION_POINTS, road.from);
    const to = getItem(JUNCTION_POINTS, road.to);
    const tone = highlights.find((highlight) => highlight.roads.includes(road))?.tone;
    const sign = { text: road.durationMin, tone, width: 28, height: 24, fontSize: 18 };
    return [
      createPolyline({
        id,
        points: [from, to],
        stroke: TONES[tone ?? 'grey'].bright,
        strokeWidth: 10,
        entrance: 'fade',
      }),
      buildCard({ id: `${id}-sign`, ...sign, ...interpolatePoint(from, to, 0.5) }),
    ];
  });
  const junctions = JUNCTION_POINTS.map((point, index) => {
    const text = index < solvedCount ? getDurationMin(getQuickestRoute(roads, index)) : undefined;
    const tone = index === GOAL_INDEX ? 'green' : 'yellow';
    return buildGraphNode({
      id: `junction-${index}`,
      ...point,
      text,
      tone,
      radius: text === undefined ? 11 : 19,
      syncWord: '=',
    });
  });
  // The sprites move below their junctions to make room for the times.
  const spriteOffsetY = solvedCount > 0 ? 44 : 0;
  const start = getItem(JUNCTION_POINTS, 0);
  const goal = getItem(JUNCTION_POINTS, GOAL_INDEX);
  return [
    ...roadShapes,
    ...junctions,
    buildCharacterHead({ id: 'Bear', name: 'Bear', size: 48, x: start.x, y: start.y + spriteOffsetY }),
    createSprite({ id: 'honey', name: 'honey-pot', size: 48, x: goal.x, y: goal.y + spriteOffsetY }),
  ];
}
