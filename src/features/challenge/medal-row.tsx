import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import { MEDAL_THRESHOLDS } from '../../domain/challenge';
import { ResultMark } from '../practice/result-mark';
import { useViewport } from '../practice/use-viewport';
import { AwardPicture } from './award-picture';
import { formatMedal } from './challenge-text';

const MEDAL_HEIGHT_FRACTION = 0.105;

/** The three medals with their thresholds. Those that bestScore reaches are marked. */
export function MedalRow({ bestScore }: { bestScore: number }): ReactElement {
  const { height } = useViewport();
  return (
    <View role="list" aria-label="Medals" style={styles.row}>
      {MEDAL_THRESHOLDS.map(({ medal, minCorrectCount }) => {
        const isWon = bestScore >= minCorrectCount;
        const label = `${formatMedal(medal)}, ${minCorrectCount} right`;
        return (
          <Card
            key={medal}
            accessible
            role="listitem"
            aria-label={isWon ? `${label}, won` : label}
            style={[styles.card, isWon && styles.wonCard]}
          >
            <AwardPicture award={medal} size={MEDAL_HEIGHT_FRACTION * height} />
            <Text variant="label" style={styles.name}>
              {capitalize(medal)}
            </Text>
            <Text variant="caption" color={COLORS.textSecondary} align="center" maxFontSizeMultiplier={1.3}>
              {`${minCorrectCount} right`}
            </Text>
            {isWon && <ResultMark correct iconSize={16} style={styles.mark} />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.sm },
  wonCard: { borderColor: COLORS.gold, backgroundColor: COLORS.goldTint },
  name: { marginTop: SPACING.xs },
  mark: { position: 'absolute', top: -6, right: -4, width: 26, height: 26 },
});
