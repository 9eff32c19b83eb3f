import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import type { IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import type { Tone } from '../../scene/palette';
import { IconBadge } from './icon-badge';

/** Below this window width, in dp at font scale 1, a 5-digit value does not fit half a row. */
const MIN_TWO_COLUMN_WIDTH = 310;

interface TotalTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string | number;
  /** Smaller text after the value. */
  suffix?: string;
}

export function TotalTile({ icon, tone, label, value, suffix = '' }: TotalTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%';
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${label}: ${value}${suffix}`}
      variant="parent"
      style={[styles.tile, { flexBasis }]}
    >
      <View style={styles.valueRow}>
        <IconBadge icon={icon} tone={tone} />
        <Text variant="heading" style={styles.value}>
          {value}
          <Text variant="label" color={COLORS.textSecondary}>
            {suffix}
          </Text>
        </Text>
      </View>
      <Text variant="footnote" color={COLORS.textSecondary}>
        {label}
      </Text>
    </Card>
  );
}

export function TotalTileList({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="list" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, gap: 6, padding: SPACING.md, paddingRight: SPACING.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
