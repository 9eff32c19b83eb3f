import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../components/rich-text';
import { SpeechBubble } from '../components/speech-bubble';
import { Teacher } from '../components/teacher';
import { COLORS, FONTS, RADII, SPACING } from '../components/theme';
import type { Step, StepTiming } from '../scene';
import { useAppSelector } from '../store/hooks';
import { selectSoundOn } from '../store/selectors/profile';
import { MAX_SENTENCE_FONT_SCALE, type ClipLayout } from './clip-layout';
import { ClipScene } from './clip-scene';
import { MutedBadge } from './muted-badge';
import { StepBars } from './step-bars';
import type { ClipPlayback } from './use-clip-playback';

interface ClipBodyProps {
  steps: readonly Step[];
  timings: readonly StepTiming[];
  playback: ClipPlayback;
  layout: ClipLayout;
}

interface SentenceProps {
  text: string;
  isCurrent: boolean;
  layout: ClipLayout;
}

function Sentence({ text, isCurrent, layout }: SentenceProps): ReactElement {
  return (
    <View aria-hidden={!isCurrent} style={[styles.sentence, !isCurrent && styles.hidden]}>
      <RichText
        text={text}
        maxFontSizeMultiplier={MAX_SENTENCE_FONT_SCALE}
        style={[styles.text, layout.textStyle]}
      />
    </View>
  );
}

export function ClipBody({ steps, timings, playback, layout }: ClipBodyProps): ReactElement {
  const { status, stepIndex, isInSpeech } = playback;
  const soundOn = useAppSelector(selectSoundOn);

  return (
    <View>
      <ClipScene steps={steps} timings={timings} playback={playback} limits={layout.sceneLimits} />
      <StepBars timings={timings} playback={playback} />
      <View style={styles.narration}>
        <View>
          <Teacher pose="talk" size={layout.teacherSize} isTalking={status === 'playing' && isInSpeech} />
          {!soundOn && <MutedBadge size={28} style={styles.mutedBadge} />}
        </View>
        <SpeechBubble tailSide="left" style={styles.bubble}>
          <View style={styles.sentenceStack}>
            {steps.map(({ text }, index) => (
              <Sentence key={index} text={text} isCurrent={index === stepIndex} layout={layout} />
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
