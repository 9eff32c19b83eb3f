import type { ViewStyle } from 'react-native';
import { css, type CSSStyle, type CSSAnimationSettings } from 'react-native-reanimated';

import { TEACHER_MOUTHS, type TeacherMouth } from '../art/teacher';

// The iteration counts are finite, so that an idle screen requests no frames.
const TAIL_TIMING = { animationDuration: 2400, animationIterationCount: 6 };
const GESTURE_TIMING = { animationDuration: 560, animationIterationCount: 4 };
const SPEECH_TIMING = { animationDuration: 2000, animationIterationCount: 'infinite' } as const;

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

/** Approximates one period of a sine wave. */
function createOscillation(amplitudeDeg: number, timing: CSSAnimationSettings): CSSStyle<ViewStyle> {
  const animationName = css.keyframes({
    '0%': { transform: [{ rotate: '0deg' }], animationTimingFunction: 'ease-out' },
    '25%': { transform: [{ rotate: `${amplitudeDeg}deg` }], animationTimingFunction: 'ease-in-out' },
    '75%': { transform: [{ rotate: `${-amplitudeDeg}deg` }], animationTimingFunction: 'ease-in' },
    '100%': { transform: [{ rotate: '0deg' }] },
  });
  return { ...timing, animationName };
}

/** Returns the style that moves the mouth strip so that its viewport shows `mouth`. */
export function getMouthStyle(mouth: TeacherMouth): Pick<ViewStyle, 'transform'> {
  return {
    transform: [{ translateY: `${(-100 * TEACHER_MOUTHS.indexOf(mouth)) / TEACHER_MOUTHS.length}%` }],
  };
}

export const TAIL_ANIMATION = createOscillation(5, TAIL_TIMING);

export const JUMP_ANIMATION: CSSStyle<ViewStyle> = {
  ...GESTURE_TIMING,
  animationName: css.keyframes({
    '0%': { transform: [{ translateY: '0%' }], animationTimingFunction: 'ease-out' },
    '50%': { transform: [{ translateY: '-6%' }], animationTimingFunction: 'ease-in' },
    '100%': { transform: [{ translateY: '0%' }] },
  }),
};

export const GESTURE_ANIMATIONS = {
  leftArm: createOscillation(-12, GESTURE_TIMING),
  rightArm: createOscillation(12, GESTURE_TIMING),
};

export const NOD_ANIMATION = createOscillation(-2, SPEECH_TIMING);

export const MOUTH_ANIMATION: CSSStyle<ViewStyle> = {
  animationName: css.keyframes(
    Object.fromEntries(
      MOUTH_FRAMES.map((mouth, frameIndex) => [
        `${(100 * frameIndex) / MOUTH_FRAMES.length}%`,
        getMouthStyle(mouth),
      ]),
    ),
  ),
  animationDuration: MOUTH_FRAMES.length * MOUTH_FRAME_MS,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'step-end',
};
