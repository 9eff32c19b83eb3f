import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

interface GateLock {
  isLocked: boolean;
  unlockGate: () => void;
}

/** Starts locked, and locks again when the calling route loses focus or the app enters the background. */
export function useGateLock(): GateLock {
  const [isLocked, setIsLocked] = useState(true);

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

  return { isLocked, unlockGate: () => setIsLocked(false) };
}
