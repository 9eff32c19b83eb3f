import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import {
  createCircle,
  createGroup,
  createLineSegments,
  createRect,
  TONES,
  WHITE,
  type Motion,
  type Shape,
  type Tone,
} from '../../../scene';

const DOT_PITCH = { x: 22, y: 26 };
const FRAME_PITCH = 50;
const FRAME_SIZE = { width: 2 * DOT_PITCH.x, height: 5 * DOT_PITCH.y, radius: 8 };

export interface DotGroup extends Motion {
  count: number;
  tone: Tone;
  isHollow?: boolean;
}

/** An empty frame of 2 by 5 cells, centred on (0, 0). */
function buildCells(tone: Tone): Shape[] {
  const { tint, bright } = TONES[tone];
  const columnDivider = { from: { x: 0, y: -FRAME_SIZE.height / 2 }, to: { x: 0, y: FRAME_SIZE.height / 2 } };
  const rowDividers = range(1, 5).map((rowIndex) => {
    const y = rowIndex * DOT_PITCH.y - FRAME_SIZE.height / 2;
    return { from: { x: -DOT_PITCH.x, y }, to: { x: DOT_PITCH.x, y } };
  });
  return [
    createRect({ id: 'outline', ...FRAME_SIZE, fill: tint, stroke: bright, strokeWidth: 2 }),
    createLineSegments({
      id: 'dividers',
      segments: [columnDivider, ...rowDividers],
      stroke: bright,
      strokeWidth: 1,
    }),
  ];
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
  const frameCount = Math.max(1, Math.ceil(dots.length / 10));

  function getFrameX(frameIndex: number): number {
    return getCenteredOffset(frameIndex, frameCount, FRAME_PITCH);
  }

  const frames = range(frameCount).map((frameIndex) =>
    createGroup({
      id: `${id}-frame-${frameIndex}`,
      x: getFrameX(frameIndex),
      children: buildCells(dots.length >= 10 * (frameIndex + 1) ? 'orange' : 'grey'),
    }),
  );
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
