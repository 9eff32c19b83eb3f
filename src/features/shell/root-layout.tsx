import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { FONT_ASSETS } from '../../../assets/fonts';
import { DisplayScaleProvider } from '../../components/display-scale';
import { FeedbackProvider } from '../../components/feedback';
import { VoiceProvider } from '../../playback/voice-provider';
import { useAppSelector } from '../../store/hooks';
import { selectSoundOn } from '../../store/selectors/profile';
import { DoubleTapGuard } from './double-tap-guard';
import { RootStack } from './root-stack';
import { StorageNotice } from './storage-notice';

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const soundOn = useAppSelector(selectSoundOn);

  // The splash screen is visible meanwhile. After a fontError, text uses the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <DisplayScaleProvider>
      <FeedbackProvider soundOn={soundOn}>
        <StatusBar style="dark" />
        <VoiceProvider>
          <RootStack />
        </VoiceProvider>
        <DoubleTapGuard />
        <StorageNotice />
      </FeedbackProvider>
    </DisplayScaleProvider>
  );
}
