import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SURFACE, RaisedPressable, type RaisedPressableProps } from './raised-pressable';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from './theme';

const HIGHLIGHTED_SURFACE = { ...CARD_SURFACE, edge: COLORS.primary };

interface CardProps extends ViewProps {
  /** The parent variant matches COLORS.parentBackground. */
  variant?: 'child' | 'parent';
}

/** Has no bottom edge: the edge marks a surface as tappable. */
export function Card({ variant = 'child', style, ...props }: CardProps): ReactElement {
  return <View style={[styles.card, styles.padded, styles[variant], style]} {...props} />;
}

interface PressableCardProps extends RaisedPressableProps {
  /** Outlines the card in the primary colour. */
  isHighlighted?: boolean;
}

export function PressableCard({ isHighlighted, faceStyle, ...props }: PressableCardProps): ReactElement {
  return (
    <RaisedPressable
      colors={isHighlighted ? HIGHLIGHTED_SURFACE : CARD_SURFACE}
      radius={RADII.card}
      faceStyle={[styles.padded, faceStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.card, borderRadius: RADII.card },
  padded: { padding: SPACING.lg },
  child: { borderWidth: BORDER_WIDTH, borderColor: COLORS.border },
  parent: { borderWidth: 1, borderColor: COLORS.parentBorder },
});
