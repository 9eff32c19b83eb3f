import {
  createCircle,
  createPolyline,
  TONES,
  WHITE,
  type Point,
  type Shape,
  type Tone,
} from '../../../scene';
import type { SwapArt } from './swap-scene';

const FRONT_HUB = { x: 15, y: 17 };
const REAR_HUB = { x: -15, y: 17 };
const THIRD_HUB = { x: -2, y: 23 };
const SEAT = { x: -8, y: -10 };
const STEM = { x: 10, y: -17 };

function buildWheel(id: string, hub: Point, tone: Tone): Shape {
  return createCircle({ id, ...hub, radius: 7, fill: WHITE, stroke: TONES[tone].main, strokeWidth: 3 });
}

function buildCycle(color: string, rearStayPoints: Point[]): Shape[] {
  return [
    buildWheel('front-wheel', FRONT_HUB, 'blue'),
    buildWheel('rear-wheel', REAR_HUB, 'blue'),
    createPolyline({ id: 'rear-stays', points: rearStayPoints, stroke: color }),
    createPolyline({
      id: 'crossbar',
      points: [
        { x: -10, y: -3 },
        { x: 12, y: -6 },
      ],
      stroke: color,
    }),
    createPolyline({ id: 'fork', points: [FRONT_HUB, STEM], stroke: color }),
    createPolyline({ id: 'handlebar', points: [{ x: 4, y: -21 }, STEM, { x: 16, y: -19 }] }),
    createPolyline({
      id: 'saddle',
      points: [
        { x: -14, y: -12 },
        { x: -3, y: -11 },
      ],
      strokeWidth: 4.5,
    }),
  ];
}

/** A tricycle that becomes a bicycle by losing its third wheel. */
export function buildWheelSwapArt(): SwapArt {
  return {
    assumedItem: buildCycle(TONES.orange.bright, [REAR_HUB, SEAT, THIRD_HUB, REAR_HUB]),
    swappedItem: buildCycle(TONES.green.main, [SEAT, REAR_HUB, { x: -1, y: 16 }, { x: 12, y: -6 }]),
    parts: [buildWheel('third-wheel', THIRD_HUB, 'pink')],
    removesParts: true,
  };
}
