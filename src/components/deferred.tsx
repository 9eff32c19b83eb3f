import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts children in an interruptible render after its own commit, so that they do not delay the first frame after
 * a tap. Each nested Deferred adds a commit, which useDeferredValue would not. The parent reserves the children's size.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
