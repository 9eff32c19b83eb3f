import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Coin } from './coin';
import { Text } from './text';
import { BORDER_WIDTH, COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { useAnimatedCount } from './use-animated-count';

interface CoinBalanceProps {
  coinBalance: number;
  /** Time between a change of coinBalance and the start of the count animation. */
  delayMs?: number;
}

export function CoinBalance({ coinBalance, delayMs = 0 }: CoinBalanceProps): ReactElement {
  const animatedBalance = useAnimatedCount(coinBalance, delayMs);
  const displayedBalance = useReducedMotion() ? coinBalance : animatedBalance;
  const isCounting = displayedBalance !== coinBalance;
  const coinStyle = {
    transform: [{ scale: isCounting ? 1.3 : 1 }],
    transitionProperty: 'transform',
    transitionDuration: 160,
    transitionDelay: isCounting ? delayMs : 0,
  } as const;
  return (
    <View accessible role="img" aria-label={`Balance: ${coinBalance} coins`} style={styles.container}>
      <Animated.View style={coinStyle}>
        <Coin />
      </Animated.View>
      <Text variant="button" maxFontSizeMultiplier={1.1}>
        {displayedBalance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
