import type { LessonScript } from '../../src/content/lesson-script';
import { tokenizeSpeech } from '../../src/narration/speech-tokens';
import { splitWords } from '../../src/scene';
import { countWords } from '../voice/sentences';
import { composeLesson } from './compose-lesson';
import { timeLessonSteps, type SpeechTiming, type TimedLessonStep } from './lesson-timing';

/** The voice's mean, pauses within a step included. */
export const SECONDS_PER_WORD = 0.38;

function estimateSpeech(text: string): SpeechTiming {
  const durationSec = countWords(tokenizeSpeech(text)) * SECONDS_PER_WORD;
  return {
    durationSec,
    wordStartsSec: splitWords(text).map((_, index, words) => (durationSec * index) / words.length),
  };
}

/** Times a lesson from word counts, for previews and checks that run without the voice. */
export function estimateLessonTiming(script: LessonScript): TimedLessonStep[] {
  const steps = composeLesson(script);
  return timeLessonSteps(
    steps,
    steps.map(({ step }) => estimateSpeech(step.text)),
  );
}
