import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import { TONES } from '../../../scene/palette';
import { ACCURACY_LEGEND } from './accuracy-display';

/** The title and the colour legend that the bar charts of all units share. */
export function AccuracyHeading(): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        Accuracy by topic
      </Text>
      <View aria-hidden style={styles.legend}>
        {ACCURACY_LEGEND.map(({ tone, label }) => (
          <View key={tone} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: TONES[tone].bright }]} />
            <Text variant="caption" color={COLORS.textSecondary}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs, gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
