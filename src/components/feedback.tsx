import { noop } from 'es-toolkit';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

import { SOUND_EFFECTS } from '../../assets/sound-effects';
import { playHaptic, type FeedbackEvent } from './haptics';
import { HiddenVideoView } from './hidden-video-view';
import { useSoundChannel, type SoundChannel } from './use-sound-channel';

type PlayFeedback = (event: FeedbackEvent) => void;

const FeedbackContext = createContext<PlayFeedback>(noop);

/** Returns a function that plays an event's haptic effect and, when sound is on, its sound effect. */
export function useFeedback(): PlayFeedback {
  return use(FeedbackContext);
}

/** Owns a fixed number of players, because Android limits the number of audio tracks per app. */
export function FeedbackProvider({
  soundOn,
  children,
}: PropsWithChildren<{ soundOn: boolean }>): ReactElement {
  const tapChannel = useSoundChannel(SOUND_EFFECTS.tap);
  const resultChannel = useSoundChannel(SOUND_EFFECTS.correct);
  const rewardChannel = useSoundChannel(SOUND_EFFECTS.coin);
  const channelsByEvent: Record<FeedbackEvent, SoundChannel> = {
    tap: tapChannel,
    correct: resultChannel,
    wrong: resultChannel,
    coin: rewardChannel,
    star: rewardChannel,
    certificate: rewardChannel,
  };

  function playFeedback(event: FeedbackEvent): void {
    const effects = [playHaptic(event)];
    if (soundOn) effects.push(channelsByEvent[event].playSound(SOUND_EFFECTS[event]));
    Promise.all(effects).catch((error: unknown) => {
      console.warn(`Failed to play the feedback for event "${event}": ${String(error)}`);
    });
  }

  return (
    <FeedbackContext value={playFeedback}>
      {children}
      {[tapChannel, resultChannel, rewardChannel].map(({ player }, index) => (
        <HiddenVideoView key={index} player={player} />
      ))}
    </FeedbackContext>
  );
}
