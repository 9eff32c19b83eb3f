import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts children in an interruptible render after the first commit. Each SVG element is a native view, so
 * large drawings would otherwise delay the frame that answers a tap. The parent reserves their size.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
