import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren } from 'react';

import { AppProviders } from '../src/app-providers';
import { TEMPLATE_LOADERS } from '../src/content/topics';
import { enumerateParams } from '../src/domain/params';
import { VoiceProvider } from '../src/playback/voice-provider';
import { createAppStore } from '../src/store/store';
import { AUDIO_BYTES } from './fixtures/topic-media';
import { advanceTimers, createTestServices } from './render-app';
import { spyOnPlayback } from './video-player';

export const [template] = TEMPLATE_LOADERS['queue-positions']();
export const question = template.createQuestion(enumerateParams(template).next().value);

/** Renders Screen at "/" inside a VoiceProvider. "/other" is an empty screen of the same stack. */
export async function renderWithVoice(
  Screen: ComponentType,
  state: Parameters<typeof createTestServices>[0] = {},
) {
  const playback = spyOnPlayback();
  const services = createTestServices(state);
  services.files.readAssetBytes.mockResolvedValue(AUDIO_BYTES);
  const store = createAppStore(services);
  function TestProviders({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services} store={store}>
        <VoiceProvider>{children}</VoiceProvider>
      </AppProviders>
    );
  }
  await renderRouter(
    { _layout: () => <Stack />, index: () => <Screen />, other: () => null },
    { wrapper: TestProviders },
  );
  await advanceTimers(0);
  return { ...playback, files: services.files };
}
