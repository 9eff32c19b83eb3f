import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII } from './theme';

interface ProgressBarProps {
  /** Clamped to [0, 1]. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = COLORS.primary,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADII.round, backgroundColor: COLORS.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.round },
});
