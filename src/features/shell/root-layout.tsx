import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { DisplayScaleProvider } from '../../components/display-scale';
import { FeedbackProvider } from '../../components/feedback';
import { FONTS } from '../../components/theme';
import { VoiceProvider } from '../../playback/voice-provider';
import { useAppSelector } from '../../store/hooks';
import { selectSoundOn } from '../../store/selectors/profile';
import { DoubleTapGuard } from './double-tap-guard';
import { RootStack } from './root-stack';
import { StorageNotice } from './storage-notice';

const FONT_ASSETS = {
  [FONTS.bold]: Nunito_700Bold,
  [FONTS.extraBold]: Nunito_800ExtraBold,
  [FONTS.black]: Nunito_900Black,
};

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
