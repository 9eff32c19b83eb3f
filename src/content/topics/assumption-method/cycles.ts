import { createCircle, createPath, INK, TONES, WHITE } from '../../../scene';
import type { Point, Shape, Tone } from '../../../scene';
import type { SwapArt } from './swap-scene';

function buildWheel(props: Point & { id: string; radius: number }, tone: Tone = 'blue'): Shape {
  return createCircle({ ...props, fill: WHITE, stroke: TONES[tone].main, strokeWidth: 3 });
}

function buildBicycle(): Shape[] {
  const frameData = 'M-14 14L-7 -3L9 -5L-1 14ZM-1 14L-9 -9M14 14L7 -14';
  return [
    buildWheel({ id: 'front-wheel', x: 14, y: 14, radius: 8.5 }),
    buildWheel({ id: 'rear-wheel', x: -14, y: 14, radius: 8.5 }),
    createPath({ id: 'frame', data: frameData, stroke: TONES.green.main, strokeWidth: 2.4 }),
    createPath({ id: 'saddle-and-handlebar', data: 'M-14 -10H-5M2 -17L7 -14L13 -16', stroke: INK }),
  ];
}

/** A tricycle without its third wheel, which belongs at the lower end of the rear axle. */
function buildTricycleBody(): Shape[] {
  const frameData = 'M-17 6L-11 22M-14 14Q-4 -2 9 -6M-4 2L-6 -8M12 13L8 -16';
  return [
    buildWheel({ id: 'front-wheel', x: 12, y: 13, radius: 10.5 }),
    buildWheel({ id: 'rear-wheel', x: -17, y: 6, radius: 5.5 }),
    createPath({ id: 'frame', data: frameData, stroke: TONES.orange.bright }),
    createPath({ id: 'saddle-and-handlebar', data: 'M-11 -9H-2M2 -20L8 -16L15 -18', stroke: INK }),
  ];
}

/** A tricycle that becomes a bicycle by losing its third wheel. */
export function buildWheelSwapArt(): SwapArt {
  return {
    assumedItem: buildTricycleBody(),
    swappedItem: buildBicycle(),
    parts: [buildWheel({ id: 'third-wheel', x: -11, y: 22, radius: 5.5 }, 'pink')],
    removesParts: true,
  };
}
