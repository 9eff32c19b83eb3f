import type { Attempt } from '../../domain/records';
import type { KeyValueStorage } from '../../services/services';
import type { AttemptLog } from './attempt-log';
import type { Snapshot } from './snapshot';
import { BACKUP_KEY_PREFIX, JOURNAL_KEY, RESET_KEY, SNAPSHOT_KEY } from './storage-keys';

export interface Database {
  stateStorage: KeyValueStorage;
  attemptLog: AttemptLog;
}

/** What must reach storage before the next snapshot does. */
export interface PendingWrites {
  isReset: boolean;
  unreadableValues: string[];
  attempts: Attempt[];
}

export const NO_PENDING_WRITES: PendingWrites = { isReset: false, unreadableValues: [], attempts: [] };

function writeBackup(stateStorage: KeyValueStorage, value: string): void {
  const backupKeys = stateStorage.getAllKeys().filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  if (backupKeys.some((key) => stateStorage.getString(key) === value)) return;
  stateStorage.set(`${BACKUP_KEY_PREFIX}${backupKeys.length}`, value);
}

/**
 * Throws when a write fails. Every step is idempotent, so the caller retries with the same `pending`.
 * The order of the writes lets loadState complete a save that was interrupted after any one of them.
 */
export function saveState(
  { stateStorage, attemptLog }: Database,
  snapshot: Snapshot,
  pending: PendingWrites,
): void {
  if (pending.isReset) {
    stateStorage.set(RESET_KEY, 'true');
    attemptLog.clearAll();
    stateStorage.clearAll();
  }
  for (const value of pending.unreadableValues) writeBackup(stateStorage, value);

  if (pending.attempts.length > 0) stateStorage.set(JOURNAL_KEY, JSON.stringify(pending.attempts));
  for (const attempt of pending.attempts) attemptLog.writeAttempt(attempt);
  stateStorage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  if (stateStorage.getString(JOURNAL_KEY) !== undefined) stateStorage.remove(JOURNAL_KEY);
}
