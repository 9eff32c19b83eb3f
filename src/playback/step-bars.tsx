import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../components/theme';
import type { StepTiming } from '../scene';
import type { ClipPlayback } from './use-clip-playback';

const BAR_GAP = 6;
const FILL_KEYFRAMES = css.keyframes({
  from: { transform: [{ scaleX: 0 }] },
  to: { transform: [{ scaleX: 1 }] },
});

interface StepBarsProps {
  timings: readonly StepTiming[];
  playback: ClipPlayback;
}

/** Fills from the player's position at mount. The animation is declarative, so no JavaScript runs for a frame. */
function AnimatedFill({ timing, playback }: { timing: StepTiming; playback: ClipPlayback }): ReactElement {
  const { startSec, endSec } = timing;
  const [initialPositionSec] = useState(playback.getPositionSec);
  const animation = {
    animationName: FILL_KEYFRAMES,
    animationDuration: 1000 * (endSec - startSec),
    animationDelay: 1000 * (startSec - initialPositionSec),
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
    animationPlayState: playback.status === 'playing' ? 'running' : 'paused',
  } as const;
  return <Animated.View style={[styles.fill, styles.emptyFill, animation]} />;
}

/** Each bar is at least MIN_TOUCH_SIZE wide. A row that overflows the sheet scrolls to follow stepIndex. */
export function StepBars({ timings, playback }: StepBarsProps): ReactElement {
  const { status, stepIndex, seekCount, playStep } = playback;
  const completedStepCount = status === 'ended' ? timings.length : stepIndex;
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isInSecondHalf = stepIndex >= timings.length / 2;
  const scrollToCurrentStep = useCallback(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd({ animated });
    else scrollViewRef.current?.scrollTo({ x: 0, animated });
  }, [isInSecondHalf, animated]);
  useEffect(scrollToCurrentStep, [scrollToCurrentStep]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label="Steps"
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToCurrentStep}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {timings.map((timing, index) => (
        <Pressable
          key={index}
          role="tab"
          aria-label={`Step ${index + 1} of ${timings.length}`}
          aria-selected={index === stepIndex}
          onPress={() => playStep(index)}
          style={styles.target}
        >
          {({ pressed }) => (
            <View
              style={[
                styles.track,
                index === stepIndex && styles.currentTrack,
                pressed && styles.pressedTrack,
              ]}
            >
              {index < completedStepCount && <View style={styles.fill} />}
              {index === completedStepCount && (
                <AnimatedFill key={seekCount} timing={timing} playback={playback} />
              )}
            </View>
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends through the sheet's padding.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { flexGrow: 1, paddingHorizontal: SPACING.lg - BAR_GAP / 2 },
  target: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: BAR_GAP / 2,
  },
  track: { height: 10, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.border },
  currentTrack: { backgroundColor: COLORS.primaryTintEdge },
  pressedTrack: { height: 16 },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: COLORS.primary },
  // A phone can draw one frame before the animation starts.
  emptyFill: { transform: [{ scaleX: 0 }] },
});
