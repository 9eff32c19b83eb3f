import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../components/icon';
import { COLORS, RADII } from '../components/theme';

const ICON_FRACTION = 0.6;

export function MutedBadge({ size, style }: { size: number; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Sound is off"
      style={[styles.badge, { width: size, height: size }, style]}
    >
      <Icon name="speaker-slash-fill" size={Math.round(size * ICON_FRACTION)} color={COLORS.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.textSecondary,
  },
});
