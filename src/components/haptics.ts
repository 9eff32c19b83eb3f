import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { SOUND_EFFECTS } from '../../assets/sound-effects';

export type FeedbackEvent = keyof typeof SOUND_EFFECTS;

const HAPTIC_EFFECTS: Record<FeedbackEvent, { ios: ImpactFeedbackStyle; android: AndroidHaptics }> = {
  tap: { ios: ImpactFeedbackStyle.Light, android: AndroidHaptics.Virtual_Key },
  correct: { ios: ImpactFeedbackStyle.Medium, android: AndroidHaptics.Context_Click },
  wrong: { ios: ImpactFeedbackStyle.Soft, android: AndroidHaptics.Clock_Tick },
  coin: { ios: ImpactFeedbackStyle.Rigid, android: AndroidHaptics.Clock_Tick },
  star: { ios: ImpactFeedbackStyle.Heavy, android: AndroidHaptics.Long_Press },
  certificate: { ios: ImpactFeedbackStyle.Heavy, android: AndroidHaptics.Long_Press },
};

export function playHaptic(event: FeedbackEvent): Promise<void> {
  const effect = HAPTIC_EFFECTS[event];
  // On Android, impactAsync requires the VIBRATE permission and performAndroidHapticsAsync does not.
  return Platform.OS === 'android' ? performAndroidHapticsAsync(effect.android) : impactAsync(effect.ios);
}
