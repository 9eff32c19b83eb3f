import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}
