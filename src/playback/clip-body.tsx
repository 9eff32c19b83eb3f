import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../components/rich-text';
import { SpeechBubble } from '../components/speech-bubble';
import { Teacher } from '../components/teacher';
import { COLORS, FONTS, RADII, SPACING } from '../components/theme';
import { bindEquations } from './bind-equations';
import type { Clip } from './build-clip';
import { getFitScale } from './canvas-layout';
import type { ClipLayout } from './clip-layout';
import { ClipStage } from './clip-stage';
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
  return (
    <View>
      {tracks.length > 0 && (
        <ClipStage viewport={viewport} limits={layout.sceneLimits}>
          <SceneView
            tracks={tracks}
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
        <Teacher pose="talk" size={layout.teacherSize} isTalking={status === 'playing' && isInSpeech} />
        <SpeechBubble tailSide="left" style={styles.bubble}>
          <View style={styles.sentenceStack}>
            {clip.sentences.map((sentence, index) => (
              <View
                key={index}
                aria-hidden={index !== stepIndex}
                style={[styles.sentence, index !== stepIndex && styles.hidden]}
              >
                <RichText text={bindEquations(sentence)} style={[styles.text, layout.textStyle]} />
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
