import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { TEACHER_PIVOTS, TEACHER_SIZE, type TeacherLayerId, type TeacherPose } from '../art/teacher';
import type { Point } from '../scene/shape';
import { Deferred } from './deferred';
import { BlinkingEyes, TalkingMouth, TeacherLayerImage } from './teacher-layers';
import { OscillatingLayer, useCyclePhase } from './teacher-motion';

// The cycle counts are finite, so that a teacher on a covered screen stops updating styles on every frame.
const TAIL_SWAY = { periodMs: 2400, cycleCount: 6 };
const GESTURE = { periodMs: 560, cycleCount: 4 };
const SPEECH_PERIOD_MS = 2000;
const JUMP_HEIGHT_UNITS = 16;

interface TeacherProps {
  pose: TeacherPose;
  /** Width in dp. */
  size: number;
  isTalking?: boolean;
  /** Stops every animation, for a screen that stays mounted below another. */
  isPaused?: boolean;
}

/** Miss Maple. Each layer is a static SVG in its own view, and only view styles are animated. */
export function Teacher({ pose, size, isTalking = false, isPaused = false }: TeacherProps): ReactElement {
  const isAnimated = !useReducedMotion() && !isPaused;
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
    <Animated.View
      aria-hidden
      style={[{ width: size, height: TEACHER_SIZE.height * scale, pointerEvents: 'none' }, jumpStyle]}
    >
      <Deferred>
        <OscillatingLayer phase={tailPhase} amplitudeDeg={5} pivot={getPivot('tail')}>
          <TeacherLayerImage layerId="tail" pose={pose} />
        </OscillatingLayer>
        <TeacherLayerImage layerId="body" pose={pose} />
        <OscillatingLayer phase={speechPhase} amplitudeDeg={-2} pivot={getPivot('head')}>
          <TeacherLayerImage layerId="head" pose={pose} />
          {isAnimated ? <BlinkingEyes pose={pose} /> : <TeacherLayerImage layerId="eyes" pose={pose} />}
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
      </Deferred>
    </Animated.View>
  );
}
