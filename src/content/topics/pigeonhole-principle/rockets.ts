import { range } from 'es-toolkit';

import { arrangeArray } from '../../../diagrams/token-row';
import {
  createCircle,
  createGroup,
  createPolygon,
  createPolyline,
  createRect,
  INK,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

const WIDTH = 318;
const MAX_ROCKET_PITCH = 90;
const SEAT_PITCH = 22;
const QUEUE_Y = 22;
const QUEUE_COLUMN_COUNT = 13;

export interface Fleet {
  rocketCount: number;
  alienCount: number;
}

/** A one-eyed alien, about 20 wide and tall. */
export function buildAlien(props: ShapeProps): Shape {
  const { main, bright } = TONES.purple;
  const children = [
    createPolyline({
      id: 'antennae',
      points: [
        { x: -6, y: -11 },
        { x: 0, y: 0 },
        { x: 6, y: -11 },
      ],
      stroke: main,
      strokeWidth: 2,
    }),
    createRect({
      id: 'body',
      width: 18,
      height: 15,
      radius: 7,
      fill: bright,
      stroke: main,
      strokeWidth: 1.5,
    }),
    createCircle({ id: 'eye', radius: 3.4, fill: INK, stroke: WHITE, strokeWidth: 2.6 }),
  ];
  return createGroup({ ...props, children });
}

function getRocketX(rocketCount: number, rocketIndex: number): number {
  return (rocketIndex - (rocketCount - 1) / 2) * Math.min(MAX_ROCKET_PITCH, WIDTH / rocketCount);
}

function buildRocketParts(tone: Tone): Shape[] {
  const { main, bright, tint } = TONES[tone];
  const fins = [
    { x: -22, y: -44 },
    { x: 22, y: -44 },
    { x: 31, y: 4 },
    { x: 0, y: -10 },
    { x: -31, y: 4 },
  ];
  const nose = [
    { x: -23, y: -94 },
    { x: 0, y: -124 },
    { x: 23, y: -94 },
  ];
  return [
    createPolygon({ id: 'fins', points: fins, fill: TONES.orange.bright }),
    createPolygon({ id: 'nose', points: nose, fill: bright, stroke: main, strokeWidth: 2 }),
    createRect({
      id: 'cabin',
      y: -49,
      width: 49,
      height: 94,
      radius: 8,
      fill: tint,
      stroke: main,
      strokeWidth: 2,
    }),
  ];
}

/** Empty rockets with room for 8 aliens each, standing on y = 0. The first highlightedCount are green. */
export function buildRockets(rocketCount: number, highlightedCount = 0): Shape[] {
  return range(rocketCount).map((index) =>
    createGroup({
      id: `rocket-${index}`,
      x: getRocketX(rocketCount, index),
      children: buildRocketParts(index < highlightedCount ? 'green' : 'blue'),
    }),
  );
}

/** The first seatedCount aliens are dealt into the rockets in turn, and the others wait below. */
export function buildBoarding(
  { rocketCount, alienCount }: Fleet,
  seatedCount: number,
  highlightedCount = 0,
): Shape[] {
  const sample = buildAlien({ id: 'alien' });
  const aliens = range(alienCount).map((index) => ({ ...sample, id: `alien-${index}` }));
  const seatedAliens = aliens.slice(0, seatedCount).map((alien, index) => {
    const seatIndex = Math.floor(index / rocketCount);
    const x = getRocketX(rocketCount, index % rocketCount) + ((seatIndex % 2) - 0.5) * SEAT_PITCH;
    return { ...alien, x, y: -16 - Math.floor(seatIndex / 2) * SEAT_PITCH, sequenceIndex: seatIndex };
  });
  const queue = arrangeArray(aliens.slice(seatedCount), { columnCount: QUEUE_COLUMN_COUNT, pitch: 24 });
  return [
    ...buildRockets(rocketCount, highlightedCount),
    ...seatedAliens,
    ...translateShapes(queue, { y: QUEUE_Y }),
  ];
}
