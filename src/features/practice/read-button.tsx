import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import type { Speech } from '../../playback/use-speech';
import { useAppSelector } from '../../store/hooks';
import { selectSoundOn } from '../../store/selectors/profile';

interface ReadButtonProps {
  speech: Speech;
  texts: string[];
  isIconOnly: boolean;
}

export function ReadButton({ speech, texts, isIconOnly }: ReadButtonProps): ReactElement {
  const soundOn = useAppSelector(selectSoundOn);
  const Control = isIconOnly ? IconButton : Button;
  const sharedProps = { variant: 'tint', ...(!isIconOnly && { size: 'small' as const }) } as const;

  if (!soundOn) return <Control {...sharedProps} label="Sound is off" icon="speaker-slash-fill" disabled />;
  if (speech.isSpeaking) {
    return <Control {...sharedProps} label="Stop reading" icon="stop-fill" onPress={speech.stopSpeech} />;
  }
  return (
    <Control
      {...sharedProps}
      label="Read to me"
      icon="speaker-high-fill"
      onPress={() => speech.speakTexts(texts)}
    />
  );
}
