import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 250;

interface TouchGuard {
  isActive: boolean;
  /** Call on each intercepted touch, so that the guard outlasts a series of fast taps of any length. */
  restartTimeout: () => void;
}

/** Active for DOUBLE_TAP_INTERVAL_MS after viewKey changes. */
export function useTouchGuard(viewKey: string | boolean, isInitiallyActive = false): TouchGuard {
  const [guard, setGuard] = useState({ viewKey, isActive: isInitiallyActive });
  const restartTimeout = (): void => setGuard({ viewKey, isActive: true });
  if (guard.viewKey !== viewKey) restartTimeout();

  useEffect(() => {
    if (!guard.isActive) return undefined;
    const timeoutId = setTimeout(() => setGuard({ ...guard, isActive: false }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [guard]);

  return { isActive: guard.isActive, restartTimeout };
}
