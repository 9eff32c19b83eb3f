import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { getPlayPauseAction, REPLAY_ACTION } from '../../playback/transport-actions';
import { formatTime } from './format-time';
import type { LessonTiming } from './lesson-cues';
import type { LessonLayout } from './lesson-layout';
import { PROMPTS_BY_PHASE } from './lesson-prompt';
import { ScrubBar } from './scrub-bar';
import type { LessonPlayback } from './use-lesson-playback';

const MIN_WIDE_WIDTH = 400;

interface LessonControlsProps {
  lesson: LessonTiming;
  playback: LessonPlayback;
  layout: LessonLayout;
  onAction: () => void;
}

export function LessonControls({ lesson, playback, layout, onAction }: LessonControlsProps): ReactElement {
  const { mode, controls } = layout;
  const playPauseAction = getPlayPauseAction(playback.isPlaying);
  const mainAction = PROMPTS_BY_PHASE[playback.phase]?.action ?? playPauseAction;
  const isWide = controls.width >= MIN_WIDE_WIDTH;
  const isNarrowOverlay = mode === 'overlay' && !isWide;
  return (
    <>
      {mode !== 'overlay' && <View style={[styles.panel, { top: controls.top }]} />}
      <View
        style={[
          styles.controls,
          mode === 'overlay' && styles.overlay,
          isNarrowOverlay && styles.narrowOverlay,
          controls,
        ]}
      >
        <View style={[styles.row, isNarrowOverlay && styles.narrowRow]}>
          <IconButton {...REPLAY_ACTION} onPress={playback.replayLesson} />
          <ScrubBar lesson={lesson} playback={playback} />
          {(isWide || mode === 'two-rows') && (
            <Text aria-hidden variant="label" color={COLORS.textSecondary}>
              {formatTime(playback.elapsedSec)}
            </Text>
          )}
          {mode !== 'two-rows' && (
            <IconButton
              {...playPauseAction}
              variant={playback.phase === 'paused' ? 'primary' : 'tint'}
              onPress={playback.togglePlayback}
            />
          )}
        </View>
        {mode === 'two-rows' && (
          <Button {...mainAction} variant={playback.isPlaying ? 'tint' : 'primary'} onPress={onAction} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  controls: { position: 'absolute', justifyContent: 'space-evenly', paddingHorizontal: SPACING.lg },
  overlay: { borderRadius: RADII.card, backgroundColor: COLORS.card },
  narrowOverlay: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  narrowRow: { gap: 2 },
});
