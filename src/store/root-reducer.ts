import { combineReducers, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { getExchangeStatus } from '../domain/exchange';
import { attemptRecorded, certificateClaimed, progressReset } from './events';
import type { AttemptLog } from './persistence/attempt-log';
import { claimsReducer } from './slices/claims';
import { historyReducer } from './slices/history';
import { lessonProgressSlice } from './slices/lesson-progress';
import { noticesSlice } from './slices/notices';
import { practiceSlice } from './slices/practice';
import { profileSlice } from './slices/profile';

const combinedReducer = combineReducers({
  profile: profileSlice.reducer,
  lessonProgress: lessonProgressSlice.reducer,
  history: historyReducer,
  claims: claimsReducer,
  practice: practiceSlice.reducer,
  notices: noticesSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type ThunkExtra = Pick<AttemptLog, 'openLog' | 'readAttempts'>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** Checks the preconditions that span slices, so that an action applies to all of them or to none. */
function isActionAllowed(state: RootState, action: UnknownAction): boolean {
  if (attemptRecorded.match(action)) return action.payload.index >= state.history.attemptCount;
  if (certificateClaimed.match(action)) {
    const { certificateId, cost } = action.payload;
    return getExchangeStatus(cost, state.profile.coins, state.claims[certificateId]).kind === 'affordable';
  }
  return true;
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (progressReset.match(action)) return combinedReducer(undefined, action);
  if (state && !isActionAllowed(state, action)) return state;
  return combinedReducer(state, action);
}

export function createInitialState(): RootState {
  return combinedReducer(undefined, { type: 'initialized' });
}
