import { useCallback, useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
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

interface AnimatedFillProps extends Pick<ClipPlayback, 'status' | 'getPositionSec'> {
  timing: StepTiming;
}

/** Fills from the player's position at mount. The animation is declarative, so no JavaScript runs for a frame. */
function AnimatedFill({ timing, status, getPositionSec }: AnimatedFillProps): ReactElement {
  const { startSec, endSec } = timing;
  const [initialPositionSec] = useState(getPositionSec);
  const animation = {
    animationName: FILL_KEYFRAMES,
    animationDuration: 1000 * (endSec - startSec),
    animationDelay: 1000 * (startSec - initialPositionSec),
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
    animationPlayState: status === 'playing' ? 'running' : 'paused',
  } as const;
  return <Animated.View style={[styles.fill, styles.emptyFill, animation]} />;
}

interface StepBarProps extends PropsWithChildren {
  stepIndex: number;
  stepCount: number;
  isCurrent: boolean;
  isCompleted: boolean;
  onSelect: (stepIndex: number) => void;
}

function StepBar({
  stepIndex,
  stepCount,
  isCurrent,
  isCompleted,
  onSelect,
  children,
}: StepBarProps): ReactElement {
  return (
    <Pressable
      role="tab"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(stepIndex)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.track, isCurrent && styles.currentTrack, pressed && styles.pressedTrack]}>
          {isCompleted && <View style={styles.fill} />}
          {children}
        </View>
      )}
    </Pressable>
  );
}

/** Each bar is at least MIN_TOUCH_SIZE wide. A row that overflows the sheet scrolls to follow stepIndex. */
export function StepBars({ timings, playback }: StepBarsProps): ReactElement {
  const { status, stepIndex, seekCount, playStep, getPositionSec } = playback;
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
        <StepBar
          key={index}
          stepIndex={index}
          stepCount={timings.length}
          isCurrent={index === stepIndex}
          isCompleted={index < completedStepCount}
          onSelect={playStep}
        >
          {index === completedStepCount && (
            <AnimatedFill key={seekCount} timing={timing} status={status} getPositionSec={getPositionSec} />
          )}
        </StepBar>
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
