import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { Deferred } from '../components/deferred';
import { getCenter, type Bounds, type Track } from '../scene';
import { getCanvasLayout } from './canvas-layout';
import { TrackView } from './track-view';

interface SceneViewProps {
  tracks: readonly Track[];
  timeSec: SharedValue<number>;
  stepIndex: number;
  /** stepIndex + 1 shortly before that step starts, so that its views exist on its first frame. Otherwise stepIndex. */
  upcomingStepIndex: number;
  viewport: Bounds;
  /** dp per scene unit. */
  scale: number;
}

/** Plays a timeline on the UI thread. React renders only when the set of mounted tracks changes. */
export function SceneView(props: SceneViewProps): ReactElement {
  const { tracks, timeSec, viewport, scale } = props;
  // A step can add dozens of tracks, so they mount in an interruptible render.
  const stepIndex = useDeferredValue(props.stepIndex);
  const upcomingStepIndex = useDeferredValue(props.upcomingStepIndex);
  const isMotionReduced = useReducedMotion();
  const { width, height } = getCanvasLayout(viewport, scale);
  const center = getCenter(viewport);

  function isMounted(track: Track): boolean {
    return track.firstStepIndex <= upcomingStepIndex && track.lastStepIndex >= stepIndex;
  }

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <View style={{ left: width / 2 - center.x * scale, top: height / 2 - center.y * scale, width: 0 }}>
        <Deferred>
          {tracks.map(
            (track, trackIndex) =>
              isMounted(track) && (
                <TrackView
                  key={trackIndex}
                  track={track}
                  timeSec={timeSec}
                  scale={scale}
                  isMotionReduced={isMotionReduced}
                />
              ),
          )}
        </Deferred>
      </View>
    </View>
  );
}
