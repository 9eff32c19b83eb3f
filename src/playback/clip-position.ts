import type { ClipPlan } from '../narration/plan-clip';
import { findStepIndex } from '../scene';

/** Exceeds the time update interval plus the duration of mounting a large step on a slow phone. */
const MOUNT_LOOKAHEAD_SEC = 0.8;

/** The part of a clip's time that React renders. It changes a few times per sentence. */
export interface ClipPosition {
  stepIndex: number;
  upcomingStepIndex: number;
  isInSpeech: boolean;
}

export const INITIAL_CLIP_POSITION: ClipPosition = { stepIndex: 0, upcomingStepIndex: 0, isInSpeech: false };

export function getClipPosition(
  plan: Pick<ClipPlan, 'timings' | 'speechIntervals'>,
  timeSec: number,
): ClipPosition {
  return {
    stepIndex: findStepIndex(plan.timings, timeSec),
    upcomingStepIndex: findStepIndex(plan.timings, timeSec + MOUNT_LOOKAHEAD_SEC),
    isInSpeech: plan.speechIntervals.some(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec),
  };
}
