import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

interface GateLock {
  isLocked: boolean;
  /** The key of the gate. A lock that interrupts an unlocking transition must not leave the solved question on screen. */
  unlockCount: number;
  unlockGate: () => void;
}

/** Starts locked, and locks again when the calling route loses focus or the app enters the background. */
export function useGateLock(): GateLock {
  const [isLocked, setIsLocked] = useState(true);
  const [unlockCount, setUnlockCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') setIsLocked(true);
      });
      return () => {
        subscription.remove();
        setIsLocked(true);
      };
    }, []),
  );

  function unlockGate(): void {
    setIsLocked(false);
    setUnlockCount(unlockCount + 1);
  }

  return { isLocked, unlockCount, unlockGate };
}
