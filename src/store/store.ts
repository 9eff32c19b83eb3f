import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { createAttemptLog } from './persistence/attempt-log';
import { loadState } from './persistence/load-state';
import { createPersistenceMiddleware, repairRequested } from './persistence/middleware';
import { STATE_INSTANCE_ID } from './persistence/storage-keys';
import { rootReducer, type RootState, type ThunkExtra } from './root-reducer';

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Loads the stored state synchronously, and saves every later change. */
export function createAppStore({ openStorage }: Pick<Services, 'openStorage'>): AppStore {
  const database = {
    stateStorage: openStorage(STATE_INSTANCE_ID),
    attemptLog: createAttemptLog(openStorage),
  };
  const { state, pending, isReadOnly } = loadState(database);
  const extraArgument: ThunkExtra = database.attemptLog;
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: state,
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole state on each action, which delays input.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(isReadOnly ? [] : [createPersistenceMiddleware(database)]),
  });
  if (pending) store.dispatch(repairRequested(pending));
  return store;
}
