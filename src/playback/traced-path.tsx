import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { svgPathProperties } from 'svg-path-properties';

import type { PathDrawing, ShapeState } from '../scene';
import { getPathProps } from './shape-drawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TracedPathProps {
  drawing: PathDrawing;
  state: DerivedValue<ShapeState>;
}

/** A path whose stroke is drawn up to state.strokeProgress. */
export function TracedPath({ drawing, state }: TracedPathProps): ReactElement {
  const length = useMemo(() => Math.ceil(new svgPathProperties(drawing.data).getTotalLength()), [drawing]);
  // Android redraws the whole Svg on a prop update, so the props depend on strokeProgress alone.
  const strokeProgress = useDerivedValue(() => state.get().strokeProgress);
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
