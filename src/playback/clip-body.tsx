import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEACHER_SIZE } from '../art/teacher';
import { RichText } from '../components/rich-text';
import { SpeechBubble } from '../components/speech-bubble';
import { Teacher } from '../components/teacher';
import { COLORS, FONTS, RADII, SPACING } from '../components/theme';
import { useAppSelector } from '../store/hooks';
import { selectSoundOn } from '../store/selectors/profile';
import type { Clip } from './build-clip';
import { getFitScale } from './canvas-layout';
import { MAX_SENTENCE_FONT_SCALE, type ClipLayout } from './clip-layout';
import { ClipStage } from './clip-stage';
import { MutedBadge } from './muted-badge';
import { SceneView } from './scene-view';
import { StepBars } from './step-bars';
import type { ClipPlayback } from './use-clip-playback';

interface ClipBodyProps {
  clip: Clip;
  playback: ClipPlayback;
  layout: ClipLayout;
}

export function ClipBody({ clip, playback, layout }: ClipBodyProps): ReactElement {
  const { tracks, viewport } = clip;
  const { status, timeSec, stepIndex, upcomingStepIndex, isInSpeech } = playback;
  const soundOn = useAppSelector(selectSoundOn);
  // The scene and the teacher are slow to mount, so they wait until the player has loaded the audio.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && (status === 'playing' || status === 'paused')) setHasLoaded(true);

  return (
    <View>
      {tracks.length > 0 && (
        <ClipStage viewport={viewport} limits={layout.sceneLimits}>
          <SceneView
            tracks={hasLoaded ? tracks : []}
            timeSec={timeSec}
            stepIndex={stepIndex}
            upcomingStepIndex={upcomingStepIndex}
            viewport={viewport}
            scale={getFitScale(viewport, layout.sceneLimits)}
          />
        </ClipStage>
      )}
      <StepBars
        timings={clip.plan.timings}
        timeSec={timeSec}
        stepIndex={stepIndex}
        onSelectStep={playback.playStep}
      />
      <View style={styles.narration}>
        <View style={[styles.teacher, { width: layout.teacherSize }]}>
          {hasLoaded && (
            <Teacher pose="talk" size={layout.teacherSize} isTalking={status === 'playing' && isInSpeech} />
          )}
          {!soundOn && <MutedBadge size={28} style={styles.mutedBadge} />}
        </View>
        <SpeechBubble tailSide="left" style={styles.bubble}>
          <View style={styles.sentenceStack}>
            {clip.sentences.map((sentence, index) => (
              <View
                key={index}
                aria-hidden={index !== stepIndex}
                style={[styles.sentence, index !== stepIndex && styles.hidden]}
              >
                <RichText
                  text={sentence}
                  maxFontSizeMultiplier={MAX_SENTENCE_FONT_SCALE}
                  style={[styles.text, layout.textStyle]}
                />
              </View>
            ))}
          </View>
        </SpeechBubble>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  narration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.primaryTint,
  },
  teacher: { aspectRatio: TEACHER_SIZE.width / TEACHER_SIZE.height },
  mutedBadge: { position: 'absolute', left: 2, bottom: 0 },
  bubble: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginBottom: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  // All sentences overlap, so the bubble has the height of the longest one in every step.
  sentenceStack: { flexDirection: 'row', alignItems: 'center' },
  sentence: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0 },
  text: { fontFamily: FONTS.extraBold },
});
