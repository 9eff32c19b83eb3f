import { useCallback } from 'react';

import { isPlayRequested } from './playback-session';
import { planTemplateClip, type NarratedTemplate } from './template-narration';
import { useNarration } from './use-narration';

export interface Speech {
  /** True from the call of speakTexts until the voice ends, stops or fails. */
  isSpeaking: boolean;
  /** True after a failure, until the next speakTexts or stopSpeech. */
  hasFailed: boolean;
  /** Speaks texts of the template in order, and interrupts any other voice. Stable while template is. */
  speakTexts: (texts: readonly string[]) => void;
  stopSpeech: () => void;
}

/** Speech without a scene. Unmounting, leaving the screen and backgrounding the app stop it. */
export function useSpeech(template: NarratedTemplate): Speech {
  const { status, startClip, stopClip } = useNarration(template);
  const speakTexts = useCallback(
    (texts: readonly string[]) => {
      const segments = texts.map((text) => ({ text, minDurationSec: 0 }));
      startClip({ getPlan: () => planTemplateClip(template, segments) });
    },
    [template, startClip],
  );
  return {
    isSpeaking: isPlayRequested(status),
    hasFailed: status === 'failed',
    speakTexts,
    stopSpeech: stopClip,
  };
}
