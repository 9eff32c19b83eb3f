import { subDays } from 'date-fns';
import { keyBy, range, sumBy } from 'es-toolkit';

import { catalog } from '../../src/content/catalog';
import { buildHistory } from '../../src/domain/history';
import { getCyclicItem } from '../../src/domain/lists';
import { getSetKey, getTemplateTopicId, TOPIC_SET_SIZE } from '../../src/domain/practice-set';
import type {
  Attempt,
  CertificateClaim,
  LessonProgress,
  PracticeSet,
  Profile,
  SetQuestion,
} from '../../src/domain/records';
import { formatLocalDate } from '../../src/domain/statistics';
import { STORAGE_VERSION, type Snapshot } from '../../src/store/persistence/snapshot';
import { profileSlice } from '../../src/store/slices/profile';
import { createAttempt } from '../../test/fixtures/records';
import { drawTopicQuestions, TOPIC } from './content';
import { ATTEMPT_KEY_PREFIX, SNAPSHOT_STORAGE_KEY } from './storage';

export const SEED_TIMESTAMP = '2026-09-28T09:00:00.000Z';
const HISTORY_DAY_COUNT = 14;

/** The records of an install that has completed first run. */
export interface Seed {
  profile?: Partial<Profile>;
  attempts?: Attempt[];
  lessons?: (Partial<LessonProgress> & { lessonId: string })[];
  claims?: CertificateClaim[];
  activeSet?: PracticeSet;
  /** Raw localStorage entries, which override those of the records. */
  rawEntries?: Record<string, string>;
}

export function buildAttempt(templateId: string, correct: boolean, date = new Date(SEED_TIMESTAMP)): Attempt {
  return createAttempt({
    templateId,
    topicId: getTemplateTopicId(templateId),
    correct,
    coins: correct ? 10 : 0,
    answeredAt: date.toISOString(),
    localDate: formatLocalDate(date),
  });
}

/** Cycles through the templates of the course. Every third attempt is wrong, and daily counts are uneven. */
export function buildCourseAttempts(attemptCount: number): Attempt[] {
  return range(attemptCount).map((index) => {
    const date = subDays(new Date(), index ** 2 % HISTORY_DAY_COUNT);
    return buildAttempt(getCyclicItem(catalog.templates, index).id, index % 3 > 0, date);
  });
}

/** Returns a set of TOPIC. Each element of `overrides` is merged into the question at its index. */
export function buildSet(overrides: Partial<SetQuestion>[] = [], questionIndex = 0): PracticeSet {
  const questions = drawTopicQuestions(TOPIC.id).slice(0, TOPIC_SET_SIZE);
  return {
    id: 'seeded-set',
    scope: { kind: 'topic', topicId: TOPIC.id },
    startedAt: SEED_TIMESTAMP,
    initialStarCount: 0,
    questions: questions.map((question, index) => ({ ...question, ...overrides[index] })),
    questionIndex,
  };
}

export function buildStorageEntries(seed: Seed): Record<string, string> {
  const { profile, lessons = [], claims = [], activeSet, rawEntries } = seed;
  const attempts = (seed.attempts ?? []).map((attempt, index) => ({
    ...attempt,
    id: `attempt-${index}`,
    index,
  }));
  const coins = profile?.coins ?? sumBy(attempts, (attempt) => attempt.coins);
  const lessonDefaults = { watched: false, lastPositionSec: 0, pausedCueId: null, watchedAt: null };
  const snapshot: Snapshot = {
    version: STORAGE_VERSION,
    profile: {
      ...profileSlice.getInitialState(),
      createdAt: SEED_TIMESTAMP,
      coins,
      coinsEarnedTotal: coins,
      ...profile,
    },
    lessonProgress: Object.fromEntries(
      lessons.map((lesson) => [lesson.lessonId, { ...lessonDefaults, ...lesson }]),
    ),
    claims: keyBy(claims, (claim) => claim.certificateId),
    practice: {
      sets: activeSet ? { [getSetKey(activeSet.scope)]: activeSet } : {},
      activeSetKey: activeSet ? getSetKey(activeSet.scope) : null,
    },
    history: buildHistory(attempts),
  };
  return {
    [SNAPSHOT_STORAGE_KEY]: JSON.stringify(snapshot),
    ...Object.fromEntries(
      attempts.map((attempt) => [ATTEMPT_KEY_PREFIX + attempt.index, JSON.stringify(attempt)]),
    ),
    ...rawEntries,
  };
}
