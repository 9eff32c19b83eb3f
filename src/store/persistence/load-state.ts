import { compact, isNotNil, omit, sortBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import { attemptSchema, type Attempt } from '../../domain/records';
import { attemptRecorded } from '../events';
import { createInitialState, rootReducer, type RootState } from '../root-reducer';
import type { AttemptLog } from './attempt-log';
import { parseJson } from './parse-json';
import { recoverSnapshot } from './recover-snapshot';
import { NO_PENDING_WRITES, type Database, type PendingWrites } from './save-state';
import { newerSnapshotSchema, snapshotSchema } from './snapshot';
import { JOURNAL_KEY, RESET_KEY, SNAPSHOT_KEY } from './storage-keys';

export interface LoadResult {
  state: RootState;
  /** Null when storage already matches state. */
  pending: PendingWrites | null;
  /** True when a newer version of the app wrote the data. */
  isReadOnly: boolean;
}

const journalSchema = z.array(attemptSchema);
const damagedJournalSchema = z.array(attemptSchema.nullable().catch(null)).catch([]);

/** Returns the journal's valid entries and the logged attempts from attemptCount onwards, ordered by index. */
function recoverJournal(value: unknown, attemptLog: AttemptLog, attemptCount: number): Attempt[] {
  const validEntries = compact(damagedJournalSchema.parse(value));
  const uncountedIndexes = attemptLog.listIndexes().filter((index) => index >= attemptCount);
  const attempts = unionBy(validEntries, attemptLog.readAttempts(uncountedIndexes), ({ index }) => index);
  return sortBy(attempts, ['index']);
}

/** Writes nothing. Opens the attempt log only when the snapshot is missing or a value is unreadable. */
export function loadState({ stateStorage, attemptLog }: Database): LoadResult {
  const snapshotText = stateStorage.getString(SNAPSHOT_KEY);
  const snapshotValue = parseJson(snapshotText);
  if (newerSnapshotSchema.safeParse(snapshotValue).success) {
    const records = omit(recoverSnapshot(snapshotValue, attemptLog), ['version']);
    return { state: { ...records, notices: ['newer-version'] }, pending: null, isReadOnly: true };
  }
  if (stateStorage.getString(RESET_KEY) !== undefined) {
    return {
      state: createInitialState(),
      pending: { ...NO_PENDING_WRITES, isReset: true },
      isReadOnly: false,
    };
  }

  const validSnapshot = snapshotSchema.safeParse(snapshotValue).data;
  const snapshot = validSnapshot ?? recoverSnapshot(snapshotValue, attemptLog);
  const journalText = stateStorage.getString(JOURNAL_KEY);
  const journalValue = parseJson(journalText ?? '[]');
  const validJournal = journalSchema.safeParse(journalValue).data;
  const attempts = validJournal ?? recoverJournal(journalValue, attemptLog, snapshot.history.attemptCount);

  const isFreshInstall = snapshotText === undefined && snapshot.history.attemptCount === 0;
  const isRecovered = (!validSnapshot && !isFreshInstall) || !validJournal;
  const unreadableValues = [validSnapshot ? null : snapshotText, validJournal ? null : journalText].filter(
    isNotNil,
  );

  let state: RootState = {
    ...omit(snapshot, ['version']),
    notices: isRecovered ? ['unreadable-storage'] : [],
  };
  // rootReducer ignores an attempt that the snapshot already counts.
  for (const attempt of attempts) state = rootReducer(state, attemptRecorded(attempt));

  const needsSave = isRecovered || attempts.length > 0;
  return {
    state,
    pending: needsSave ? { isReset: false, unreadableValues, attempts } : null,
    isReadOnly: false,
  };
}
