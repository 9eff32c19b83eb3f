import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../../../components/theme';
import type { GateQuestion } from '../../../domain/parent-gate';

interface GateEquationProps {
  question: GateQuestion;
  input: string;
  isInvalid: boolean;
  isSolved: boolean;
}

export function GateEquation({ question, input, isInvalid, isSolved }: GateEquationProps): ReactElement {
  return (
    <View style={styles.equation}>
      <Text variant="title">{`${question.leftFactor} × ${question.rightFactor} =`}</Text>
      <View
        accessible
        role="status"
        aria-label={`Your answer: ${input || 'empty'}`}
        style={[styles.answer, isInvalid && styles.invalid, isSolved && styles.solved]}
      >
        <Text variant="title" align="center" color={input ? COLORS.text : COLORS.textSecondary}>
          {input || '?'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  answer: {
    minWidth: 88,
    padding: 6,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.primary,
  },
  invalid: { borderColor: COLORS.wrong, backgroundColor: COLORS.wrongTint },
  solved: { borderColor: COLORS.correct, backgroundColor: COLORS.correctTint },
});
