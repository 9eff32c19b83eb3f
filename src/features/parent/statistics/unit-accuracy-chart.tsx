import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { Unit } from '../../../content/content-schema';
import { TONES } from '../../../scene/palette';
import { useAppSelector } from '../../../store/hooks';
import { selectTopicAccuracies, type TopicAccuracy } from '../../../store/selectors/statistics';
import { LinkRow } from '../link-row';
import { RowText } from '../row-text';
import { SectionCard } from '../section-card';
import { describeTopicAccuracy, formatPercent, getAccuracyTone } from './accuracy-display';
import { BAR_HEIGHT, buildBarPath } from './chart-geometry';
import { useChartWidth } from './use-chart-width';

function Bar({ percent, color }: { percent: number; color: string }): ReactElement {
  const width = useChartWidth();
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <G strokeWidth={BAR_HEIGHT} strokeLinecap="round">
        <Path d={buildBarPath(100, width)} stroke={TONES.grey.tint} />
        <Path d={buildBarPath(percent, width)} stroke={color} />
      </G>
    </Svg>
  );
}

function TopicRow({ entry }: { entry: TopicAccuracy }): ReactElement {
  const { topic, accuracyPercent, correctCount, attemptCount } = entry;
  const hasAttempts = accuracyPercent !== null;
  return (
    <LinkRow
      href={`/parent/topic/${topic.id}`}
      label={describeTopicAccuracy(entry)}
      footer={hasAttempts && <Bar percent={accuracyPercent} color={TONES[getAccuracyTone(entry)].bright} />}
    >
      <RowText title={topic.title} description={topic.subject} />
      <View>
        <Text variant="label" align="right" color={hasAttempts ? COLORS.text : COLORS.textSecondary}>
          {formatPercent(entry)}
        </Text>
        {hasAttempts && (
          <Text variant="caption" align="right" color={COLORS.textSecondary} maxFontSizeMultiplier={1.1}>
            {`${correctCount} of ${attemptCount}`}
          </Text>
        )}
      </View>
    </LinkRow>
  );
}

export function UnitAccuracyChart({ unit }: { unit: Unit }): ReactElement {
  const entries = useAppSelector(selectTopicAccuracies).filter(({ topic }) => topic.unitId === unit.id);
  return (
    <SectionCard
      title={unit.title}
      headerRight={<Text variant="label" color={COLORS.primary}>{`Unit ${unit.order}`}</Text>}
    >
      <View role="list" aria-label={`Accuracy by topic in ${unit.title}`} style={styles.list}>
        {entries.map((entry) => (
          <TopicRow key={entry.topic.id} entry={entry} />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: COLORS.parentBorder },
});
