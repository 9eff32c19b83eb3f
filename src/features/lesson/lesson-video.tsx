import { VideoView, type VideoPlayer } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { BackdropId } from '../../art/backdrop-ids';
import { RADII } from '../../components/theme';
import { isVideoInset, type LessonLayout } from './lesson-layout';
import { VideoPoster } from './lesson-scenery';

interface LessonVideoProps {
  player: VideoPlayer;
  backdropId: BackdropId;
  layout: LessonLayout;
  hasStarted: boolean;
  isPressable: boolean;
  onPress: () => void;
}

export function LessonVideo({
  player,
  backdropId,
  layout,
  hasStarted,
  isPressable,
  onPress,
}: LessonVideoProps): ReactElement {
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Lesson video"
        accessibilityHint="Pauses or plays the lesson"
        disabled={!isPressable}
        onPress={onPress}
        style={[styles.frame, isVideoInset(layout) && styles.insetFrame, layout.video]}
      >
        <VideoView
          player={player}
          nativeControls={false}
          // iOS would offer Live Text on a paused question.
          allowsVideoFrameAnalysis={false}
          // An Android SurfaceView does not fade with the screen transition.
          surfaceType="textureView"
          contentFit="fill"
          playsInline
          onFirstFrameRender={() => setHasFirstFrame(true)}
          style={styles.video}
        />
      </Pressable>
      {/* Android shows a black view until the first frame, and that frame precedes the seek of a resumed lesson. */}
      {!(hasFirstFrame && hasStarted) && <VideoPoster backdropId={backdropId} layout={layout} pose="wave" />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-only' },
  insetFrame: { overflow: 'hidden', borderRadius: RADII.sheet },
  video: { width: '100%', height: '100%' },
});
