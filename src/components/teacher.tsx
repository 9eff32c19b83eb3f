import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getHeadTiltDeg, TEACHER_SIZE, type TeacherLayerId, type TeacherPose } from '../art/teacher';
import { Deferred } from './deferred';
import { GESTURE_ANIMATIONS, JUMP_ANIMATION, NOD_ANIMATION, TAIL_ANIMATION } from './teacher-animations';
import { AnimatedLayer, BlinkingEyes, getTransformOrigin, LayerImage, TalkingMouth } from './teacher-layers';

/** True for a teacher behind a sheet. Her tail and her blinking pause, and a gesture finishes. */
export const TeacherCoveredContext = createContext(false);

interface TeacherProps {
  pose: TeacherPose;
  /** Width in dp. */
  size: number;
  /** Applies to the talk pose. */
  isTalking?: boolean;
  /** Stops every animation, as the screen's loss of focus does. */
  isPaused?: boolean;
}

/** Each layer is an image. The animations are declarative, so no JavaScript runs for a frame. */
function TeacherFigure({ pose, isTalking = false, isPaused = false }: TeacherProps): ReactElement {
  const isFocused = useIsFocused();
  const isCovered = use(TeacherCoveredContext);
  const isAnimated = !useReducedMotion() && isFocused && !isPaused;
  const isGesturing = isAnimated && (pose === 'cheer' || pose === 'wave');
  const isSpeaking = isAnimated && isTalking;
  // A removed animation would start again when the sheet closes.
  const tailAnimation = { ...TAIL_ANIMATION, animationPlayState: isCovered ? 'paused' : 'running' } as const;
  const tiltStyle = {
    transformOrigin: getTransformOrigin('head'),
    transform: [{ rotate: `${getHeadTiltDeg(pose)}deg` }],
  };

  function renderImage(layerId: TeacherLayerId): ReactElement {
    return <LayerImage layerId={layerId} name={`teacher/${layerId}/${pose}`} />;
  }

  function renderArm(layerId: 'leftArm' | 'rightArm'): ReactElement {
    return (
      <AnimatedLayer layerId={layerId} animation={isGesturing && GESTURE_ANIMATIONS[layerId]}>
        {renderImage(layerId)}
      </AnimatedLayer>
    );
  }

  return (
    <AnimatedLayer layerId="body" animation={isAnimated && pose === 'cheer' && JUMP_ANIMATION}>
      <AnimatedLayer layerId="tail" animation={isAnimated && tailAnimation}>
        {renderImage('tail')}
      </AnimatedLayer>
      {renderImage('body')}
      <AnimatedLayer layerId="head" animation={isSpeaking && NOD_ANIMATION}>
        <View style={[StyleSheet.absoluteFill, tiltStyle]}>
          {renderImage('head')}
          <BlinkingEyes pose={pose} isRunning={isAnimated && !isCovered} />
          {pose === 'talk' ? <TalkingMouth isRunning={isSpeaking} /> : renderImage('mouth')}
        </View>
      </AnimatedLayer>
      {renderArm('leftArm')}
      {renderArm('rightArm')}
    </AnimatedLayer>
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
