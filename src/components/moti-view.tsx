import type { MotiProps } from 'moti';
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

type MotiViewProps = ViewProps & Pick<MotiProps<ViewStyle>, 'from' | 'animate' | 'transition' | 'delay'>;

/**
 * Built on moti/author, because the main entry of moti imports the deprecated SafeAreaView.
 * With reduced motion the view starts at `animate`.
 */
export function MotiView({ from, animate, transition, delay, style, ...props }: MotiViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animated = useMotify<ViewStyle>({
    from: isMotionReduced ? undefined : from,
    animate,
    transition,
    delay,
  });
  return <Animated.View {...props} style={[style, animated.style]} />;
}
