import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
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
import { getMouthStyle, MOUTH_ANIMATION } from './teacher-animations';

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

/** Positions a layer's image in a parent that covers the whole figure. */
function getLayerFrame(
  layerId: TeacherLayerId,
): Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'> {
  const bounds = TEACHER_LAYER_BOUNDS[layerId];
  return {
    position: 'absolute',
    left: convertToWidthPercent(bounds.left),
    top: convertToHeightPercent(bounds.top),
    width: convertToWidthPercent(getWidth(bounds)),
    height: convertToHeightPercent(getHeight(bounds)),
  };
}

interface LayerImageProps {
  layerId: TeacherLayerId;
  name: ArtImageName;
  isHidden?: boolean;
}

export function LayerImage({ layerId, name, isHidden }: LayerImageProps): ReactElement {
  return <ArtImage name={name} style={[getLayerFrame(layerId), isHidden && styles.hidden]} />;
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

/** Clips the mouth strip, so that one animation shows every mouth. */
export function TalkingMouth({ isRunning }: { isRunning: boolean }): ReactElement {
  // On iOS a removed animation keeps its last frame until a style changes, so this style changes with isRunning.
  const baseStyle = getMouthStyle(isRunning ? 'closed' : 'small');
  return (
    <View style={[getLayerFrame('mouth'), styles.mouthViewport]}>
      <Animated.View style={[styles.mouthStrip, baseStyle, isRunning && MOUTH_ANIMATION]}>
        <ArtImage name="teacher/mouth-strip" resizeMode="stretch" style={styles.stripImage} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  mouthViewport: { overflow: 'hidden' },
  mouthStrip: { position: 'absolute', width: '100%', height: `${100 * TEACHER_MOUTHS.length}%` },
  stripImage: { width: '100%', height: '100%' },
});
