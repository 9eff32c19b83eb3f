import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { BORDER_WIDTH, COLORS, MIN_TOUCH_SIZE, RADII } from '../../components/theme';
import { formatTime } from './format-time';
import type { LessonTiming } from './lesson-cues';
import type { LessonPlayback } from './use-lesson-playback';
import { useScrubResponder } from './use-scrub-responder';

const THUMB_SIZE = 28;
const MARKER_SIZE = 16;
const ADJUSTMENT_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ScrubBar({
  lesson,
  playback,
}: {
  lesson: LessonTiming;
  playback: LessonPlayback;
}): ReactElement {
  const { durationSec, exampleCues } = lesson;
  const { timeSec, elapsedSec } = playback;
  const [trackWidth, setTrackWidth] = useState(0);
  const { dragSec, responderProps } = useScrubResponder({
    trackLeft: THUMB_SIZE / 2,
    trackWidth,
    durationSec,
    onScrub: playback.updateScrub,
    onScrubEnd: playback.endScrub,
  });

  const thumbX = useDerivedValue(
    () => trackWidth * Math.min(1, (dragSec.get() ?? timeSec.get()) / durationSec),
  );
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() }, { scale: dragSec.get() === null ? 1 : 1.3 }],
  }));

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    playback.endScrub(
      elapsedSec + (nativeEvent.actionName === 'increment' ? ADJUSTMENT_SEC : -ADJUSTMENT_SEC),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Lesson position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={elapsedSec}
      aria-valuetext={`${formatTime(elapsedSec)} of ${formatTime(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustPosition}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      style={styles.target}
      {...responderProps}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      {exampleCues.map(({ id, atSec }) => (
        <View key={id} style={[styles.marker, { left: (trackWidth * atSec) / durationSec }]} />
      ))}
      <Animated.View style={[styles.thumb, playback.phase === 'cue' && styles.thumbAtCue, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  track: {
    height: 10,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: COLORS.border,
  },
  fill: { flex: 1, left: '-100%', backgroundColor: COLORS.primary },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: (THUMB_SIZE - MARKER_SIZE) / 2,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.card,
    backgroundColor: COLORS.star,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    borderWidth: 7,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.card,
  },
  thumbAtCue: { backgroundColor: COLORS.gold },
});
