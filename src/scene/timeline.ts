import { zip } from 'es-toolkit';

import { hasSameDrawing, hasSamePose } from './compare-shapes';
import type { Keyframe } from './interpolation';
import { scheduleStep, type ScheduledFrame } from './schedule';
import type { Shape } from './shape';
import type { Step, StepTiming } from './step';
import {
  buildCrossfade,
  buildEmphasis,
  buildEntrance,
  buildExit,
  buildMove,
  getRestingState,
} from './transitions';

/** One unchanging drawing and its keyframes. A shape whose drawing changes continues on a new track. */
export interface Track {
  /** Supplies the drawing. Its pose is the most recent one; use getStateAt(keyframes, timeSec). */
  shape: Shape;
  keyframes: Keyframe[];
  /** The track is invisible outside the steps from firstStepIndex to lastStepIndex. */
  firstStepIndex: number;
  lastStepIndex: number;
}

interface TimelineState {
  tracks: Track[];
  activeTracksById: Map<string, Track>;
}

function appendFrame(timeline: TimelineState, frame: ScheduledFrame, stepIndex: number): void {
  const { tracks, activeTracksById: previousTracksById } = timeline;
  const activeTracksById = new Map<string, Track>();
  let insertionIndex = 0;

  function startTrack(shape: Shape, keyframes: Keyframe[]): Track {
    const track = { shape, keyframes, firstStepIndex: stepIndex, lastStepIndex: stepIndex };
    tracks.splice(insertionIndex, 0, track);
    return track;
  }

  function continueTrack(track: Track, shape: Shape, startSec: number): Track {
    if (!hasSameDrawing(track.shape, shape)) {
      const { outgoing, incoming } = buildCrossfade(track.shape, shape, startSec);
      track.keyframes.push(...outgoing);
      return startTrack(shape, incoming);
    }
    const hasMoved = !hasSamePose(track.shape, shape);
    const keyframes = hasMoved ? buildMove(track.shape, shape, startSec) : buildEmphasis(shape, startSec);
    if (tracks.indexOf(track) >= insertionIndex) {
      track.keyframes.push(...keyframes);
      track.shape = shape;
      return track;
    }
    // Tracks have a fixed paint order, so a shape that moves to the front switches to a new track.
    const state = getRestingState(track.shape);
    const visibleKeyframe = { atSec: frame.startSec, state };
    const hiddenKeyframe = { atSec: frame.startSec, state: { ...state, opacity: 0 } };
    track.keyframes.push(visibleKeyframe, hiddenKeyframe);
    return startTrack(shape, [hiddenKeyframe, visibleKeyframe, ...keyframes]);
  }

  for (const { shape, startSec } of frame.entries) {
    const previousTrack = previousTracksById.get(shape.id);
    const track = previousTrack
      ? continueTrack(previousTrack, shape, startSec)
      : startTrack(shape, buildEntrance(shape, startSec));
    activeTracksById.set(shape.id, track);
    insertionIndex = tracks.indexOf(track) + 1;
  }
  for (const [id, track] of previousTracksById) {
    track.lastStepIndex = stepIndex;
    if (!activeTracksById.has(id)) track.keyframes.push(...buildExit(track.shape, frame.startSec));
  }
  timeline.activeTracksById = activeTracksById;
}

/** Compares consecutive frames by shape id and returns the tracks in paint order. */
export function buildTimeline(steps: readonly Step[], timings: readonly StepTiming[]): Track[] {
  if (steps.length !== timings.length) {
    throw new Error(`steps.length (${steps.length}) differs from timings.length (${timings.length})`);
  }
  const timeline: TimelineState = { tracks: [], activeTracksById: new Map() };
  zip(steps, timings).forEach(([step, timing], stepIndex) => {
    for (const frame of scheduleStep(step, timing)) appendFrame(timeline, frame, stepIndex);
  });
  return timeline.tracks;
}

/** Returns the index of the last timing that starts at or before timeSec, or 0. */
export function findStepIndex(timings: readonly Pick<StepTiming, 'startSec'>[], timeSec: number): number {
  const startedCount = timings.filter((timing) => timing.startSec <= timeSec).length;
  return Math.max(0, startedCount - 1);
}
