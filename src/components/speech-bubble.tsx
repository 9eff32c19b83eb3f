import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, RADII, SPACING } from './theme';

interface SpeechBubbleProps extends ViewProps {
  /** The side that faces the speaker. */
  tailSide: 'left' | 'bottom';
}

/** A white bubble for use on a backdrop. */
export function SpeechBubble({ tailSide, style, children, ...props }: SpeechBubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, style]} {...props}>
      <View style={[StyleSheet.absoluteFill, styles[tailSide]]}>
        <View style={styles.tail} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    boxShadow: '0 4px 0 rgba(34, 38, 75, 0.1)',
  },
  tail: {
    margin: -7,
    width: 18,
    height: 18,
    borderRadius: 4,
    backgroundColor: COLORS.card,
    transform: [{ rotate: '45deg' }],
  },
  left: { justifyContent: 'center', pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'none' },
});
