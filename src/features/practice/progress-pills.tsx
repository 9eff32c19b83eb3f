import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, cubicBezier } from 'react-native-reanimated';

import { EnteringView } from '../../components/entering-view';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { TONES } from '../../scene/palette';
import { formatSetPosition } from './format-set-position';
import { ResultMark } from './result-mark';

const SCALE_IN_ANIMATION = {
  animationName: css.keyframes({ from: { transform: [{ scale: 0.4 }] }, to: { transform: [{ scale: 1 }] } }),
  animationDuration: 320,
  animationTimingFunction: cubicBezier(0.3, 1.9, 0.6, 1),
};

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
            <EnteringView animation={index === set.questionIndex && SCALE_IN_ANIMATION}>
              <ResultMark correct={result.correct} iconSize={13} style={styles.mark} />
            </EnteringView>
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
