import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/use-touch-guard';
import { createAppStore, type AppStore } from '../../src/store/store';
import { AUDIO_BYTES } from '../fixtures/topic-media';
import { unlockGate } from '../parent-gate';
import { advanceTimers, createTestServices, renderApp } from '../render-app';
import { spyOnPlayback } from '../video-player';

export interface ScreenSetup {
  url: string;
  state?: Parameters<typeof createTestServices>[0];
  /** By default, openScreen answers the parent gate. */
  isGateLocked?: boolean;
  /** Runs before the launch. */
  arrangeStore?: (store: AppStore) => void;
  /** Runs once `url` is open. */
  arrangeScreen?: (playback: ReturnType<typeof spyOnPlayback>) => Promise<unknown>;
}

/** Launches the app with readable narration. `url` opens above previousUrls, or as a deep link without any. */
export async function openScreen(
  { url, state, isGateLocked, arrangeStore, arrangeScreen }: ScreenSetup,
  previousUrls: string[] = [],
) {
  const playback = spyOnPlayback();
  const services = createTestServices(state);
  services.files.readAssetBytes.mockResolvedValue(AUDIO_BYTES);
  const store = createAppStore(services);
  arrangeStore?.(store);

  const [launchUrl, ...pushedUrls] = [...previousUrls, url];
  const app = await renderApp(launchUrl, { services, store });
  if (launchUrl.startsWith('/parent') && !isGateLocked) await unlockGate();
  for (const pushedUrl of pushedUrls) await act(() => router.push(pushedUrl));
  await arrangeScreen?.(playback);
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

  return {
    ...app,
    ...playback,
    /** Includes the lesson's player, and excludes sound effects. */
    isVoicePlaying: () => playback.listPlayers().some(({ playing }) => playing),
  };
}

/** Returns the visible Sheet, or undefined. A Modal is not an accessibility element, so a role query omits it. */
export function querySheet() {
  return screen.container.queryAll(({ props }) => props.role === 'dialog')[0];
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}
