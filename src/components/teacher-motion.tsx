import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Point } from '../scene/shape';

interface CycleOptions {
  periodMs: number;
  isRunning: boolean;
  /** Defaults to repeating indefinitely. */
  cycleCount?: number;
}

/** Returns a phase that runs linearly from 0 to 1 in each period, and is 0 while isRunning is false. */
export function useCyclePhase({ periodMs, isRunning, cycleCount = -1 }: CycleOptions): DerivedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) return undefined;
    phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), cycleCount));
    return () => {
      cancelAnimation(phase);
      phase.set(0);
    };
  }, [cycleCount, isRunning, periodMs, phase]);
  return phase;
}

interface OscillatingLayerProps {
  phase: DerivedValue<number>;
  amplitudeDeg: number;
  /** In dp from the top left corner of the parent. */
  pivot: Point;
  children: ReactNode;
}

/** Rotates its children about pivot through one sine period per cycle of phase. */
export function OscillatingLayer({
  phase,
  amplitudeDeg,
  pivot,
  children,
}: OscillatingLayerProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${amplitudeDeg * Math.sin(phase.get() * 2 * Math.PI)}deg` }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: [pivot.x, pivot.y, 0] }, rotationStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface VariantLayerProps<Variant> {
  variant: Variant;
  activeVariant: DerivedValue<Variant>;
  children: ReactNode;
}

/** Shows its children while activeVariant equals variant, without a React render. */
export function VariantLayer<Variant>({
  variant,
  activeVariant,
  children,
}: VariantLayerProps<Variant>): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: activeVariant.get() === variant ? 1 : 0 }));
  return <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>{children}</Animated.View>;
}
