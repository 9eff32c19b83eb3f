import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

/**
 * Plays a declarative animation on mount, except with reduced motion. It mounts faster than a MotiView and runs no
 * JavaScript for a frame, so it suits a view that a frequent tap shows.
 */
export function EnteringView({
  animation,
  style,
  ...props
}: ViewProps & { animation: CSSStyle<ViewStyle> | false }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[style, !isMotionReduced && animation && { animationFillMode: 'backwards', ...animation }]}
    />
  );
}
