import { range } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Coin } from '../../../components/coin';
import { useFeedback } from '../../../components/feedback';
import type { Point } from '../../../scene/shape';

const COIN_SIZE = 28;
/** The number of earned coins that one FlyingCoin represents. */
const COIN_DENOMINATION = 2;
const START_DELAY_MS = 180;
const STAGGER_MS = 80;
const FLIGHT_DURATION_MS = 620;
export const COIN_ARRIVAL_MS = START_DELAY_MS + FLIGHT_DURATION_MS;

type ViewRef = RefObject<View | null>;

interface FlightPath {
  start: Point;
  end: Point;
}

function FlyingCoin({ index, start, end }: FlightPath & { index: number }): ReactElement {
  const progress = useSharedValue(0);
  const arcWidth = 70 + 22 * index;
  const arcDrop = index % 2 === 0 ? 46 : 18;

  useEffect(() => {
    const flight = withTiming(1, { duration: FLIGHT_DURATION_MS, easing: Easing.inOut(Easing.sin) });
    progress.set(withDelay(START_DELAY_MS + index * STAGGER_MS, flight));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const arc = Math.sin(Math.PI * fraction);
    return {
      opacity: interpolate(fraction, [0, 0.05, 0.95, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: interpolate(fraction, [0, 1], [start.x, end.x]) - arc * arcWidth },
        { translateY: interpolate(fraction ** 2, [0, 1], [start.y, end.y]) + arc * arcDrop },
        { scale: 0.8 + 0.7 * arc },
      ],
    };
  });

  return (
    <Animated.View style={[styles.coin, animatedStyle]}>
      <Coin size={COIN_SIZE} />
    </Animated.View>
  );
}

function measureView(ref: ViewRef): Promise<Point & { height: number }> {
  return new Promise((resolve) =>
    ref.current?.measureInWindow((x, y, _width, height) => resolve({ x, y, height })),
  );
}

/** Returns the centre of the coin at the left end of a pill, relative to the overlay. */
async function locateCoin(pillRef: ViewRef, overlayRef: ViewRef): Promise<Point> {
  const [pill, overlay] = await Promise.all([measureView(pillRef), measureView(overlayRef)]);
  return { x: pill.x - overlay.x + pill.height / 2, y: pill.y - overlay.y + pill.height / 2 };
}

interface CoinFlightProps {
  coins: number;
  sourceRef: ViewRef;
  targetRef: ViewRef;
}

/** Covers its parent and ignores touches. On mount, coins fly from the source pill to the target pill. */
export function CoinFlight({ coins, sourceRef, targetRef }: CoinFlightProps): ReactElement | null {
  const overlayRef = useRef<View>(null);
  const [path, setPath] = useState<FlightPath | null>(null);
  const isMotionReduced = useReducedMotion();
  const playFeedback = useFeedback();
  const playArrivalFeedback = useEffectEvent(() => playFeedback('coin'));

  useEffect(() => {
    const timeoutId = setTimeout(() => playArrivalFeedback(), COIN_ARRIVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  async function measurePath(): Promise<void> {
    const [start, end] = await Promise.all([
      locateCoin(sourceRef, overlayRef),
      locateCoin(targetRef, overlayRef),
    ]);
    setPath({ start, end });
  }

  if (isMotionReduced) return null;
  return (
    <View
      ref={overlayRef}
      aria-hidden
      onLayout={measurePath}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {path &&
        range(Math.ceil(coins / COIN_DENOMINATION)).map((index) => (
          <FlyingCoin key={index} index={index} {...path} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  coin: { position: 'absolute', left: -COIN_SIZE / 2, top: -COIN_SIZE / 2 },
});
