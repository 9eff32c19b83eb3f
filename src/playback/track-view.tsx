import { memo, useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getCenter, getStateAt, type PathDrawing, type Track } from '../scene';
import { getCanvasLayout } from './canvas-layout';
import { getSampleTimeSec, listMotionIntervals } from './motion-intervals';
import { ShapeDrawing } from './shape-drawing';
import { TracedPath } from './traced-path';

interface TrackViewProps {
  track: Track;
  timeSec: SharedValue<number>;
  /** dp per scene unit. */
  scale: number;
  isMotionReduced: boolean;
}

/** Returns the drawing when it is a solid stroke with a 'draw' entrance. Any other drawing fades instead. */
function findTracedDrawing({ shape: { drawing }, keyframes }: Track): PathDrawing | null {
  if (drawing.kind !== 'path' || !drawing.stroke || drawing.isDashed) return null;
  return keyframes.some(({ state }) => state.strokeProgress < 1) ? drawing : null;
}

function getMaxVisibleScale({ keyframes }: Track): number {
  const visibleStates = keyframes.map(({ state }) => state).filter((state) => state.opacity > 0);
  return Math.max(1, ...visibleStates.flatMap((state) => [Math.abs(state.scaleX), Math.abs(state.scaleY)]));
}

/**
 * Animates one track relative to its parent's top left corner, which is the scene's (0, 0).
 * The Svg is rasterized once, at the track's largest scale, and only the view's transform changes.
 */
export const TrackView = memo(function TrackView(props: TrackViewProps): ReactElement {
  const { track, timeSec, scale, isMotionReduced } = props;
  const { shape, keyframes } = track;
  const tracedDrawing = findTracedDrawing(track);
  const isTraced = tracedDrawing !== null;
  const maxShapeScale = getMaxVisibleScale(track);
  const rasterScale = scale * maxShapeScale;
  const { width, height, viewBox } = getCanvasLayout(shape.localBounds, rasterScale);
  const center = getCenter(shape.localBounds);
  const centerOffsetX = (center.x - shape.origin.x) * rasterScale;
  const centerOffsetY = (center.y - shape.origin.y) * rasterScale;

  const intervals = useMemo(() => listMotionIntervals(keyframes), [keyframes]);
  const sampleTimeSec = useDerivedValue(() => getSampleTimeSec(intervals, timeSec.get(), isMotionReduced));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, rotation, scaleX, scaleY, opacity, strokeProgress } = getStateAt(
      keyframes,
      sampleTimeSec.get(),
    );
    return {
      opacity: isTraced ? opacity : opacity * strokeProgress,
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${rotation.toFixed(3)}deg` },
        { scaleX: scaleX / maxShapeScale },
        { scaleY: scaleY / maxShapeScale },
        { translateX: centerOffsetX },
        { translateY: centerOffsetY },
      ],
    };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', left: -width / 2, top: -height / 2, width, height }, animatedStyle]}
    >
      <Svg width={width} height={height} viewBox={viewBox}>
        {tracedDrawing ? (
          <TracedPath drawing={tracedDrawing} keyframes={keyframes} timeSec={sampleTimeSec} />
        ) : (
          <ShapeDrawing shape={shape} />
        )}
      </Svg>
    </Animated.View>
  );
});
