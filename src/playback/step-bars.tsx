import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { COLORS, MIN_TOUCH_SIZE, RADII } from '../components/theme';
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

export function StepBars({ timings, timeSec, stepIndex, onSelectStep }: StepBarsProps): ReactElement {
  return (
    <View role="tablist" aria-label="Steps" style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: BAR_GAP / 2 },
  track: { height: 10, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.border },
  currentTrack: { backgroundColor: COLORS.primaryTintEdge },
  pressedTrack: { height: 16 },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: COLORS.primary },
});
