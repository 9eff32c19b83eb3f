import { useNavigation } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Provider, useStore } from 'react-redux';

/**
 * Withholds store notifications from a covered screen until it has the focus again.
 * Otherwise each answer would run the selectors of Home and Topic, and render them.
 */
export function ScreenStoreProvider({ children }: PropsWithChildren): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => {
    function subscribeWhileFocused(listener: () => void): () => void {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe: subscribeWhileFocused };
  }, [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
