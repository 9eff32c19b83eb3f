import type { UnknownAction } from '@reduxjs/toolkit';

import { addAttempt, copyHistory, createHistory, type History } from '../../domain/history';
import { attemptRecorded } from '../events';

/** Does not use Immer, whose cost for each answer grows with the number of template statistics. */
export function historyReducer(
  history: History | undefined = createHistory(),
  action: UnknownAction,
): History {
  if (!attemptRecorded.match(action)) return history;
  const nextHistory = copyHistory(history);
  addAttempt(nextHistory, action.payload);
  return nextHistory;
}
