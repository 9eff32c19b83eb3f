import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BANNER_BOUNDS, getBackdropColors } from '../../art/backdrops';
import { ArtImage } from '../../components/art-image';
import { Icon } from '../../components/icon';
import { formatStarCount } from '../../components/stars';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import type { Unit } from '../../content/content-schema';
import { getAspectRatio } from '../../scene/geometry';
import { useAppSelector } from '../../store/hooks';
import { selectUnitStarCount } from '../../store/selectors/progress';

interface UnitBannerProps {
  unit: Unit;
  maxStarCount: number;
}

export function UnitBanner({ unit, maxStarCount }: UnitBannerProps): ReactElement {
  const starCount = useAppSelector((state) => selectUnitStarCount(state, unit.id));
  const { accentColor } = getBackdropColors(unit.backdropId);
  return (
    <View style={[styles.banner, { backgroundColor: accentColor }]}>
      <View style={styles.picture}>
        <ArtImage name={`banner/${unit.backdropId}`} style={styles.image} />
      </View>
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
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, overflow: 'hidden' },
  picture: { aspectRatio: getAspectRatio(BANNER_BOUNDS) },
  image: { position: 'absolute', width: '100%', height: '100%' },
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
