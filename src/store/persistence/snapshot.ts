import { z } from 'zod';

import { CHALLENGE_SET_SIZE } from '../../domain/challenge';
import {
  certificateClaimSchema,
  countSchema,
  lessonProgressSchema,
  practiceSetSchema,
  profileSchema,
  templateStatSchema,
  topicStatSchema,
} from '../../domain/records';
import type { RootState } from '../root-reducer';

export const STORAGE_VERSION = 1;

export const snapshotSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  profile: profileSchema,
  lessonProgress: z.record(z.string(), lessonProgressSchema),
  claims: z.record(z.string(), certificateClaimSchema),
  practice: z.object({
    sets: z.record(z.string(), practiceSetSchema),
    activeSetKey: z.string().nullable(),
  }),
  history: z.object({
    attemptCount: countSchema,
    templateStats: z.record(z.string(), templateStatSchema),
    topicStats: z.record(z.string(), topicStatSchema),
    dailyCounts: z.record(z.string(), countSchema),
    bestChallengeScores: z.record(z.string(), countSchema.max(CHALLENGE_SET_SIZE)),
    lastReviewDate: z.iso.date().nullable(),
  }),
});

export const newerSnapshotSchema = z.object({ version: z.int().gt(STORAGE_VERSION) });

export type Snapshot = z.infer<typeof snapshotSchema>;

export function createSnapshot({ profile, lessonProgress, claims, practice, history }: RootState): Snapshot {
  return { version: STORAGE_VERSION, profile, lessonProgress, claims, practice, history };
}
