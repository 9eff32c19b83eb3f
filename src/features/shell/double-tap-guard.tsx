import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTouchGuard } from '../../components/use-touch-guard';

/** Intercepts touches just after the route or viewKey changes, so that repeated taps miss the new view. */
export function DoubleTapGuard({ viewKey = '' }: { viewKey?: string }): ReactElement | null {
  const guard = useTouchGuard(`${usePathname()}#${viewKey}`);
  if (!guard.isActive) return null;
  return <View collapsable={false} onTouchStart={guard.restartTimeout} style={StyleSheet.absoluteFill} />;
}
