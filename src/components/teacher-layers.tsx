import { uniq } from 'es-toolkit';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import {
  buildTeacherLayerSvg,
  type TeacherLayerId,
  type TeacherMouth,
  type TeacherPose,
} from '../art/teacher';
import { useCyclePhase, VariantLayer } from './teacher-motion';

const BLINK_PERIOD_MS = 3700;
const BLINK_DURATION_MS = 140;
const MOUTH_FRAME_MS = 115;
const MOUTH_FRAMES: TeacherMouth[] = [
  'small',
  'wide',
  'small',
  'round',
  'closed',
  'wide',
  'round',
  'small',
  'wide',
  'small',
  'closed',
];

interface TeacherLayerImageProps {
  layerId: TeacherLayerId;
  pose: TeacherPose;
  mouth?: TeacherMouth;
  isBlinking?: boolean;
}

export const TeacherLayerImage = memo(function TeacherLayerImage({
  layerId,
  ...options
}: TeacherLayerImageProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml xml={buildTeacherLayerSvg(layerId, options)} width="100%" height="100%" />
    </View>
  );
});

export function BlinkingEyes({ pose, isRunning }: { pose: TeacherPose; isRunning: boolean }): ReactElement {
  const blinkCount = useSharedValue(0);
  const isBlinking = useDerivedValue(() => !Number.isInteger(blinkCount.get()));
  // A repeating animation would run on every frame of an otherwise idle screen.
  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      blinkCount.set(withTiming(Math.floor(blinkCount.get()) + 1, { duration: BLINK_DURATION_MS }));
    }, BLINK_PERIOD_MS);
    return () => clearInterval(intervalId);
  }, [blinkCount, isRunning]);
  return (
    <>
      {[false, true].map((variant) => (
        <VariantLayer key={String(variant)} variant={variant} activeVariant={isBlinking}>
          <TeacherLayerImage layerId="eyes" pose={pose} isBlinking={variant} />
        </VariantLayer>
      ))}
    </>
  );
}

export function TalkingMouth({ pose }: { pose: TeacherPose }): ReactElement {
  const phase = useCyclePhase({ periodMs: MOUTH_FRAMES.length * MOUTH_FRAME_MS, isRunning: true });
  const activeMouth = useDerivedValue(
    () => MOUTH_FRAMES[Math.floor(phase.get() * MOUTH_FRAMES.length)] ?? 'closed',
  );
  return (
    <>
      {uniq(MOUTH_FRAMES).map((mouth) => (
        <VariantLayer key={mouth} variant={mouth} activeVariant={activeMouth}>
          <TeacherLayerImage layerId="mouth" pose={pose} mouth={mouth} />
        </VariantLayer>
      ))}
    </>
  );
}
