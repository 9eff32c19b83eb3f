import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { useGuardedToggle } from '../../components/use-touch-guard';
import type { Speech } from '../../playback/use-speech';
import { useAppSelector } from '../../store/hooks';
import { selectSoundOn } from '../../store/selectors/profile';

const IDLE_PROPS = { label: 'Read to me', icon: 'speaker-high-fill' } as const;
const SPEAKING_PROPS = { label: 'Stop reading', icon: 'stop-fill' } as const;
const MUTED_PROPS = { label: 'Sound is off', icon: 'speaker-slash-fill', disabled: true } as const;

interface ReadButtonProps {
  speech: Speech;
  texts: string[];
  isIconOnly: boolean;
}

export function ReadButton({ speech, texts, isIconOnly }: ReadButtonProps): ReactElement {
  const soundOn = useAppSelector(selectSoundOn);
  const labelProps = speech.isSpeaking ? SPEAKING_PROPS : IDLE_PROPS;
  const toggleSpeech = speech.isSpeaking ? speech.stopSpeech : (): void => speech.speakTexts(texts);
  const onPress = useGuardedToggle(speech.isSpeaking, toggleSpeech);
  const props = soundOn ? { ...labelProps, onPress } : MUTED_PROPS;
  return isIconOnly ? (
    <IconButton variant="tint" {...props} />
  ) : (
    <Button variant="tint" size="small" {...props} />
  );
}
