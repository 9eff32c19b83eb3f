import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../../../components/theme';
import type { Choice, Question } from '../../../domain/template';
import { getCommonScale, ScenePicture } from '../../../playback/scene-picture';
import { TONES } from '../../../scene/palette';
import { stripMarks } from '../../../scene/rich-text';
import { ResultMark } from '../result-mark';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';
import { getAnswerDisplay } from './result-text';

const MAX_LARGE_LABEL_LENGTH = 8;

interface PictureAnswerProps {
  choice: Choice;
  correct: boolean;
  scale: number;
}

function PictureAnswer({ choice, correct, scale }: PictureAnswerProps): ReactElement {
  return (
    <View style={styles.pictureAnswer}>
      <Text variant="label" color={correct ? COLORS.correct : COLORS.textSecondary}>
        {correct ? 'The answer is' : 'You picked'}
      </Text>
      <View style={[styles.frame, correct && styles.correctFrame]}>
        <ScenePicture shapes={choice.shapes ?? []} description={stripMarks(choice.label)} maxScale={scale} />
        <ResultMark correct={correct} iconSize={14} style={styles.mark} />
      </View>
    </View>
  );
}

/** The correct answer. A wrong picture choice is shown beside it, because the result message cannot contain a picture. */
export function AnswerRow({
  question,
  givenAnswer,
}: {
  question: Question;
  givenAnswer: string;
}): ReactElement {
  const { contentWidth, bodyFontSize, pictureLimits } = useViewport();
  const expected = getAnswerDisplay(question, question.answer);
  const given = getAnswerDisplay(question, givenAnswer);

  if (expected.shapes) {
    const limits = { ...pictureLimits, maxWidth: contentWidth / 3, maxHeight: contentWidth / 5 };
    const scale = getCommonScale([expected.shapes, given.shapes ?? []], limits);
    return (
      <View style={styles.pictureRow}>
        {given.shapes && given !== expected && <PictureAnswer choice={given} correct={false} scale={scale} />}
        <PictureAnswer choice={expected} correct scale={scale} />
      </View>
    );
  }

  const label = stripMarks(expected.label);
  const labelFontSize = bodyFontSize + (label.length <= MAX_LARGE_LABEL_LENGTH ? 10 : 0);
  return (
    <View accessible role="group" aria-label={`The answer is ${label}`} style={styles.textRow}>
      <Text variant="button" style={getFontStyle(bodyFontSize + 2)}>
        The answer is
      </Text>
      <View style={styles.chip}>
        <Text variant="title" align="center" color={COLORS.correct} style={getFontStyle(labelFontSize)}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: COLORS.correctTint,
  },
  pictureRow: { flexDirection: 'row', justifyContent: 'space-evenly', gap: SPACING.md },
  pictureAnswer: { flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
  },
  correctFrame: { borderColor: TONES.green.main },
  mark: { position: 'absolute', right: -SPACING.sm, bottom: -SPACING.sm, width: 24, height: 24 },
});
