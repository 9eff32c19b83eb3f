import { useFocusEffect, useRouter, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Releases the lock after a navigation that did not move the focus. */
const LOCK_TIMEOUT_MS = 1000;

interface Navigate {
  push: (href: Href) => void;
  replace: (href: Href) => void;
  /** Returns to href when it is in the stack, and replaces the current screen otherwise. */
  dismissTo: (href: Href) => void;
  /** Opens fallbackHref (default Home) when there is no previous screen, as after a deep link. */
  goBack: (fallbackHref?: Href) => void;
}

/** Router actions that run once per focus of the calling screen, so that a double tap opens one screen. */
export function useNavigate(): Navigate {
  const router = useRouter();
  const lockExpiryMsRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      lockExpiryMsRef.current = 0;
    }, []),
  );

  function runAction(action: () => void): void {
    const nowMs = performance.now();
    if (nowMs < lockExpiryMsRef.current) return;
    lockExpiryMsRef.current = nowMs + LOCK_TIMEOUT_MS;
    action();
  }

  return {
    push: (href) => runAction(() => router.push(href)),
    replace: (href) => runAction(() => router.replace(href)),
    dismissTo: (href) => runAction(() => router.dismissTo(href)),
    goBack: (fallbackHref = '/') =>
      runAction(() => (router.canGoBack() ? router.back() : router.replace(fallbackHref))),
  };
}
