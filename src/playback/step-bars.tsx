import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../components/theme';
import type { StepTiming } from '../scene';

const BAR_GAP = 6;

interface StepBarsProps {
  timings: readonly StepTiming[];
  timeSec: SharedValue<number>;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
}

function StepFill({ timing, timeSec }: { timing: StepTiming; timeSec: SharedValue<number> }): ReactElement {
  const { startSec, endSec } = timing;
  const progress = useDerivedValue(() => clamp((timeSec.get() - startSec) / (endSec - startSec), 0, 1));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

/** Each bar is at least MIN_TOUCH_SIZE wide. A row that overflows the sheet scrolls to follow stepIndex. */
export function StepBars({ timings, timeSec, stepIndex, onSelectStep }: StepBarsProps): ReactElement {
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
          onPress={() => onSelectStep(index)}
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
              <StepFill timing={timing} timeSec={timeSec} />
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
});
