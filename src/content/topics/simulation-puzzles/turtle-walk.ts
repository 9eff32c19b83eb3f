import { range } from 'es-toolkit';

import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import { buildStandingSprite } from '../../../diagrams/story';
import type { Shape } from '../../../scene';

const ROAD_WIDTH = 284;
const TURTLE_SIZE = 58;

export interface Walk {
  /** Metres per minute. */
  speed: number;
  sampleMin: number;
  totalMin: number;
}

function buildRoad({ totalMin }: Walk, segments: readonly BarSegment[], startValue = 0): Shape[] {
  return buildBarModel({ bars: [{ segments, startValue }], maxValue: totalMin, width: ROAD_WIDTH });
}

function buildRemainingRoad(walk: Walk, elapsedMin: number): Shape[] {
  const remainingMin = walk.totalMin - elapsedMin;
  if (remainingMin === 0) return [];
  return buildRoad(walk, [{ id: 'rest', value: remainingMin, tone: 'grey', isDashed: true }], elapsedMin);
}

/** The flag at the end of the road, and the turtle after elapsedMin minutes. */
export function buildTurtle({ totalMin }: Walk, elapsedMin: number): Shape[] {
  const noseX = (elapsedMin / totalMin - 0.5) * ROAD_WIDTH;
  const x = Math.max(noseX - TURTLE_SIZE / 2, 12 - ROAD_WIDTH / 2);
  return [
    buildStandingSprite({ id: 'flag', name: 'triangular-flag', size: 30, x: ROAD_WIDTH / 2 + 3, y: -20 }),
    buildStandingSprite({ id: 'turtle', name: 'turtle', size: TURTLE_SIZE, scaleX: -1, x, y: -20 }),
  ];
}

/** The road as one bar for the known distance and a dashed bar for the rest. */
export function buildKnownSegment(walk: Walk): Shape[] {
  const { speed, sampleMin } = walk;
  const stretch = buildRoad(walk, [
    { id: 'stretch', value: sampleMin, label: `${speed * sampleMin} m`, tone: 'blue' },
  ]);
  return [
    ...buildRemainingRoad(walk, sampleMin),
    ...stretch,
    ...buildBracket({
      id: 'time',
      around: stretch,
      side: 'below',
      label: `${sampleMin} min`,
      tone: 'pink',
    }),
  ];
}

/** The dashed road with one bar for each of elapsedMin minutes. Each bar shows `label`. */
export function buildMinuteSegments(
  walk: Walk,
  elapsedMin: number,
  label: string | number = walk.speed,
): Shape[] {
  const stretches = buildRoad(
    walk,
    range(elapsedMin).map((index) => ({ id: `minute-${index}`, value: 1, label, tone: 'blue' })),
  );
  return [
    ...buildRemainingRoad(walk, elapsedMin),
    ...stretches,
    ...buildBracket({
      id: 'time',
      around: stretches,
      side: 'below',
      label: `${elapsedMin} min`,
      tone: 'pink',
    }),
    ...buildTurtle(walk, elapsedMin),
  ];
}
