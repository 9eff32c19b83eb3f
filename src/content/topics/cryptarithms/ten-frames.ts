import { range } from 'es-toolkit';

import { createCircle, createRect, TONES, WHITE, type Motion, type Shape, type Tone } from '../../../scene';

const DOT_PITCH = { x: 20, y: 25 };
const FRAME_PITCH = 50;
const FRAME_SIZE = { width: 44, height: 132, radius: 12 };

export interface DotGroup extends Motion {
  count: number;
  tone: Tone;
  isHollow?: boolean;
}

/** Up to 20 dots in upright frames of ten, centred on (0, 0). A full frame has the colour of a carry. */
export function buildTenFrames(id: string, groups: readonly DotGroup[]): Shape[] {
  const dots = groups.flatMap(({ count, tone, isHollow, ...motion }) =>
    range(count).map((index) => ({
      fill: isHollow ? WHITE : TONES[tone].bright,
      stroke: TONES[tone].main,
      sequenceIndex: Math.floor(index / 2),
      ...motion,
    })),
  );
  const frameCount = Math.ceil(dots.length / 10);

  function getFrameX(frameIndex: number): number {
    return (frameIndex - (frameCount - 1) / 2) * FRAME_PITCH;
  }

  const frames = range(frameCount).map((frameIndex) => {
    const isFull = dots.length >= 10 * (frameIndex + 1);
    const { tint, bright } = TONES[isFull ? 'orange' : 'grey'];
    const style = { fill: tint, stroke: bright, strokeWidth: 2 };
    return createRect({ id: `${id}-frame-${frameIndex}`, x: getFrameX(frameIndex), ...FRAME_SIZE, ...style });
  });
  const dotShapes = dots.map((dot, index) =>
    createCircle({
      id: `${id}-dot-${index}`,
      x: getFrameX(Math.floor(index / 10)) + ((index % 2) - 0.5) * DOT_PITCH.x,
      y: (Math.floor((index % 10) / 2) - 2) * DOT_PITCH.y,
      radius: 7.8,
      strokeWidth: 1.6,
      ...dot,
    }),
  );
  return [...frames, ...dotShapes];
}
