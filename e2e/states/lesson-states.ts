import { noop, uniqBy } from 'es-toolkit';

import { catalog } from '../../src/content/catalog';
import { getById, LESSON, TOPIC } from '../support/content';
import { getButton, getLessonVideo } from '../support/locators';
import { expectPlayback } from '../support/media';
import type { AppState } from './app-state';

const LESSON_ROUTE = `/lesson/${TOPIC.id}`;
const RESUMED_AND_PAUSED = {
  seed: { lessons: [{ lessonId: LESSON.id, lastPositionSec: 30 }] },
  route: LESSON_ROUTE,
  runActions: (page) => expectPlayback(getLessonVideo(page)),
  buttonNames: ['Pause'],
  expectedText: 'Welcome back!',
  isTransient: true,
};

/** The notice covers the title of a lesson that starts from a seeded position. */
async function waitForResumeNoticeTimeout(page) {
  await getButton(page, 'Close lesson').waitFor();
  await page.getByText('Welcome back!').waitFor({ state: 'detached' });
}

function buildCueState(topic, unitIndex): AppState {
  const [cue] = getById(catalog.lessons, topic.lessonId).exampleCues;
  return {
    name: `lesson-cue-${topic.unitId}`,
    isVariant: unitIndex > 0,
    seed: { lessons: [{ lessonId: topic.lessonId, lastPositionSec: cue.atSec, pausedCueId: cue.id }] },
    route: `/lesson/${topic.id}`,
    runActions: waitForResumeNoticeTimeout,
    expectedText: 'Think about it first',
  };
}

export const LESSON_STATES: AppState[] = [
  {
    name: 'lesson-loading',
    isVariant: true,
    injectFault: (page) => page.route('**/*.mp4', noop),
    route: LESSON_ROUTE,
    expectedText: 'Getting ready…',
  },
  {
    name: 'lesson-failed',
    injectFault: (page) => page.route('**/*.mp4', (route) => route.fulfill({ body: 'corrupt' })),
    expectedErrorPattern: /Player status is "error"|supported source|Playback failed/,
    route: LESSON_ROUTE,
    expectedText: 'This part could not load',
  },
  { name: 'lesson-resumed', ...RESUMED_AND_PAUSED },
  {
    name: 'lesson-sound-off',
    isVariant: true,
    ...RESUMED_AND_PAUSED,
    seed: { ...RESUMED_AND_PAUSED.seed, profile: { soundOn: false } },
    runActions: (page) => expectPlayback(getLessonVideo(page), { isMuted: true }),
  },
  ...uniqBy(catalog.topics, (topic) => topic.unitId).map(buildCueState),
  {
    name: 'lesson-finished',
    isVariant: true,
    seed: { lessons: [{ lessonId: LESSON.id, lastPositionSec: LESSON.durationSec - 1 }] },
    route: LESSON_ROUTE,
    runActions: waitForResumeNoticeTimeout,
    expectedText: 'Lesson finished!',
  },
];
