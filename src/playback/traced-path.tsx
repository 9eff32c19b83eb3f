import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { svgPathProperties } from 'svg-path-properties';

import { getStateAt, type Keyframe, type PathDrawing } from '../scene';
import { getPathProps } from './shape-drawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TracedPathProps {
  drawing: PathDrawing;
  keyframes: readonly Keyframe[];
  timeSec: DerivedValue<number>;
}

/** A path whose stroke is drawn up to the strokeProgress at timeSec. */
export function TracedPath({ drawing, keyframes, timeSec }: TracedPathProps): ReactElement {
  const length = useMemo(() => Math.ceil(new svgPathProperties(drawing.data).getTotalLength()), [drawing]);
  // Android redraws the whole Svg on a prop update, so the props depend on strokeProgress alone.
  const strokeProgress = useDerivedValue(() => getStateAt(keyframes, timeSec.get()).strokeProgress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - strokeProgress.get()),
    fillOpacity: strokeProgress.get(),
  }));
  return (
    <AnimatedPath
      {...getPathProps(drawing)}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}
