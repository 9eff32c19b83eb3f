import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ClipPlan } from '../narration/plan-clip';
import { getClipPosition, INITIAL_CLIP_POSITION, type ClipPosition } from './clip-position';
import { isPlayRequested, type PlaybackStatus } from './playback-session';
import type { NarratedTemplate } from './template-narration';
import { useNarration } from './use-narration';
import { usePlaybackClock } from './use-playback-clock';

export interface ClipPlayback extends ClipPosition {
  status: PlaybackStatus;
  timeSec: SharedValue<number>;
  /** Increases with each playStep. */
  seekCount: number;
  /** The player's latest reported time. */
  getPositionSec: () => number;
  togglePlayback: () => void;
  playStep: (stepIndex: number) => void;
}

/** Plays `plan` while isEnabled. A null plan has the status 'failed'. */
export function useClipPlayback(
  template: NarratedTemplate,
  plan: ClipPlan | null,
  isEnabled: boolean,
): ClipPlayback {
  const { status, startClip, stopClip, getSession } = useNarration(template);
  const clock = usePlaybackClock(status === 'playing');
  const [position, setPosition] = useState(INITIAL_CLIP_POSITION);
  const [seekCount, setSeekCount] = useState(0);

  function loadClip(): void {
    if (!plan) return;
    startClip({
      getPlan: () => plan,
      preloadKey: plan,
      onTimeUpdate: ({ positionSec }) => {
        clock.syncTime(positionSec);
        const nextPosition = getClipPosition(plan, positionSec);
        setPosition((previous) => (isEqual(previous, nextPosition) ? previous : nextPosition));
      },
    });
  }

  function playStep(stepIndex: number): void {
    const timing = plan?.timings[stepIndex];
    if (!timing) return;
    if (!getSession()?.isActive) loadClip();
    clock.setTime(timing.startSec);
    setPosition(getClipPosition(plan, timing.startSec));
    setSeekCount(seekCount + 1);
    getSession()?.seekTo(timing.startSec);
    getSession()?.play();
  }

  function togglePlayback(): void {
    if (isPlayRequested(status)) getSession()?.pause();
    else if (status === 'paused') getSession()?.play();
    else playStep(0);
  }

  const handleEnable = useEffectEvent(loadClip);
  useEffect(() => {
    if (!isEnabled) return;
    handleEnable();
    return stopClip;
  }, [isEnabled, plan, stopClip]);

  // The last time update precedes the end, so the final state is set explicitly.
  const endSec = plan && status === 'ended' ? plan.durationSec : null;
  useEffect(() => {
    if (endSec !== null) clock.setTime(endSec);
  }, [clock, endSec]);

  return {
    ...(plan && endSec !== null ? getClipPosition(plan, endSec) : position),
    status: plan ? status : 'failed',
    timeSec: clock.timeSec,
    seekCount,
    getPositionSec: () => getSession()?.positionSec ?? 0,
    togglePlayback,
    playStep,
  };
}
