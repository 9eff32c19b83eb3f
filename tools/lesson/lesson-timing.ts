import { zip } from 'es-toolkit';

import { getMinStepDurationSec, type StepTiming } from '../../src/scene';
import type { LessonStep } from './compose-lesson';

const SECTION_LEAD_IN_SEC = 0.6;
const SENTENCE_PAUSE_SEC = 0.55;
const SECTION_PAUSE_SEC = 1.2;
/** The interval without speech or animation on each side of a cue. It allows for a late time update. */
const CUE_MARGIN_SEC = 0.6;

export interface SpeechTiming {
  durationSec: number;
  /** Relative to the start of the speech. */
  wordStartsSec: number[];
}

export interface TimedLessonStep extends LessonStep {
  timing: StepTiming;
  speechStartSec: number;
  cueSec: number | null;
}

export function timeLessonSteps(
  steps: readonly LessonStep[],
  speeches: readonly SpeechTiming[],
): TimedLessonStep[] {
  let nextStartSec = 0;
  return zip(steps, speeches).map(([lessonStep, speech], index) => {
    const startSec = nextStartSec;
    const startsSection = steps[index - 1]?.endsSection ?? true;
    const speechStartSec = startSec + (startsSection ? SECTION_LEAD_IN_SEC : 0);
    const speechEndSec = speechStartSec + speech.durationSec;
    const pauseSec = lessonStep.endsAtCue ? 0 : SENTENCE_PAUSE_SEC;
    const endSec = Math.max(speechEndSec + pauseSec, speechStartSec + getMinStepDurationSec(lessonStep.step));
    const cueSec = lessonStep.endsAtCue ? endSec + CUE_MARGIN_SEC : null;
    const holdSec = lessonStep.endsSection ? SECTION_PAUSE_SEC : 0;
    nextStartSec = cueSec === null ? endSec + holdSec : cueSec + CUE_MARGIN_SEC;
    const wordStartsSec = speech.wordStartsSec.map((offsetSec) => speechStartSec + offsetSec);
    return { ...lessonStep, timing: { startSec, endSec, wordStartsSec }, speechStartSec, cueSec };
  });
}

export function getLessonDurationSec(steps: readonly TimedLessonStep[]): number {
  return Math.ceil((steps.at(-1)?.timing.endSec ?? 0) + SECTION_PAUSE_SEC);
}
