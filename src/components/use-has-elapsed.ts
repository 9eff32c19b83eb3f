import { useEffect, useState } from 'react';

/** Returns true once durationMs has elapsed since the mount. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return hasElapsed;
}
