import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { SPACING } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectIsInChallenge } from '../../../store/selectors/practice';

export interface HelpProps {
  hintUsed: boolean;
  onOpenHint: () => void;
  onGiveUp: () => void;
}

type HelpRowProps = PropsWithChildren<HelpProps & { height: number }>;

/**
 * "Hint", then "I don't know" once the hint has been opened, then the children in the remaining width.
 * In a challenge the children take the whole row.
 */
export function HelpRow({ hintUsed, onOpenHint, onGiveUp, height, children }: HelpRowProps): ReactElement {
  const isHelpHidden = useAppSelector(selectIsInChallenge);
  if (isHelpHidden) return <View style={{ minHeight: height }}>{children}</View>;

  const hintProps = { label: 'Hint', icon: 'lightbulb-fill', variant: 'gold', onPress: onOpenHint } as const;
  return (
    <View style={[styles.row, { minHeight: height }]}>
      {hintUsed ? (
        <>
          <IconButton {...hintProps} style={{ width: height }} />
          <Button
            label="I don't know"
            variant="secondary"
            size="small"
            onPress={onGiveUp}
            style={styles.giveUp}
            faceStyle={styles.face}
          />
        </>
      ) : (
        <Button {...hintProps} style={[styles.hint, { minHeight: height }]} faceStyle={styles.face} />
      )}
      <View style={styles.remainder}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // Matches the width of one key of the three-column pad.
  hint: { minWidth: '32%' },
  giveUp: { maxWidth: '40%' },
  face: { paddingHorizontal: SPACING.sm },
  remainder: { flex: 1 },
});
