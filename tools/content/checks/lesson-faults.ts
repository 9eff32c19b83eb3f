import { isEqual, uniq } from 'es-toolkit';

import type { LessonScript } from '../../../src/content/lesson-script';
import {
  getBounds,
  LESSON_FRAME,
  listFrames,
  scaleShapes,
  splitWords,
  TEACHER_BOUNDS,
  translateShapes,
} from '../../../src/scene';
import { splitCaptions } from '../../lesson/captions';
import type { LessonStep } from '../../lesson/compose-lesson';
import { estimateLessonTiming } from '../../lesson/estimate-timing';
import { getLessonDurationSec } from '../../lesson/lesson-timing';
import { MAX_STEP_WORD_COUNT, prefixFaults } from './question-faults';
import { findFrameFaults, findSyncWordFaults } from './shape-faults';
import { findSentenceFaults } from './text-faults';

export const LESSON_DURATION_SEC = { min: 150, max: 240 };
const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_WORD_COUNT = 60;
const MAX_CAPTION_LENGTH = 100;
const MAX_STATIC_STEP_FRACTION = 0.1;

function findStructureFaults(script: LessonScript): string[] {
  const kinds = script.map((section) => section.kind);
  const exampleCount = kinds.filter((kind) => kind === 'example').length;
  const missingKinds = (['story', 'idea', 'mistake', 'recap'] as const).filter(
    (kind) => !kinds.includes(kind),
  );
  const faults = missingKinds.map((kind) => `has no ${kind} section`);
  if (exampleCount !== EXAMPLE_COUNT) faults.push(`has ${exampleCount} examples, expected ${EXAMPLE_COUNT}`);
  if (kinds.indexOf('idea') > kinds.indexOf('example')) faults.push('has an example before its idea');
  return faults;
}

function findStepFaults({ step, camera, endsAtCue }: LessonStep): string[] {
  const frames = listFrames(step);
  const { left, top, right, bottom } = getBounds(
    translateShapes(scaleShapes(frames.flat(), camera.scale), camera),
  );
  const isInFrame = left >= 0 && top >= 0 && right <= LESSON_FRAME.width && bottom <= TEACHER_BOUNDS.top;
  const longCaptions = splitCaptions(step.text).filter(
    (caption) => splitWords(caption).join(' ').length > MAX_CAPTION_LENGTH,
  );
  return uniq([
    ...findSentenceFaults(step.text, endsAtCue ? MAX_EXAMPLE_WORD_COUNT : MAX_STEP_WORD_COUNT),
    ...longCaptions.map((caption) => `sentence exceeds ${MAX_CAPTION_LENGTH} characters: "${caption}"`),
    ...frames.flatMap((shapes) => findFrameFaults(shapes, camera.scale)),
    ...(isInFrame ? [] : [`picture exceeds the frame: ${JSON.stringify(getBounds(frames.flat()))}`]),
  ]);
}

export function findLessonFaults(script: LessonScript): string[] {
  const steps = estimateLessonTiming(script);
  const durationSec = getLessonDurationSec(steps);
  const staticSteps = steps.filter(
    ({ step }, index) => !step.frames && isEqual(step.shapes, steps[index - 1]?.step.shapes),
  );
  const faults = [
    ...findStructureFaults(script),
    ...steps.flatMap((step, index) => prefixFaults(`step ${index + 1}`, findStepFaults(step))),
    ...findSyncWordFaults(steps.map(({ step }) => step)),
  ];
  if (durationSec < LESSON_DURATION_SEC.min || durationSec > LESSON_DURATION_SEC.max) {
    faults.push(
      `lasts about ${durationSec} s, outside [${LESSON_DURATION_SEC.min}, ${LESSON_DURATION_SEC.max}]`,
    );
  }
  if (staticSteps.length > MAX_STATIC_STEP_FRACTION * steps.length) {
    faults.push(`has ${staticSteps.length} steps without animation`);
  }
  return prefixFaults('lesson', faults);
}
