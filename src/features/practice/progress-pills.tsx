import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotiView } from '../../components/moti-view';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { TONES } from '../../scene/palette';
import { formatSetPosition } from './format-set-position';
import { MARK_TRANSITION, ResultMark } from './result-mark';

export function ProgressPills({ set }: { set: PracticeSet }): ReactElement {
  const areMarksHidden = isChallenge(set);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatSetPosition(set)}
      aria-valuemin={0}
      aria-valuemax={set.questions.length}
      aria-valuenow={set.questionIndex + 1}
      style={styles.row}
    >
      {set.questions.map(({ result }, index) => (
        <View
          key={index}
          style={[
            styles.pill,
            index === set.questionIndex && !result && styles.current,
            areMarksHidden && result && styles.answered,
          ]}
        >
          {result && !areMarksHidden && (
            <MotiView
              from={{ scale: index === set.questionIndex ? 0.4 : 1 }}
              animate={{ scale: 1 }}
              transition={MARK_TRANSITION}
            >
              <ResultMark correct={result.correct} iconSize={13} style={styles.mark} />
            </MotiView>
          )}
        </View>
      ))}
      {areMarksHidden && (
        <Text variant="label" color={COLORS.textSecondary} align="right" style={styles.counter}>
          {`${set.questionIndex + 1} / ${set.questions.length}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  pill: { flex: 1, height: 20, borderRadius: RADII.round, backgroundColor: COLORS.border },
  current: { backgroundColor: COLORS.primary },
  answered: { backgroundColor: TONES.purple.bright },
  counter: { minWidth: 56, paddingLeft: SPACING.xs },
  mark: { height: 20 },
});
