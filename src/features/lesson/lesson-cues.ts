import { clamp } from 'es-toolkit';

import type { Lesson } from '../../content/content-schema';
import type { LessonProgress } from '../../domain/records';
import type { Playhead } from '../../playback/playhead';

/** durationSec is rounded, and a seek beyond the real end of a video never reports its target. */
const END_MARGIN_SEC = 1.5;

export type Cue = Lesson['exampleCues'][number];
export type LessonTiming = Pick<Lesson, 'durationSec' | 'exampleCues'>;

export interface LessonPosition {
  positionSec: number;
  /** The cue at which playback is paused. */
  cue: Cue | null;
}

/** Returns the first cue that the latest time update played through. A seek crosses no cue. */
export function findCrossedCue(cues: readonly Cue[], { previousSec, positionSec }: Playhead): Cue | null {
  return cues.find(({ atSec }) => previousSec < atSec && atSec <= positionSec) ?? null;
}

export function clampSeekTarget(lesson: LessonTiming, targetSec: number): number {
  return clamp(targetSec, 0, lesson.durationSec - END_MARGIN_SEC);
}

/** A content update can move a stored cue, remove it, or make the video shorter than the stored position. */
export function getResumePosition(
  lesson: LessonTiming,
  progress: Pick<LessonProgress, 'lastPositionSec' | 'pausedCueId'> | undefined,
): LessonPosition {
  const cue = lesson.exampleCues.find(({ id }) => id === progress?.pausedCueId);
  if (cue) return { positionSec: cue.atSec, cue };
  if (!progress || progress.lastPositionSec > lesson.durationSec) return { positionSec: 0, cue: null };
  return { positionSec: clampSeekTarget(lesson, progress.lastPositionSec), cue: null };
}
