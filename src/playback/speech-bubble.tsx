import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../components/theme';

const TAIL_SIZE = 14;

interface SpeechBubbleProps extends ViewProps {
  borderColor?: string;
}

/** A bubble whose tail points to a speaker on its left. */
export function SpeechBubble({
  borderColor = COLORS.border,
  style,
  children,
  ...props
}: SpeechBubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, { borderColor }, style]} {...props}>
      <View style={styles.tailColumn}>
        <View style={[styles.tail, { borderColor }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    backgroundColor: COLORS.card,
  },
  tailColumn: { position: 'absolute', top: 0, bottom: 0, left: -TAIL_SIZE / 2 - 1, justifyContent: 'center' },
  tail: {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderLeftWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: 3,
    backgroundColor: COLORS.card,
    transform: [{ rotate: '45deg' }],
  },
});
