import { useState } from 'react';

import type { SetScope } from '../../domain/records';
import { useAppDispatch } from '../../store/hooks';
import { openSet } from '../../store/thunks/practice';

interface SetLauncher {
  /** The latest launchSet found no working template. */
  hasFailed: boolean;
  launchSet: () => void;
}

export function useSetLauncher(scope: SetScope, onSetOpened: () => void): SetLauncher {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  function launchSet(): void {
    const isOpened = dispatch(openSet(scope));
    setHasFailed(!isOpened);
    if (isOpened) onSetOpened();
  }

  return { hasFailed, launchSet };
}
