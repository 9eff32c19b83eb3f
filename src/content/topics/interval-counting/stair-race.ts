import { range } from 'es-toolkit';

import type { FloorLine } from '../../../diagrams/floor-line';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createLabel,
  createRect,
  dimShapes,
  TONES,
  WHITE,
  type Shape,
  type Tone,
} from '../../../scene';
import { buildClimber } from './climb';

const LANE_X = 26;

/** In one round Rabbit climbs fastFlightCount and Pig climbs slowFlightCount. */
export interface StairRace {
  floorLine: FloorLine;
  fastFlightCount: number;
  slowFlightCount: number;
}

interface Lane {
  name: 'Rabbit' | 'Pig';
  flightCount: number;
  x: number;
  tone: Tone;
}

function buildLane(floorLine: FloorLine, { name, flightCount, x, tone }: Lane, roundCount: number): Shape[] {
  const barHeight = -getItem(floorLine.landings, flightCount).y;
  const children = [
    createRect({ id: 'bar', width: 24, height: barHeight - 1.5, radius: 6, fill: TONES[tone].main }),
    createLabel({ id: 'count', text: flightCount, fontSize: 14, color: WHITE }),
  ];
  const bars = range(roundCount).map((index) =>
    createGroup({
      id: `${name}-round-${index}`,
      x,
      y: -(index + 0.5) * barHeight,
      children,
      entrance: 'grow-up',
    }),
  );
  return [...bars, { ...buildClimber({ floorLine, name }, 1 + roundCount * flightCount), x }];
}

/** Both climbers after roundCount rounds, each on top of one bar per round. */
export function buildStairRace(
  { floorLine, fastFlightCount, slowFlightCount }: StairRace,
  roundCount: number,
): Shape[] {
  return [
    floorLine.building,
    ...dimShapes(floorLine.flights),
    ...buildLane(
      floorLine,
      { name: 'Pig', flightCount: slowFlightCount, x: -LANE_X, tone: 'pink' },
      roundCount,
    ),
    ...buildLane(
      floorLine,
      { name: 'Rabbit', flightCount: fastFlightCount, x: LANE_X, tone: 'purple' },
      roundCount,
    ),
  ];
}
