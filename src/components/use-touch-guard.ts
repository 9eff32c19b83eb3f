import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

/** Longer than the 300 ms that the platforms allow for a double tap, because a child's taps are further apart. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

interface TouchGuard {
  isActive: boolean;
  /**
   * Call on each intercepted touch, so that the guard outlasts a series of fast taps of any length.
   * It sets no state, which would interrupt the render that the first tap started.
   */
  restartTimeout: () => void;
}

/** Active for DOUBLE_TAP_INTERVAL_MS after viewKey changes. */
export function useTouchGuard(viewKey: string | boolean, isInitiallyActive = false): TouchGuard {
  const [guard, setGuard] = useState({ viewKey, isActive: isInitiallyActive });
  if (guard.viewKey !== viewKey) setGuard({ viewKey, isActive: true });
  const [restartTimeout] = useState(() =>
    debounce(() => setGuard((previous) => ({ ...previous, isActive: false })), DOUBLE_TAP_INTERVAL_MS),
  );

  useEffect(() => {
    if (guard.isActive) restartTimeout();
    return restartTimeout.cancel;
  }, [guard, restartTimeout]);

  return { isActive: guard.isActive, restartTimeout: () => restartTimeout() };
}

/** Returns a toggle's press handler. It ignores presses just after isOn changes, so a double tap toggles once. */
export function useGuardedToggle(isOn: boolean, onToggle: () => void): () => void {
  const guard = useTouchGuard(isOn);
  return guard.isActive ? guard.restartTimeout : onToggle;
}
