import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { TEACHER_PIVOTS, TEACHER_SIZE, type TeacherLayerId, type TeacherPose } from '../art/teacher';
import type { Point } from '../scene/shape';
import { Deferred } from './deferred';
import { BlinkingEyes, TalkingMouth, TeacherLayerImage } from './teacher-layers';
import { OscillatingLayer, useCyclePhase } from './teacher-motion';

// The cycle counts are finite, so that an idle screen stops updating styles on every frame.
const TAIL_SWAY = { periodMs: 2400, cycleCount: 6 };
const GESTURE = { periodMs: 560, cycleCount: 4 };
const SPEECH_PERIOD_MS = 2000;
const JUMP_HEIGHT_UNITS = 16;

interface TeacherProps {
  pose: TeacherPose;
  /** Width in dp. */
  size: number;
  isTalking?: boolean;
  /** Stops every animation, as the screen's loss of focus does. */
  isPaused?: boolean;
}

/** Each layer is a static SVG in its own view, and only view styles are animated. */
function TeacherFigure({ pose, size, isTalking = false, isPaused = false }: TeacherProps): ReactElement {
  const isFocused = useIsFocused();
  const isAnimated = !useReducedMotion() && isFocused && !isPaused;
  const isGesturing = pose === 'cheer' || pose === 'wave';
  const scale = size / TEACHER_SIZE.width;
  const jumpHeight = pose === 'cheer' ? JUMP_HEIGHT_UNITS * scale : 0;

  const tailPhase = useCyclePhase({ ...TAIL_SWAY, isRunning: isAnimated });
  const speechPhase = useCyclePhase({ periodMs: SPEECH_PERIOD_MS, isRunning: isAnimated && isTalking });
  const gesturePhase = useCyclePhase({ ...GESTURE, isRunning: isAnimated && isGesturing });
  const armPhase = isGesturing ? gesturePhase : speechPhase;
  const armAmplitudeDeg = isGesturing ? 12 : 3;
  const jumpStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -jumpHeight * Math.sin(gesturePhase.get() * Math.PI) }],
  }));

  function getPivot(layerId: TeacherLayerId): Point {
    return { x: TEACHER_PIVOTS[layerId].x * scale, y: TEACHER_PIVOTS[layerId].y * scale };
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, jumpStyle]}>
      <OscillatingLayer phase={tailPhase} amplitudeDeg={5} pivot={getPivot('tail')}>
        <TeacherLayerImage layerId="tail" pose={pose} />
      </OscillatingLayer>
      <TeacherLayerImage layerId="body" pose={pose} />
      <OscillatingLayer phase={speechPhase} amplitudeDeg={-2} pivot={getPivot('head')}>
        <TeacherLayerImage layerId="head" pose={pose} />
        <BlinkingEyes pose={pose} isRunning={isAnimated} />
        {isAnimated && isTalking ? (
          <TalkingMouth pose={pose} />
        ) : (
          <TeacherLayerImage layerId="mouth" pose={pose} />
        )}
      </OscillatingLayer>
      <OscillatingLayer phase={armPhase} amplitudeDeg={-armAmplitudeDeg} pivot={getPivot('leftArm')}>
        <TeacherLayerImage layerId="leftArm" pose={pose} />
      </OscillatingLayer>
      <OscillatingLayer phase={armPhase} amplitudeDeg={armAmplitudeDeg} pivot={getPivot('rightArm')}>
        <TeacherLayerImage layerId="rightArm" pose={pose} />
      </OscillatingLayer>
    </Animated.View>
  );
}

/** Miss Maple. */
export function Teacher(props: TeacherProps): ReactElement {
  const height = (props.size * TEACHER_SIZE.height) / TEACHER_SIZE.width;
  return (
    <View aria-hidden style={{ width: props.size, height, pointerEvents: 'none' }}>
      <Deferred>
        <TeacherFigure {...props} />
      </Deferred>
    </View>
  );
}
