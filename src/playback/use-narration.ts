import { noop } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ClipPlan } from '../narration/plan-clip';
import { assembleTemplateClip } from './assemble-template-clip';
import type { PlaybackListener, PlaybackSession, PlaybackStatus } from './playback-session';
import { preloadNarration, type NarratedTemplate } from './template-narration';
import type { VoiceClip } from './voice-channel';
import { useVoice } from './voice-provider';

interface ClipRequest extends Pick<VoiceClip, 'preloadKey'>, Pick<PlaybackListener, 'onTimeUpdate'> {
  getPlan: () => ClipPlan;
}

interface Narration {
  status: PlaybackStatus;
  /** Interrupts any other narration. When getPlan throws, the status becomes 'failed'. */
  startClip: (request: ClipRequest) => void;
  stopClip: () => void;
  getSession: () => PlaybackSession | null;
}

/** Preloads the narration of the template's topic, and stops its own clip on unmount or when the screen loses focus. */
export function useNarration(template: NarratedTemplate): Narration {
  const voice = useVoice();
  const sessionRef = useRef<PlaybackSession | null>(null);
  const [status, setStatus] = useState<PlaybackStatus>('closed');

  // startClip repeats a failed read and reports the error.
  useEffect(() => void preloadNarration(template, voice).catch(noop), [template, voice]);

  const startClip = useCallback<Narration['startClip']>(
    ({ getPlan, preloadKey, onTimeUpdate }) => {
      const assembleAudio = async (): Promise<Uint8Array> => assembleTemplateClip(template, getPlan(), voice);
      sessionRef.current = voice.channel.startClip(
        { preloadKey, assembleAudio },
        { onStatusChange: setStatus, onTimeUpdate },
      );
    },
    [template, voice],
  );
  const stopClip = useCallback(() => {
    if (sessionRef.current) voice.channel.stopClip(sessionRef.current);
  }, [voice]);
  useFocusEffect(useCallback(() => stopClip, [stopClip]));

  return { status, startClip, stopClip, getSession: () => sessionRef.current };
}
