import { unlockGate } from '../support/actions';
import { LESSON, TOPIC } from '../support/content';
import { buildMissedAttempts } from '../support/missed-attempts';
import { buildAttempt } from '../support/seed';
import type { AppState } from './app-state';

const correctAttempts = TOPIC.templateIds.map((templateId) => buildAttempt(templateId, true));
const UNLOCKED = { route: `/parent/topic/${TOPIC.id}`, runActions: unlockGate };
const WITH_MISSES = {
  ...UNLOCKED,
  seed: { attempts: [...correctAttempts.slice(0, 5), ...buildMissedAttempts(3)] },
};

export const TOPIC_DETAIL_STATES: AppState[] = [
  { name: 'topic-detail', isVariant: true, ...WITH_MISSES, expectedText: 'The idea' },
  { name: 'topic-detail-missed', ...WITH_MISSES, expectedText: 'Tap one to see its solution' },
  {
    name: 'topic-detail-attempt',
    ...WITH_MISSES,
    buttonNames: [/^In front and behind/],
    expectedText: 'The question',
  },
  { name: 'topic-detail-empty', isVariant: true, ...UNLOCKED, expectedText: 'Not practised yet' },
  {
    name: 'topic-detail-mastered',
    isVariant: true,
    ...UNLOCKED,
    seed: {
      attempts: [...correctAttempts, ...correctAttempts],
      lessons: [{ lessonId: LESSON.id, watched: true }],
    },
    expectedText: /All \d+ mastered/,
  },
];
