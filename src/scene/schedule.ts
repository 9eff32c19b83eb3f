import { clamp, memoize, sum, sumBy } from 'es-toolkit';

import { findWordIndex } from './rich-text';
import type { Shape } from './shape';
import type { Step, StepTiming } from './step';
import { MOVE_DURATION_SEC } from './transitions';

const MIN_SEQUENCE_INTERVAL_SEC = 0.16;
const MAX_SEQUENCE_INTERVAL_SEC = 0.34;
const FRAME_HOLD_SEC = 0.15;
const MAX_DURATION_SCALE = 1.6;

export interface ScheduledFrame {
  startSec: number;
  entries: { shape: Shape; startSec: number }[];
}

/** The shapes of one frame that share a syncWord. */
interface Sequence {
  startSec: number;
  intervalSec: number;
}

export function listFrames(step: Step): Shape[][] {
  return [...(step.frames ?? []), step.shapes];
}

function getLastSequenceIndex(shapes: readonly Shape[]): number {
  return Math.max(0, ...shapes.map((shape) => shape.sequenceIndex ?? 0));
}

function getMinFrameDurationSec(shapes: readonly Shape[]): number {
  return getLastSequenceIndex(shapes) * MIN_SEQUENCE_INTERVAL_SEC + MOVE_DURATION_SEC + FRAME_HOLD_SEC;
}

/** The time that a step's animation needs. Narration pads a shorter sentence with silence. */
export function getMinStepDurationSec(step: Step): number {
  return sumBy(listFrames(step), getMinFrameDurationSec);
}

/** Assigns a start time to each shape of each frame. Every animation ends before the next frame starts. */
export function scheduleStep(step: Step, timing: StepTiming): ScheduledFrame[] {
  const frames = listFrames(step);
  const minDurationsSec = frames.map(getMinFrameDurationSec);
  const durationScale = clamp(
    (timing.endSec - timing.startSec) / sum(minDurationsSec),
    1,
    MAX_DURATION_SCALE,
  );

  return frames.map((shapes, frameIndex) => {
    const startSec = timing.startSec + durationScale * sum(minDurationsSec.slice(0, frameIndex));
    const isLastFrame = frameIndex === frames.length - 1;
    const endSec = isLastFrame ? timing.endSec : startSec + durationScale * getMinFrameDurationSec(shapes);
    const latestStartSec = endSec - MOVE_DURATION_SEC;

    const scheduleSequence = memoize((syncWord: Shape['syncWord']): Sequence => {
      const lastIndex = getLastSequenceIndex(shapes.filter((shape) => shape.syncWord === syncWord));
      const wordIndex = syncWord === undefined ? -1 : findWordIndex(step.text, syncWord);
      const wordStartSec = timing.wordStartsSec[wordIndex] ?? startSec;
      const latestSequenceStartSec = latestStartSec - lastIndex * MIN_SEQUENCE_INTERVAL_SEC;
      const sequenceStartSec = Math.max(startSec, Math.min(wordStartSec, latestSequenceStartSec));
      const intervalSec = (latestStartSec - sequenceStartSec) / Math.max(lastIndex, 1);
      return { startSec: sequenceStartSec, intervalSec: Math.min(intervalSec, MAX_SEQUENCE_INTERVAL_SEC) };
    });

    function getShapeStartSec({ syncWord, sequenceIndex = 0 }: Shape): number {
      const sequence = scheduleSequence(syncWord);
      return sequence.startSec + sequenceIndex * sequence.intervalSec;
    }

    return { startSec, entries: shapes.map((shape) => ({ shape, startSec: getShapeStartSec(shape) })) };
  });
}
