import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/icon';
import { COLORS, RADII, SPACING } from '../components/theme';

export function MutedBadge(): ReactElement {
  return (
    <View accessible role="img" aria-label="Sound is off" style={styles.badge}>
      <Icon name="speaker-slash-fill" color={COLORS.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    margin: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: COLORS.parentBackground,
  },
});
