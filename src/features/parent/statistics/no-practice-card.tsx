import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../components/card';
import { Teacher } from '../../../components/teacher';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';

const TEACHER_WIDTH_PER_WINDOW_HEIGHT = 0.16;

export function NoPracticeCard(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Card variant="parent" style={styles.card}>
      <Teacher pose="wave" size={height * TEACHER_WIDTH_PER_WINDOW_HEIGHT} />
      <Text role="heading" variant="heading" align="center">
        No practice yet
      </Text>
      <Text variant="caption" align="center" color={COLORS.textSecondary} style={styles.instruction}>
        Open a topic and tap “Practise”. The charts start with the first answer.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  instruction: { maxWidth: 320 },
});
