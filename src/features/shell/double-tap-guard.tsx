import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../components/use-is-interactive';

/**
 * Intercepts touches just after the route or viewKey changes, so that the second tap of a double tap misses
 * the new view.
 */
export function DoubleTapGuard({ viewKey = '' }: { viewKey?: string }): ReactElement | null {
  const viewId = `${usePathname()}#${viewKey}`;
  const [interactiveViewId, setInteractiveViewId] = useState(viewId);

  useEffect(() => {
    const timeoutId = setTimeout(() => setInteractiveViewId(viewId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [viewId]);

  return viewId === interactiveViewId ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
