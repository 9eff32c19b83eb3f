import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTouchGuard } from '../../components/use-touch-guard';

interface DoubleTapGuardProps {
  viewKey?: string;
  /** The view is about to change, and touches are intercepted until it has. */
  isPending?: boolean;
}

/** Intercepts touches just after the route or viewKey changes, so that repeated taps miss the new view. */
export function DoubleTapGuard({
  viewKey = '',
  isPending = false,
}: DoubleTapGuardProps): ReactElement | null {
  const guard = useTouchGuard(`${usePathname()}#${viewKey}`);
  if (!guard.isActive && !isPending) return null;
  return <View collapsable={false} onTouchStart={guard.restartTimeout} style={StyleSheet.absoluteFill} />;
}
