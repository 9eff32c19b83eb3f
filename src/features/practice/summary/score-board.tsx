import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { Coin } from '../../../components/coin';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { SetSummary } from '../../../domain/practice-set';
import { TONES } from '../../../scene/palette';
import { useViewport } from '../use-viewport';

type TotalCardProps = PropsWithChildren<{
  title: string;
  value: string;
  accessibleName: string;
  hasTwoDigitScore: boolean;
}>;

function TotalCard({
  title,
  value,
  accessibleName,
  hasTwoDigitScore,
  children: icon,
}: TotalCardProps): ReactElement {
  const { isShort } = useViewport();
  return (
    <Card
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.total, isShort && styles.shortTotal]}
    >
      <Text variant="label" color={COLORS.textSecondary}>
        {title}
      </Text>
      <View style={styles.value}>
        {icon}
        <Text variant={isShort && hasTwoDigitScore ? 'heading' : 'title'}>{value}</Text>
      </View>
    </Card>
  );
}

export function ScoreBoard({ summary }: { summary: SetSummary }): ReactElement {
  const { gap } = useViewport();
  const { correctCount, questionCount, coins } = summary;
  const hasTwoDigitScore = String(correctCount).length > 1;
  return (
    <View style={[styles.totals, { gap }]}>
      <TotalCard
        title="Score"
        hasTwoDigitScore={hasTwoDigitScore}
        value={`${correctCount} / ${questionCount}`}
        accessibleName={`Score: ${correctCount} out of ${questionCount}`}
      >
        <Icon name="target-bold" size={28} color={TONES.pink.main} />
      </TotalCard>
      <TotalCard
        title="Coins"
        hasTwoDigitScore={hasTwoDigitScore}
        value={`+${coins}`}
        accessibleName={`${coins} coins earned`}
      >
        <Coin size={28} />
      </TotalCard>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row' },
  total: { flex: 1, alignItems: 'center', padding: SPACING.md },
  shortTotal: { padding: SPACING.xs },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
