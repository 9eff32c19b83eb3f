import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/icon';
import { COLORS, RADII } from '../../components/theme';
import { TONES } from '../../scene/palette';

export const MARK_TRANSITION = { type: 'spring', damping: 11, stiffness: 220, mass: 0.8 } as const;

const CORRECT_MARK = {
  icon: 'check-bold',
  color: COLORS.textOnPrimary,
  backgroundColor: TONES.green.main,
} as const;
const WRONG_MARK = { icon: 'x-bold', color: COLORS.wrongEdge, backgroundColor: '#FFB9AE' } as const;

interface ResultMarkProps {
  correct: boolean;
  iconSize: number;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function ResultMark({ correct, iconSize, style }: ResultMarkProps): ReactElement {
  const { icon, color, backgroundColor } = correct ? CORRECT_MARK : WRONG_MARK;
  return (
    <View style={[styles.mark, { backgroundColor }, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
