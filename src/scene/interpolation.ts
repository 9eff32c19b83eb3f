import type { Pose } from './shape';

export interface ShapeState extends Pose {
  /** Fraction of a path's stroke that is drawn, in [0, 1]. */
  strokeProgress: number;
}

export interface Keyframe {
  atSec: number;
  state: ShapeState;
  /** Easing of the interval that ends at this keyframe. Default 'in-out'. */
  easing?: 'in-out' | 'out' | 'overshoot';
  arcHeight?: number;
}

const OVERSHOOT = 1.7;

export function applyEasing(easing: Keyframe['easing'], fraction: number): number {
  'worklet';
  const remainder = 1 - fraction;
  if (easing === 'out') return 1 - remainder ** 3;
  if (easing === 'overshoot') return 1 - (OVERSHOOT + 1) * remainder ** 3 + OVERSHOOT * remainder ** 2;
  return fraction < 0.5 ? 4 * fraction ** 3 : 1 - 4 * remainder ** 3;
}

function interpolateKeyframes(previous: Keyframe, next: Keyframe, timeSec: number): ShapeState {
  'worklet';
  const progress = applyEasing(next.easing, (timeSec - previous.atSec) / (next.atSec - previous.atSec));
  const from = previous.state;
  const to = next.state;
  const arcOffset = 4 * (next.arcHeight ?? 0) * progress * (1 - progress);
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress - arcOffset,
    scaleX: from.scaleX + (to.scaleX - from.scaleX) * progress,
    scaleY: from.scaleY + (to.scaleY - from.scaleY) * progress,
    rotation: from.rotation + (to.rotation - from.rotation) * progress,
    opacity: from.opacity + (to.opacity - from.opacity) * Math.min(progress, 1),
    strokeProgress: from.strokeProgress + (to.strokeProgress - from.strokeProgress) * progress,
  };
}

/** Returns a shape's state at timeSec. The app runs this as a worklet and the video build for each frame. */
export function getStateAt(keyframes: readonly Keyframe[], timeSec: number): ShapeState {
  'worklet';
  let previous: Keyframe | undefined;
  for (const keyframe of keyframes) {
    if (keyframe.atSec > timeSec) {
      return previous ? interpolateKeyframes(previous, keyframe, timeSec) : keyframe.state;
    }
    previous = keyframe;
  }
  if (!previous) throw new Error('keyframes must not be empty');
  return previous.state;
}
