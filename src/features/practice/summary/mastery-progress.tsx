import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { Stars } from '../../../components/stars';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { TopicProgress } from '../../../domain/mastery';

function describeProgress({ masteredCount, templateCount }: TopicProgress): string {
  if (masteredCount === 0) return 'To master a puzzle, solve it two times in a row with no hint.';
  return `${masteredCount} of ${templateCount} puzzles mastered`;
}

export function MasteryProgress({
  title,
  progress,
}: {
  title: string;
  progress: TopicProgress;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color={COLORS.textSecondary}>
          {describeProgress(progress)}
        </Text>
      </View>
      <Stars starCount={progress.starCount} size={26} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
