import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { preloadAttemptLog } from '../../store/thunks/attempts';

export const PRELOAD_DELAY_MS = 1000;

/** The cost of opening the attempt log grows with the history, so it opens while the first question is being read. */
export function usePreloadedAttemptLog(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timeoutId = setTimeout(() => dispatch(preloadAttemptLog()), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch]);
}
