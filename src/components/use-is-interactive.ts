import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 250;

/** False until isVisible has been true for DOUBLE_TAP_INTERVAL_MS. */
export function useIsInteractive(isVisible: boolean): boolean {
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    if (!isVisible) return undefined;
    const timeoutId = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsInteractive(false);
    };
  }, [isVisible]);
  return isInteractive;
}
