import { createAction, type Middleware } from '@reduxjs/toolkit';

import { attemptRecorded, progressReset } from '../events';
import type { RootState } from '../root-reducer';
import { noticeDismissed, noticeRaised } from '../slices/notices';
import { NO_PENDING_WRITES, saveState, type Database, type PendingWrites } from './save-state';
import { createSnapshot } from './snapshot';

/** Requests the writes that loadState found necessary. */
export const repairRequested = createAction<PendingWrites>('repairRequested');

/** Saves synchronously after each change. After a failed save, the next change retries what is pending. */
export function createPersistenceMiddleware(database: Database): Middleware<object, RootState> {
  let pending = NO_PENDING_WRITES;
  let hasLastSaveFailed = false;

  return (store) => {
    function saveChanges(): void {
      try {
        saveState(database, createSnapshot(store.getState()), pending);
      } catch (error) {
        console.warn(`Failed to save the state: ${String(error)}`);
        // Consecutive failures raise one notice.
        if (!hasLastSaveFailed) store.dispatch(noticeRaised('failed-write'));
        hasLastSaveFailed = true;
        return;
      }
      pending = NO_PENDING_WRITES;
      if (hasLastSaveFailed) store.dispatch(noticeDismissed('failed-write'));
      hasLastSaveFailed = false;
    }

    return (next) => (action) => {
      if (noticeRaised.match(action) || noticeDismissed.match(action)) return next(action);
      const previousState = store.getState();
      const result = next(action);
      if (store.getState() === previousState && !repairRequested.match(action)) return result;

      if (repairRequested.match(action)) pending = action.payload;
      if (progressReset.match(action)) pending = { ...NO_PENDING_WRITES, isReset: true };
      if (attemptRecorded.match(action)) {
        pending = { ...pending, attempts: [...pending.attempts, action.payload] };
      }
      saveChanges();
      return result;
    };
  };
}
