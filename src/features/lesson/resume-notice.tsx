import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotiView } from '../../components/moti-view';
import { Text } from '../../components/text';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';
import { useHasElapsed } from '../../components/use-has-elapsed';
import { formatTime } from './format-time';
import type { Rect } from './lesson-layout';

const NOTICE_DURATION_MS = 4000;

/** Covers the title briefly, to explain why the lesson does not start at the beginning. */
export function ResumeNotice({ startSec, header }: { startSec: number; header: Rect }): ReactElement | null {
  const isExpired = useHasElapsed(NOTICE_DURATION_MS);

  if (isExpired) return null;
  return (
    <View style={[styles.area, header]}>
      <MotiView
        from={{ opacity: 0, translateY: -8 }}
        animate={{ opacity: 1, translateY: 0 }}
        transition={{ type: 'timing' }}
        style={styles.notice}
      >
        <Text variant="label" color={COLORS.textOnGold} allowFontScaling={false}>
          Welcome back!
        </Text>
        <Text variant="footnote" color={COLORS.textOnGold} allowFontScaling={false}>
          You were at {formatTime(startSec)}.
        </Text>
      </MotiView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + SPACING.sm,
    pointerEvents: 'none',
  },
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: COLORS.goldTint,
  },
});
