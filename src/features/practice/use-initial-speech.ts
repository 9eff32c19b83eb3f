import { useEffect, useEffectEvent } from 'react';

import type { Template } from '../../domain/template';
import { useSpeech, type Speech } from '../../playback/use-speech';
import { useAppSelector } from '../../store/hooks';
import { selectSoundOn } from '../../store/selectors/profile';

/** useSpeech that also speaks initialTexts on mount, when there are any and sound is on. */
export function useInitialSpeech(template: Template, initialTexts: string[]): Speech {
  const speech = useSpeech(template);
  const soundOn = useAppSelector(selectSoundOn);
  const speakInitialTexts = useEffectEvent(() => {
    if (soundOn && initialTexts.length > 0) speech.speakTexts(initialTexts);
  });
  useEffect(() => speakInitialTexts(), []);
  return speech;
}
