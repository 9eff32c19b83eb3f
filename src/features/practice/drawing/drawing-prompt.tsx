import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import { EMPTY_PATH_DATA } from './stroke-path';

/** Hides at the start of a stroke, without a React render. */
export function DrawingPrompt({ activePathData }: { activePathData: SharedValue<string> }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: activePathData.get() === EMPTY_PATH_DATA ? 1 : 0,
  }));
  return (
    <Animated.View style={[styles.prompt, animatedStyle]}>
      <Icon name="pencil-simple-fill" size={20} color={COLORS.primary} />
      <Text variant="label" color={COLORS.textSecondary}>
        Draw with your finger
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
});
