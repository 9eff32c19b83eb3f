import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

interface GateLock {
  isLocked: boolean;
  /** Changes with each unlock, so that a lock during the unlock transition does not leave the solved question on screen. */
  gateKey: number;
  unlockGate: () => void;
}

/** Starts locked, and locks again when the calling route loses focus or the app enters the background. */
export function useGateLock(): GateLock {
  const [isLocked, setIsLocked] = useState(true);
  const [gateKey, setGateKey] = useState(0);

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
    setGateKey(gateKey + 1);
  }

  return { isLocked, gateKey, unlockGate };
}
