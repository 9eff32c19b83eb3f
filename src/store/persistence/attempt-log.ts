import { compact } from 'es-toolkit';

import { attemptSchema, type Attempt } from '../../domain/records';
import type { KeyValueStorage, Services } from '../../services/services';
import { parseJson } from './parse-json';
import { ATTEMPTS_INSTANCE_ID } from './storage-keys';

export interface AttemptLog {
  /** Opens the storage instance now. Otherwise the first call of another method does. */
  openLog: () => void;
  writeAttempt: (attempt: Attempt) => void;
  /** Omits an attempt that is missing or unreadable, and leaves its stored value in place. */
  readAttempts: (indexes: readonly number[]) => Attempt[];
  /** Ascending. Includes the indexes of unreadable attempts. */
  listIndexes: () => number[];
  clearAll: () => void;
}

/** Opens the storage instance on first use, because the cost of opening grows with the number of attempts. */
export function createAttemptLog(openStorage: Services['openStorage']): AttemptLog {
  let storage: KeyValueStorage | undefined;

  function getStorage(): KeyValueStorage {
    storage ??= openStorage(ATTEMPTS_INSTANCE_ID);
    return storage;
  }

  function readAttempt(index: number): Attempt | undefined {
    return attemptSchema.safeParse(parseJson(getStorage().getString(String(index)))).data;
  }

  return {
    openLog: getStorage,
    writeAttempt: (attempt) => getStorage().set(String(attempt.index), JSON.stringify(attempt)),
    readAttempts: (indexes) => compact(indexes.map(readAttempt)),
    listIndexes: () =>
      getStorage()
        .getAllKeys()
        .map(Number)
        .filter(Number.isInteger)
        .sort((left, right) => left - right),
    clearAll: () => getStorage().clearAll(),
  };
}
