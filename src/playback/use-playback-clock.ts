import { useCallback, useEffect, useMemo } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';

import { advanceClock } from './advance-clock';

interface PlaybackClock {
  timeSec: SharedValue<number>;
  /** Converges gradually on a time that the player reported. */
  syncTime: (playerTimeSec: number) => void;
  /** Jumps, as after a seek. */
  setTime: (targetSec: number) => void;
}

/** A per-frame estimate of a player's time, on the UI thread. It requests no frames unless isRunning. */
export function usePlaybackClock(isRunning: boolean, initialTimeSec = 0): PlaybackClock {
  const timeSec = useSharedValue(initialTimeSec);
  const playerTimeSec = useSharedValue(initialTimeSec);

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedSec = (timeSincePreviousFrame ?? 0) / 1000;
      timeSec.set(advanceClock(timeSec.get(), playerTimeSec.get(), elapsedSec));
      playerTimeSec.set(playerTimeSec.get() + elapsedSec);
    },
    [timeSec, playerTimeSec],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  return useMemo(
    () => ({
      timeSec,
      syncTime: (reportedSec) => playerTimeSec.set(reportedSec),
      setTime: (targetSec) => {
        playerTimeSec.set(targetSec);
        timeSec.set(targetSec);
      },
    }),
    [timeSec, playerTimeSec],
  );
}
