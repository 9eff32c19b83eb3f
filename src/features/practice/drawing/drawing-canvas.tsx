import { memo, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../../components/theme';
import { getPathProps, PosedShapes } from '../../../playback/shape-drawing';
import type { PathDrawing, Shape } from '../../../scene';
import { BlankArea } from './blank-area';
import type { DrawingLayout } from './drawing-layout';
import { DrawingPrompt } from './drawing-prompt';
import { describeStrokes } from './drawing-scene';
import { EMPTY_PATH_DATA } from './stroke-path';
import type { DrawingState } from './use-drawing';
import { useStrokeResponder } from './use-stroke-responder';

const STROKE_WIDTH_DP = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Android redraws a whole Svg when any child changes, so each layer has its own. */
function Layer({ layout, children }: PropsWithChildren<{ layout: DrawingLayout }>): ReactElement {
  const { width, height, scale, origin } = layout;
  const viewBox = `${origin.x} ${origin.y} ${width / scale} ${height / scale}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

const ShapeLayer = memo(function ShapeLayer(props: { layout: DrawingLayout; shapes: Shape[] }): ReactElement {
  return (
    <Layer layout={props.layout}>
      <PosedShapes shapes={props.shapes} />
    </Layer>
  );
});

interface DrawingCanvasProps {
  background: Shape[];
  layout: DrawingLayout;
  drawing: DrawingState;
}

/** The stroke in progress is a shared value, so React renders once per stroke. */
export function DrawingCanvas({ background, layout, drawing }: DrawingCanvasProps): ReactElement {
  const { strokes, addStroke } = drawing;
  const activePathData = useSharedValue(EMPTY_PATH_DATA);
  const animatedProps = useAnimatedProps(() => ({ d: activePathData.get() }));
  const emptyPath: PathDrawing = {
    kind: 'path',
    data: EMPTY_PATH_DATA,
    stroke: COLORS.primary,
    strokeWidth: STROKE_WIDTH_DP / layout.scale,
  };
  const responderProps = useStrokeResponder({
    layout,
    onStrokeChange: (data) => activePathData.set(data),
    onStrokeEnd: (data) => addStroke({ ...emptyPath, data }),
  });

  // Clearing it before the finished stroke has rendered would leave a frame with neither.
  useEffect(() => activePathData.set(EMPTY_PATH_DATA), [strokes, activePathData]);

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
        <BlankArea layout={layout}>
          {strokes.length === 0 && <DrawingPrompt activePathData={activePathData} />}
        </BlankArea>
        <ShapeLayer layout={layout} shapes={background} />
        <ShapeLayer layout={layout} shapes={strokes} />
        <Layer layout={layout}>
          <AnimatedPath {...getPathProps(emptyPath)} animatedProps={animatedProps} />
        </Layer>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeStrokes(strokes)}
        style={StyleSheet.absoluteFill}
        {...responderProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layers: { pointerEvents: 'none' },
});
