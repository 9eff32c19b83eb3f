import { lesson } from '../../src/content/topics/queue-positions/lesson';
import { composeLesson } from './compose-lesson';
import { timeLessonSteps } from './lesson-timing';
import { createShapeLayers } from './shape-layers';

const SPEECH_DURATION_SEC = 3;
const lessonSteps = composeLesson(lesson);
const steps = timeLessonSteps(
  lessonSteps,
  lessonSteps.map(() => ({ durationSec: SPEECH_DURATION_SEC, wordStartsSec: [] })),
);
const cues = steps.flatMap((step, index) =>
  step.cueSec === null ? [] : [{ ...step, nextStep: steps[index + 1] }],
);

it('has one cue per example', () => {
  expect(cues).toHaveLength(3);
});

describe.each(cues)('cue %#', ({ cueSec, speechStartSec, nextStep }) => {
  it('follows the question by at least 0.5 s', () => {
    expect(cueSec - (speechStartSec + SPEECH_DURATION_SEC)).toBeGreaterThanOrEqual(0.5);
  });

  it('precedes the solution by at least 0.5 s', () => {
    expect(nextStep.speechStartSec - cueSec).toBeGreaterThanOrEqual(0.5);
  });

  it('keeps the layers unchanged for 0.5 s on both sides', () => {
    const listLayers = createShapeLayers(steps);

    const [keysBefore, keysAfter] = [-0.5, 0.5].map((offsetSec) =>
      listLayers(cueSec + offsetSec).map((layer) => layer.key),
    );

    expect(keysAfter).toEqual(keysBefore);
  });
});
