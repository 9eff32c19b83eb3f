import type { Page } from '@playwright/test';
import { sortBy } from 'es-toolkit';

import { findCurrentQuestion } from '../../src/domain/practice-set';
import { attemptSchema, type Attempt, type SetQuestion } from '../../src/domain/records';
import { snapshotSchema, type Snapshot } from '../../src/store/persistence/snapshot';
import {
  ATTEMPTS_INSTANCE_ID,
  SNAPSHOT_KEY,
  STATE_INSTANCE_ID,
} from '../../src/store/persistence/storage-keys';

export const SNAPSHOT_STORAGE_KEY = `${STATE_INSTANCE_ID}/${SNAPSHOT_KEY}`;
export const ATTEMPT_KEY_PREFIX = `${ATTEMPTS_INSTANCE_ID}/`;

export async function readSnapshot(page: Page): Promise<Snapshot> {
  const json = await page.evaluate((key) => localStorage.getItem(key), SNAPSHOT_STORAGE_KEY);
  return snapshotSchema.parse(JSON.parse(json ?? 'null'));
}

export async function readAttempts(page: Page): Promise<Attempt[]> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const attempts = entries
    .filter(([key]) => key.startsWith(ATTEMPT_KEY_PREFIX))
    .map(([, json]) => attemptSchema.parse(JSON.parse(json)));
  return sortBy(attempts, ['index']);
}

export async function readCurrentQuestion(page: Page): Promise<SetQuestion> {
  const { sets, activeSetKey } = (await readSnapshot(page)).practice;
  const stored = findCurrentQuestion(sets[activeSetKey ?? '']);
  if (!stored) throw new Error(`No current question for activeSetKey "${activeSetKey}"`);
  return stored;
}
