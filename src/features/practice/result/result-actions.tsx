import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { SPACING } from '../../../components/theme';
import { useAppDispatch } from '../../../store/hooks';
import { resultDismissed } from '../../../store/slices/practice';
import { useViewport } from '../use-viewport';

interface ResultActionsProps {
  correct: boolean;
  onOpenExplanation: () => void;
}

/** The primary button is "Next" after a correct answer, and "Watch explanation" otherwise. */
export function ResultActions({ correct, onOpenExplanation }: ResultActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, isTablet, buttonSize } = useViewport();
  return (
    <View style={[styles.actions, (isShort || isTablet) && styles.row]}>
      <Button
        label="Watch explanation"
        icon="play-circle-fill"
        variant={correct ? 'secondary' : 'primary'}
        size={buttonSize}
        onPress={onOpenExplanation}
        style={styles.explanation}
        faceStyle={styles.face}
      />
      <Button
        label="Next"
        icon="arrow-right-bold"
        variant={correct ? 'primary' : 'secondary'}
        size={buttonSize}
        onPress={() => dispatch(resultDismissed())}
        style={styles.next}
        faceStyle={[styles.face, styles.trailingIcon]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  explanation: { flexGrow: 1, flexShrink: 1 },
  next: { flexGrow: 1 },
  face: { paddingHorizontal: SPACING.md },
  trailingIcon: { flexDirection: 'row-reverse' },
});
