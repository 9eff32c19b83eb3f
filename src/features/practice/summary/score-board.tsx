import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { Coin } from '../../../components/coin';
import { Icon } from '../../../components/icon';
import { MotiView } from '../../../components/moti-view';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { SetSummary } from '../../../domain/practice-set';
import type { SetQuestion } from '../../../domain/records';
import { TONES } from '../../../scene/palette';
import { MARK_TRANSITION, ResultMark } from '../result-mark';
import { useViewport } from '../use-viewport';

const MARK_STAGGER_MS = 90;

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

export function MarkRow({ questions }: { questions: SetQuestion[] }): ReactElement {
  const markSize = 2 * useViewport().bodyFontSize;
  return (
    <View aria-hidden style={styles.marks}>
      {questions.map(({ result }, index) => (
        <MotiView
          key={index}
          from={{ scale: 0 }}
          animate={{ scale: 1 }}
          transition={{ ...MARK_TRANSITION, delay: index * MARK_STAGGER_MS }}
        >
          <ResultMark
            correct={result?.correct ?? false}
            iconSize={0.6 * markSize}
            style={{ width: markSize, height: markSize }}
          />
        </MotiView>
      ))}
    </View>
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
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginBottom: SPACING.xs,
  },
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
