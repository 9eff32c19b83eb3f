import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '../src/app-providers';
import { createSnapshot, type Snapshot } from '../src/store/persistence/snapshot';
import { SNAPSHOT_KEY } from '../src/store/persistence/storage-keys';
import { createInitialState } from '../src/store/root-reducer';
import { createAppStore, type AppStore } from '../src/store/store';
import { createDisk } from './fixtures/disk';

/** Each slice is merged over the state after a first run with the nickname "Mia". */
type SeedState = { [Slice in Exclude<keyof Snapshot, 'version'>]?: Partial<Snapshot[Slice]> };

interface RenderOptions {
  state?: SeedState;
  services?: ReturnType<typeof createTestServices>;
  store?: AppStore;
}

/** `disk` exposes the stored values and can fail writes. */
export function createTestServices(state: SeedState = {}) {
  const initialState = createInitialState();
  const snapshot = createSnapshot({
    ...initialState,
    ...state,
    profile: {
      ...initialState.profile,
      nickname: 'Mia',
      createdAt: '2027-01-01T09:00:00.000Z',
      ...state.profile,
    },
    history: { ...initialState.history, ...state.history },
    practice: { ...initialState.practice, ...state.practice },
  });
  const disk = createDisk({ state: { [SNAPSHOT_KEY]: JSON.stringify(snapshot) }, attempts: {} });
  let audioUriCount = 0;
  const files = {
    readAssetBytes: jest.fn(async () => new Uint8Array()),
    createAudioUri: jest.fn(() => `file:///audio-${(audioUriCount += 1)}.mp3`),
    deleteAudioUri: jest.fn(),
  };
  return { disk, openStorage: disk.openStorage, files };
}

export function createTestStore(state: SeedState = {}) {
  return createAppStore(createTestServices(state));
}

function createProviders({
  state,
  services = createTestServices(state),
  store = createAppStore(services),
}: RenderOptions) {
  function TestProviders({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    );
  }
  return { services, store, wrapper: TestProviders };
}

/** Renders the routes of src/app at initialUrl and enables fake timers. */
export async function renderApp(initialUrl = '/', options: RenderOptions = {}) {
  const { services, store, wrapper } = createProviders(options);
  const { getPathname, getRouterState, unmount } = await renderRouter('./src/app', { initialUrl, wrapper });
  return { services, store, getPathname, getRouterState, unmount };
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
