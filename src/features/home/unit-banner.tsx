import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBackdrop } from '../../art/backdrops';
import { Backdrop } from '../../components/backdrop';
import { Icon } from '../../components/icon';
import { formatStarCount } from '../../components/stars';
import { Text } from '../../components/text';
import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../components/theme';
import type { Unit } from '../../content/content-schema';

interface UnitBannerProps {
  unit: Unit;
  starCount: number;
  maxStarCount: number;
}

export function UnitBanner({ unit, starCount, maxStarCount }: UnitBannerProps): ReactElement {
  const { accentColor } = getBackdrop(unit.backdropId);
  return (
    <View style={CONTENT_COLUMN}>
      <View style={[styles.banner, { backgroundColor: accentColor }]}>
        <Backdrop backdropId={unit.backdropId} style={styles.picture} />
        <View style={styles.titleRow}>
          <View aria-hidden style={styles.orderBadge}>
            <Text variant="label" color={accentColor}>
              {unit.order}
            </Text>
          </View>
          <Text
            role="heading"
            aria-label={`Unit ${unit.order}: ${unit.title}`}
            variant="button"
            color={COLORS.textOnPrimary}
            style={styles.title}
          >
            {unit.title}
          </Text>
          <View
            accessible
            role="img"
            aria-label={formatStarCount(starCount, maxStarCount)}
            style={styles.starCount}
          >
            <Icon name="star-fill" size={20} color={COLORS.gold} />
            <Text variant="label" color={COLORS.textOnPrimary}>
              {starCount} / {maxStarCount}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, overflow: 'hidden' },
  picture: { aspectRatio: 3.6 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  orderBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
    backgroundColor: COLORS.card,
  },
  title: { flex: 1 },
  starCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
