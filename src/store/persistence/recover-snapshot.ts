import { mapValues, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { buildHistory, type History } from '../../domain/history';
import { profileSchema, type Attempt, type Profile } from '../../domain/records';
import { profileSlice } from '../slices/profile';
import type { AttemptLog } from './attempt-log';
import { snapshotSchema, STORAGE_VERSION, type Snapshot } from './snapshot';

const objectSchema = z.record(z.string(), z.unknown()).catch({});
const { shape } = snapshotSchema;

function keepValidRecords<Value>(
  records: unknown,
  { valueType }: { valueType: z.ZodType<Value> },
): Record<string, Value> {
  const validRecords: Record<string, Value> = {};
  for (const [key, record] of Object.entries(objectSchema.parse(records))) {
    const result = valueType.safeParse(record);
    if (result.success) validRecords[key] = result.data;
  }
  return validRecords;
}

function recoverHistory(stored: Record<string, unknown>, attempts: Attempt[], attemptCount: number): History {
  const rebuilt = buildHistory(attempts);
  const { templateStats, topicStats, dailyCounts, bestChallengeScores, lastReviewDate } = shape.history.shape;
  return {
    attemptCount,
    templateStats: { ...rebuilt.templateStats, ...keepValidRecords(stored.templateStats, templateStats) },
    topicStats: { ...rebuilt.topicStats, ...keepValidRecords(stored.topicStats, topicStats) },
    dailyCounts: { ...rebuilt.dailyCounts, ...keepValidRecords(stored.dailyCounts, dailyCounts) },
    bestChallengeScores: {
      ...rebuilt.bestChallengeScores,
      ...keepValidRecords(stored.bestChallengeScores, bestChallengeScores),
    },
    lastReviewDate: lastReviewDate.catch(rebuilt.lastReviewDate).parse(stored.lastReviewDate),
  };
}

function recoverProfile(stored: Record<string, unknown>, attempts: Attempt[], coinsSpent: number): Profile {
  const fallback: Profile = {
    ...profileSlice.getInitialState(),
    coinsEarnedTotal: sumBy(attempts, ({ coins }) => coins),
    createdAt: attempts[0]?.answeredAt ?? null,
  };
  const profile = profileSchema.parse(
    mapValues(
      profileSchema.shape,
      (schema, field) => schema.safeParse(stored[field]).data ?? fallback[field],
    ),
  );
  // Recomputing the balance refunds a claim that was unreadable.
  return { ...profile, coins: Math.max(0, profile.coinsEarnedTotal - coinsSpent) };
}

/** Keeps each valid record of `value`, rebuilds the others from the attempts, and defaults what remains. */
export function recoverSnapshot(value: unknown, attemptLog: AttemptLog): Snapshot {
  const stored = objectSchema.parse(value);
  const storedHistory = objectSchema.parse(stored.history);
  const storedPractice = objectSchema.parse(stored.practice);

  const indexes = attemptLog.listIndexes();
  const logLength = (indexes.at(-1) ?? -1) + 1;
  const attemptCount = shape.history.shape.attemptCount.catch(logLength).parse(storedHistory.attemptCount);
  const attempts = attemptLog.readAttempts(indexes.filter((index) => index < attemptCount));

  const claims = keepValidRecords(stored.claims, shape.claims);
  const coinsSpent = sumBy(Object.values(claims), ({ cost }) => cost);
  const sets = keepValidRecords(storedPractice.sets, shape.practice.shape.sets);
  const activeSetKey = Object.keys(sets).find((key) => key === storedPractice.activeSetKey) ?? null;

  return {
    version: STORAGE_VERSION,
    profile: recoverProfile(objectSchema.parse(stored.profile), attempts, coinsSpent),
    lessonProgress: keepValidRecords(stored.lessonProgress, shape.lessonProgress),
    claims,
    practice: { sets, activeSetKey },
    history: recoverHistory(storedHistory, attempts, attemptCount),
  };
}
