import { useIsFocused } from 'expo-router';

import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/root-reducer';

/** Keeps its last value while the screen is covered, so that an answer does not render the screens below it. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
