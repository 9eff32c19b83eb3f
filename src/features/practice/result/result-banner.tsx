import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Coin } from '../../../components/coin';
import { Deferred } from '../../../components/deferred';
import { MotiView } from '../../../components/moti-view';
import { RichText } from '../../../components/rich-text';
import { Teacher } from '../../../components/teacher';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import type { QuestionResult } from '../../../domain/records';
import type { Speech } from '../../../playback/use-speech';
import { ReadButton } from '../read-button';
import { MARK_TRANSITION, ResultMark } from '../result-mark';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';
import type { ResultText } from './result-text';

const TEACHER_WIDTH_FRACTION = 0.23;
/** Below this content width, in dp at font scale 1, the message takes the teacher's width. */
const MIN_WIDTH_FOR_TEACHER = 250;

interface ResultBannerProps {
  result: QuestionResult;
  text: ResultText;
  speech: Speech;
  /** Receives the view from which the coins fly. */
  rewardRef: Ref<View>;
}

export function ResultBanner({ result, text, speech, rewardRef }: ResultBannerProps): ReactElement {
  const { contentWidth, bodyFontSize, fontScale, gap } = useViewport();
  const { correct, coins } = result;
  const restingPose = correct ? 'cheer' : 'think';
  return (
    <View
      style={[
        styles.banner,
        { padding: gap, backgroundColor: correct ? COLORS.correctTint : COLORS.wrongTint },
      ]}
    >
      {contentWidth / fontScale >= MIN_WIDTH_FOR_TEACHER && (
        <Teacher
          pose={speech.isSpeaking ? 'talk' : restingPose}
          isTalking={speech.isSpeaking}
          size={TEACHER_WIDTH_FRACTION * contentWidth}
        />
      )}
      <View style={styles.details}>
        <View style={styles.row}>
          {/* Deferred mounts nothing while the result is hidden. Reanimated warns when a hidden view renders again. */}
          <View style={styles.mark}>
            <Deferred>
              <MotiView from={{ scale: 0.2 }} animate={{ scale: 1 }} transition={MARK_TRANSITION}>
                <ResultMark correct={correct} iconSize={18} style={styles.mark} />
              </MotiView>
            </Deferred>
          </View>
          <Text
            role="heading"
            variant="heading"
            color={correct ? COLORS.correct : COLORS.wrong}
            style={[styles.text, getFontStyle(bodyFontSize + 3)]}
          >
            {text.title}
          </Text>
          <View
            ref={rewardRef}
            accessible
            role="img"
            aria-label={`${coins} coins earned`}
            style={styles.reward}
          >
            <Coin size={20} />
            <Text variant="label" color={correct ? COLORS.text : COLORS.textSecondary}>{`+${coins}`}</Text>
          </View>
        </View>
        <View style={styles.row}>
          <RichText text={text.message} style={[styles.text, getFontStyle(bodyFontSize)]} />
          {text.spokenTexts.length > 0 && <ReadButton speech={speech} texts={text.spokenTexts} isIconOnly />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, borderRadius: RADII.card },
  details: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  mark: { width: 28, height: 28 },
  reward: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
});
