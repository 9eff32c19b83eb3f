import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPad } from '../../../components/number-pad';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { parseNumberAnswer } from '../../../domain/grading';
import { HelpRow, type HelpProps } from './help-row';
import { InputError } from './input-error';
import type { QuestionLayout } from './question-layout';

/** One digit more than the largest answer, so that an extra tap is rejected and not silently dropped. */
const MAX_DIGIT_COUNT = 5;

interface NumberInputProps {
  layout: QuestionLayout;
  help: HelpProps;
  onSubmit: (input: string) => void;
}

export function NumberInput({ layout, help, onSubmit }: NumberInputProps): ReactElement {
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const { padLayout, controlHeight } = layout;
  const hasError = rejectionCount > 0;
  useAnnouncement(digits);

  function changeDigits(updateDigits: (previous: string) => string): void {
    setDigits(updateDigits);
    setRejectionCount(0);
  }

  function submitDigits(): void {
    if (parseNumberAnswer(digits) === null) setRejectionCount(rejectionCount + 1);
    else onSubmit(digits);
  }

  return (
    <View style={styles.input}>
      <HelpRow {...help} height={controlHeight}>
        <View
          accessible
          role="status"
          aria-label={`Your answer: ${digits || 'empty'}`}
          style={[styles.field, hasError && styles.invalidField]}
        >
          <Text variant="title" color={digits ? COLORS.text : COLORS.textSecondary}>
            {digits || '?'}
          </Text>
        </View>
      </HelpRow>
      <View style={padLayout === 'compact' && styles.compactPad}>
        <NumberPad
          maxLength={MAX_DIGIT_COUNT}
          layout={padLayout}
          keyHeight={controlHeight}
          onChange={changeDigits}
          onSubmit={submitDigits}
        />
      </View>
      {hasError && <InputError key={rejectionCount} message="Enter a number" hasTail />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: SPACING.sm },
  field: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 3,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.card,
  },
  invalidField: { borderColor: COLORS.wrong },
  // Cancels the compact pad's negative margin, because Viewport.gutter already makes room for it.
  compactPad: { paddingHorizontal: 10 },
});
