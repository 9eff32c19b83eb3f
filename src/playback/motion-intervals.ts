import { hasSamePose, type Keyframe, type ShapeState } from '../scene';

interface MotionInterval {
  startSec: number;
  endSec: number;
}

function isSameState(first: ShapeState, second: ShapeState): boolean {
  return hasSamePose(first, second) && first.strokeProgress === second.strokeProgress;
}

/** Returns the intervals in which the state changes, in order. Adjacent intervals are merged. */
export function listMotionIntervals(keyframes: readonly Keyframe[]): MotionInterval[] {
  const intervals: MotionInterval[] = [];
  keyframes.forEach((keyframe, index) => {
    const previous = keyframes[index - 1];
    if (!previous || isSameState(previous.state, keyframe.state)) return;
    const lastInterval = intervals.at(-1);
    if (lastInterval?.endSec === previous.atSec) lastInterval.endSec = keyframe.atSec;
    else intervals.push({ startSec: previous.atSec, endSec: keyframe.atSec });
  });
  return intervals;
}

/**
 * Returns the time at which to sample a track. It is constant between intervals, so the style of a resting
 * shape is not recomputed. With isMotionReduced, each interval is sampled at its end from its start onwards.
 */
export function getSampleTimeSec(
  intervals: readonly MotionInterval[],
  timeSec: number,
  isMotionReduced: boolean,
): number {
  'worklet';
  let sampleTimeSec = -Infinity;
  for (const { startSec, endSec } of intervals) {
    if (startSec > timeSec) break;
    sampleTimeSec = isMotionReduced ? endSec : Math.min(timeSec, endSec);
  }
  return sampleTimeSec;
}
