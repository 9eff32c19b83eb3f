import {
  configureStore,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';

import type { Services } from '../services/services';
import { createAttemptLog } from './persistence/attempt-log';
import { loadState } from './persistence/load-state';
import { createPersistenceMiddleware, repairRequested } from './persistence/middleware';
import { STATE_INSTANCE_ID } from './persistence/storage-keys';
import { createInitialState, rootReducer, type RootState, type ThunkExtra } from './root-reducer';

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function buildStore(
  preloadedState: RootState,
  extraArgument: ThunkExtra,
  middleware: Middleware<object, RootState>[],
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole state on each action, which delays input.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
}

function createPersistentStore(openStorage: Services['openStorage']): AppStore {
  const database = {
    stateStorage: openStorage(STATE_INSTANCE_ID),
    attemptLog: createAttemptLog(openStorage),
  };
  const { state, pending, isReadOnly } = loadState(database);
  const store = buildStore(
    state,
    database.attemptLog,
    isReadOnly ? [] : [createPersistenceMiddleware(database)],
  );
  if (pending) store.dispatch(repairRequested(pending));
  return store;
}

/**
 * Loads the stored state synchronously, and saves every later change.
 * When opening or reading storage throws, the store starts empty and never accesses storage.
 */
export function createAppStore({ openStorage }: Pick<Services, 'openStorage'>): AppStore {
  try {
    return createPersistentStore(openStorage);
  } catch (error) {
    console.warn(`Failed to load the state: ${String(error)}`);
    return buildStore(
      { ...createInitialState(), notices: ['unavailable-storage'] },
      { openLog: noop, readAttempts: () => [] },
      [],
    );
  }
}
