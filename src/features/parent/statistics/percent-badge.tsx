import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { RADII, SPACING } from '../../../components/theme';
import type { Accuracy } from '../../../domain/statistics';
import { TONES } from '../../../scene/palette';
import { formatPercent, getAccuracyTone } from './accuracy-display';

export function PercentBadge({ accuracy }: { accuracy: Accuracy }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: TONES[getAccuracyTone(accuracy)].tint }]}>
      <Text variant="label" align="center">
        {formatPercent(accuracy)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 52, paddingHorizontal: 6, paddingVertical: SPACING.xs, borderRadius: RADII.small },
});
