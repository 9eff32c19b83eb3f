import { round, zip } from 'es-toolkit';

import type { BackdropId } from '../../src/art/backdrop-ids';
import type { Caption } from '../../src/content/content-schema';
import { SAMPLE_RATE } from '../../src/narration/audio-format';
import type { MouthShape } from '../voice/mouth-shapes';
import { convertSecToSamples } from '../voice/pcm';
import { synthesizeTexts } from '../voice/synthesize-texts';
import { listCaptions } from './captions';
import type { LessonStep } from './compose-lesson';
import { encodeVideo } from './encode-video';
import { createFrameRenderer } from './frame-renderer';
import { getLessonDurationSec, timeLessonSteps } from './lesson-timing';

interface LessonVideo {
  durationSec: number;
  cueTimesSec: number[];
  captions: Caption[];
}

/** Synthesizes the voice, times the steps by it, and writes the video to outputPath. */
export async function buildLessonVideo(
  lessonSteps: readonly LessonStep[],
  backdropId: BackdropId,
  outputPath: string,
): Promise<LessonVideo> {
  const speeches = await synthesizeTexts(lessonSteps.map(({ step }) => step.text));
  const speechTimings = speeches.map((speech) => ({
    ...speech,
    durationSec: speech.samples.length / SAMPLE_RATE,
  }));
  const steps = timeLessonSteps(lessonSteps, speechTimings);
  const durationSec = getLessonDurationSec(steps);

  const samples = new Int16Array(convertSecToSamples(durationSec));
  const mouthShapes: MouthShape[] = [];
  for (const [{ speechStartSec }, speech] of zip(steps, speeches)) {
    samples.set(speech.samples, convertSecToSamples(speechStartSec));
    mouthShapes.push(
      ...speech.mouthShapes.map((shape) => ({ ...shape, startSec: speechStartSec + shape.startSec })),
    );
  }

  const renderer = await createFrameRenderer(steps, backdropId, mouthShapes);
  await encodeVideo({ renderer, samples, durationSec }, outputPath);
  const cueTimesSec = steps.flatMap(({ cueSec }) => (cueSec === null ? [] : [round(cueSec, 2)]));
  return { durationSec, cueTimesSec, captions: listCaptions(steps) };
}
