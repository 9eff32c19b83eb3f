import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../components/use-is-interactive';

interface DoubleTapGuardProps {
  viewKey?: string;
  /** The view is about to change, and touches are intercepted until it has. */
  isPending?: boolean;
}

/**
 * Intercepts touches just after the route or viewKey changes, so that the second tap of a double tap misses
 * the new view.
 */
export function DoubleTapGuard({
  viewKey = '',
  isPending = false,
}: DoubleTapGuardProps): ReactElement | null {
  const viewId = `${usePathname()}#${viewKey}`;
  const [interactiveViewId, setInteractiveViewId] = useState(viewId);

  useEffect(() => {
    const timeoutId = setTimeout(() => setInteractiveViewId(viewId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [viewId]);

  if (viewId === interactiveViewId && !isPending) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
