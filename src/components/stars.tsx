import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_STAR_COUNT } from '../domain/mastery';
import { useDisplayScale } from './display-scale';
import { Icon } from './icon';
import { COLORS } from './theme';

export function formatStarCount(starCount: number, maxStarCount = MAX_STAR_COUNT): string {
  return `${starCount} of ${maxStarCount} stars`;
}

export function Stars({ starCount, size = 20 }: { starCount: number; size?: number }): ReactElement {
  const displayScale = useDisplayScale();
  return (
    <View accessible role="img" aria-label={formatStarCount(starCount)} style={styles.row}>
      {range(MAX_STAR_COUNT).map((index) => (
        <Icon
          key={index}
          name="star-fill"
          size={size * displayScale}
          color={index < starCount ? COLORS.star : COLORS.emptyStar}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
