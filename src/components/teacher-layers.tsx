import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import {
  TEACHER_LAYER_BOUNDS,
  TEACHER_MOUTHS,
  TEACHER_PIVOTS,
  TEACHER_SIZE,
  type TeacherLayerId,
  type TeacherPose,
} from '../art/teacher';
import { getHeight, getWidth } from '../scene/geometry';
import { ArtImage, type ArtImageName } from './art-image';
import { MOUTH_ANIMATIONS } from './teacher-animations';

const BLINK_INTERVAL_MS = 3600;
const BLINK_DURATION_MS = 140;

function convertToWidthPercent(units: number): `${number}%` {
  return `${(100 * units) / TEACHER_SIZE.width}%`;
}

function convertToHeightPercent(units: number): `${number}%` {
  return `${(100 * units) / TEACHER_SIZE.height}%`;
}

export function getTransformOrigin(layerId: TeacherLayerId): (string | number)[] {
  const { x, y } = TEACHER_PIVOTS[layerId];
  return [convertToWidthPercent(x), convertToHeightPercent(y), 0];
}

interface LayerImageProps {
  layerId: TeacherLayerId;
  name: ArtImageName;
  isHidden?: boolean;
}

/** The parent must cover the whole figure. */
export function LayerImage({ layerId, name, isHidden }: LayerImageProps): ReactElement {
  const bounds = TEACHER_LAYER_BOUNDS[layerId];
  const frame = {
    left: convertToWidthPercent(bounds.left),
    top: convertToHeightPercent(bounds.top),
    width: convertToWidthPercent(getWidth(bounds)),
    height: convertToHeightPercent(getHeight(bounds)),
  };
  return <ArtImage name={name} style={[styles.image, frame, isHidden && styles.hidden]} />;
}

type AnimatedLayerProps = PropsWithChildren<{
  /** Selects the pivot. */
  layerId: TeacherLayerId;
  animation: CSSStyle<ViewStyle> | false;
}>;

export function AnimatedLayer({ layerId, animation, children }: AnimatedLayerProps): ReactElement {
  const transformOrigin = getTransformOrigin(layerId);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, animation]}>
      {children}
    </Animated.View>
  );
}

/** Uses a timeout, because a repeating animation would run on every frame of an otherwise idle screen. */
export function BlinkingEyes({ pose, isRunning }: { pose: TeacherPose; isRunning: boolean }): ReactElement {
  const [isBlinking, setIsBlinking] = useState(false);
  useEffect(() => {
    if (!isRunning && !isBlinking) return undefined;
    const delayMs = isBlinking ? BLINK_DURATION_MS : BLINK_INTERVAL_MS;
    const timeoutId = setTimeout(() => setIsBlinking(!isBlinking), delayMs);
    return () => clearTimeout(timeoutId);
  }, [isBlinking, isRunning]);
  return (
    <>
      <LayerImage layerId="eyes" name={`teacher/eyes/${pose}`} isHidden={isBlinking} />
      <LayerImage layerId="eyes" name={`teacher/blink/${pose}`} isHidden={!isBlinking} />
    </>
  );
}

export function TalkingMouth(): ReactElement[] {
  return TEACHER_MOUTHS.map((mouth) => (
    <AnimatedLayer key={mouth} layerId="mouth" animation={MOUTH_ANIMATIONS[mouth]}>
      <LayerImage layerId="mouth" name={`teacher/speech/${mouth}`} />
    </AnimatedLayer>
  ));
}

const styles = StyleSheet.create({
  image: { position: 'absolute' },
  hidden: { opacity: 0 },
});
