import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import type { Attempt } from '../../../domain/records';
import type { Choice } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { stripMarks } from '../../../scene/rich-text';
import { getAnswerDisplay } from '../../practice/result/result-text';
import { LinkRow } from '../link-row';
import { RowText } from '../row-text';
import { describeAttempt } from './describe-attempt';

function AnswerBadge({ answer, correct }: { answer: Choice; correct: boolean }): ReactElement {
  const color = correct ? COLORS.correct : COLORS.wrong;
  return (
    <View style={[styles.badge, { backgroundColor: correct ? COLORS.correctTint : COLORS.wrongTint }]}>
      <Icon name={correct ? 'check-circle-fill' : 'x-circle-fill'} size={18} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {correct ? 'Correct' : 'Answered'}
      </Text>
      {answer.shapes ? (
        <ScenePicture shapes={answer.shapes} maxWidth={72} maxHeight={48} />
      ) : (
        <Text variant="label" color={color} style={styles.badgeText}>
          {stripMarks(answer.label)}
        </Text>
      )}
    </View>
  );
}

interface MissedQuestionRowProps {
  attempt: Attempt;
  question: PreparedQuestion;
}

export function MissedQuestionRow({ attempt, question }: MissedQuestionRowProps): ReactElement {
  const { title } = question.template;
  const description = describeAttempt(attempt);
  const givenAnswer = getAnswerDisplay(question, attempt.givenAnswer);
  const expectedAnswer = getAnswerDisplay(question, question.answer);
  return (
    <LinkRow
      href={`/parent/attempt/${attempt.index}`}
      label={stripMarks(
        `${title}, ${description}. ${question.text} Answered: ${givenAnswer.label}. Correct: ${expectedAnswer.label}`,
      )}
      footer={
        <>
          <Text variant="caption" numberOfLines={3}>
            {stripMarks(question.text)}
          </Text>
          <View style={styles.answers}>
            <AnswerBadge answer={givenAnswer} correct={false} />
            <AnswerBadge answer={expectedAnswer} correct />
          </View>
        </>
      }
    >
      <RowText title={title} description={description} />
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: 2 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
  },
  badgeText: { flexShrink: 1 },
});
