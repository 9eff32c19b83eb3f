import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getSetKey } from '../../domain/practice-set';
import type { SetQuestion, SetScope } from '../../domain/records';
import { useAppDispatch } from '../../store/hooks';
import { drawNextQuestions, openSet } from '../../store/thunks/practice';

/** Longer than a screen transition. */
export const DRAW_DELAY_MS = 600;

interface SetLauncher {
  /** The latest launchSet found no working template. */
  hasFailed: boolean;
  launchSet: () => void;
}

/** Draws the questions shortly after the screen gains focus, so that launchSet does not have to. */
export function useSetLauncher(scope: SetScope, onSetOpened: () => void): SetLauncher {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const drawnQuestionsRef = useRef<SetQuestion[]>([]);
  const preloadQuestions = useEffectEvent(() => {
    drawnQuestionsRef.current = dispatch(drawNextQuestions(scope));
  });
  // The review is on Home, which must evaluate no template when the app starts.
  const isPreloadEnabled = useIsFocused() && scope.kind !== 'review';
  const setKey = getSetKey(scope);

  useEffect(() => {
    if (!isPreloadEnabled) return undefined;
    const timeoutId = setTimeout(() => preloadQuestions(), DRAW_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      // Answers on another screen change the selection.
      drawnQuestionsRef.current = [];
    };
  }, [isPreloadEnabled, setKey]);

  function launchSet(): void {
    const isOpened = dispatch(openSet(scope, drawnQuestionsRef.current));
    drawnQuestionsRef.current = [];
    setHasFailed(!isOpened);
    if (isOpened) onSetOpened();
  }

  return { hasFailed, launchSet };
}
