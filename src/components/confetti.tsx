import { randomInt, range } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { TONES, type Tone } from '../scene/palette';

const PARTICLE_TONES: Tone[] = ['blue', 'pink', 'green', 'purple', 'orange', 'yellow'];
const PARTICLES_PER_TONE = 6;
const DURATION_MS = 3200;

interface Particle {
  color: string;
  width: number;
  leftPercent: number;
  /** Distance in dp above the top edge at the start. */
  startOffset: number;
  /** Distance in dp below the bottom edge at the end. */
  endOffset: number;
  swayAmplitude: number;
  rotationDeg: number;
}

function createParticles(): Particle[] {
  return PARTICLE_TONES.flatMap((tone) =>
    range(PARTICLES_PER_TONE).map(() => ({
      color: TONES[tone].bright,
      width: randomInt(9, 17),
      leftPercent: randomInt(0, 100),
      startOffset: randomInt(20, 420),
      endOffset: randomInt(20, 620),
      swayAmplitude: randomInt(-36, 36),
      rotationDeg: randomInt(-900, 900),
    })),
  );
}

interface ParticleViewProps {
  particle: Particle;
  progress: SharedValue<number>;
  windowHeight: number;
}

function ParticleView({ particle, progress, windowHeight }: ParticleViewProps): ReactElement {
  const { color, width, leftPercent, startOffset, endOffset, swayAmplitude, rotationDeg } = particle;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * (startOffset + windowHeight + endOffset) - startOffset },
      { translateX: Math.sin(progress.get() * 3 * Math.PI + leftPercent) * swayAmplitude },
      { rotate: `${progress.get() * rotationDeg}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.particle, { width, left: `${leftPercent}%`, backgroundColor: color }, animatedStyle]}
    />
  );
}

/** Falls once over the parent view on mount and ignores touches. Renders nothing with reduced motion. */
export function Confetti(): ReactElement | null {
  const [particles] = useState(createParticles);
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {particles.map((particle, index) => (
        <ParticleView key={index} particle={particle} progress={progress} windowHeight={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: 0, height: 9, borderRadius: 3 },
});
