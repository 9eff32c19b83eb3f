import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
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
const SEAT_PITCH = 21;
const FIRST_SEAT_Y = -23;
const QUEUE_Y = 19;
const QUEUE_COLUMN_COUNT = 10;
const FINS_DATA = 'M-24 -44Q-33 -28 -31 0L-18 -10H18L31 0Q33 -28 24 -44Z';
const NOZZLE_DATA = 'M-9 -9H9L13 -1H-13Z';
const HULL_DATA = 'M-21 -103C-28 -84 -28 -30 -22 -8H22C28 -30 28 -84 21 -103Z';
const NOSE_DATA = 'M-21 -103Q-14 -124 0 -135Q14 -124 21 -103Z';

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
  return getCenteredOffset(rocketIndex, rocketCount, Math.min(MAX_ROCKET_PITCH, WIDTH / rocketCount));
}

/** A rocket 62 wide and 136 tall that stands on (x, y). Its window has room for 8 aliens. */
export function buildRocket({ tone = 'red', ...props }: ShapeProps & { tone?: Tone }): Shape {
  const { main, bright } = TONES[tone];
  const children = [
    createPath({ id: 'fins', data: FINS_DATA, fill: bright }),
    createPath({ id: 'nozzle', data: NOZZLE_DATA, fill: TONES.grey.main }),
    createPath({ id: 'hull', data: HULL_DATA, fill: WHITE, stroke: main, strokeWidth: 2 }),
    createPath({ id: 'nose', data: NOSE_DATA, fill: main, stroke: main, strokeWidth: 2 }),
    createRect({ id: 'window', y: -55, width: 44, height: 88, radius: 12, fill: TONES.blue.tint }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** Empty rockets that stand on y = 0. The first highlightedCount are green. */
export function buildRockets(rocketCount: number, highlightedCount = 0): Shape[] {
  return range(rocketCount).map((index) =>
    buildRocket({
      id: `rocket-${index}`,
      x: getRocketX(rocketCount, index),
      tone: index < highlightedCount ? 'green' : 'red',
    }),
  );
}

/** The number of aliens in each rocket, on its nose. */
function buildSeatedCounts(rocketCount: number, seatedCount: number): Shape[] {
  return range(rocketCount).map((index) => {
    const text = Math.max(0, Math.ceil((seatedCount - index) / rocketCount));
    return createLabel({
      id: `count-${index}`,
      text,
      x: getRocketX(rocketCount, index),
      y: -114,
      color: WHITE,
    });
  });
}

/** The first seatedCount aliens are assigned to the rockets round-robin. The others are in rows below. */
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
    return {
      ...alien,
      x,
      y: FIRST_SEAT_Y - Math.floor(seatIndex / 2) * SEAT_PITCH,
      sequenceIndex: seatIndex,
    };
  });
  const queue = arrangeArray(aliens.slice(seatedCount), {
    columnCount: QUEUE_COLUMN_COUNT,
    pitch: 28,
    rowPitch: 23,
  });
  return [
    ...buildRockets(rocketCount, highlightedCount),
    ...buildSeatedCounts(rocketCount, seatedCount),
    ...seatedAliens,
    ...translateShapes(queue, { y: QUEUE_Y }),
  ];
}
