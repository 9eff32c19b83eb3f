import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Call it before rendering. */
export function spyOnAppState() {
  const appStateListeners = new Set<(appState: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  return {
    emitAppState: (appState: AppStateStatus) =>
      act(() => appStateListeners.forEach((listener) => listener(appState))),
  };
}
