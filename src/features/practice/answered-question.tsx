import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { RichText } from '../../components/rich-text';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { loadQuestion } from '../../content/templates';
import type { PreparedQuestion } from '../../domain/prepare-question';
import type { QuestionResult, SetQuestion } from '../../domain/records';
import { stripMarks } from '../../scene/rich-text';
import { ClipSheet } from './clip-sheet';
import { ResultMark } from './result-mark';
import { ChoiceRecap } from './result/choice-recap';
import { QuestionRecap } from './result/question-recap';
import { findMistakeFeedback, getAnswerDisplay } from './result/result-text';
import { SolutionCard } from './result/solution-card';
import { getFontStyle } from './text-metrics';
import { useViewport } from './use-viewport';

interface GivenAnswerProps {
  question: PreparedQuestion;
  result: QuestionResult;
  answerLabel: string;
}

function GivenAnswer({ question, result, answerLabel }: GivenAnswerProps): ReactElement {
  const { correct, givenAnswer } = result;
  const fontStyle = getFontStyle(useViewport().bodyFontSize);
  const answerText = stripMarks(getAnswerDisplay(question, givenAnswer).label);
  const feedback = findMistakeFeedback(question, givenAnswer);
  return (
    <View style={[styles.givenAnswer, { backgroundColor: correct ? COLORS.correctTint : COLORS.wrongTint }]}>
      <View accessible role="img" aria-label={correct ? 'Right' : 'Wrong'}>
        <ResultMark correct={correct} iconSize={18} style={styles.mark} />
      </View>
      <View style={styles.texts}>
        <Text variant="button" color={correct ? COLORS.correct : COLORS.wrong} style={fontStyle}>
          {`${answerLabel}: ${answerText}`}
        </Text>
        {feedback !== undefined && <RichText text={feedback} style={fontStyle} />}
      </View>
    </View>
  );
}

interface AnsweredQuestionProps {
  /** A SetQuestion or an Attempt. */
  stored: Pick<SetQuestion, 'templateId' | 'params' | 'choiceIds'>;
  /** SetQuestion.result, or the same Attempt. */
  result: QuestionResult;
  /** Precedes the given answer. */
  answerLabel?: string;
}

/**
 * A graded question as it was asked, with the given answer, the solution and the explanation clip.
 * Its parent scrolls, and has a horizontal padding of Viewport.gutter.
 */
export function AnsweredQuestion({
  stored,
  result,
  answerLabel = 'Your answer',
}: AnsweredQuestionProps): ReactElement {
  const { gap, buttonSize } = useViewport();
  const question = useMemo(() => loadQuestion(stored), [stored]);
  const [isClipVisible, setIsClipVisible] = useState(false);

  if (!question) {
    return (
      <Card>
        <Text color={COLORS.textSecondary} align="center">
          This puzzle is no longer in the course.
        </Text>
      </Card>
    );
  }
  return (
    <View>
      <View style={{ gap }}>
        <QuestionRecap question={question}>
          {question.choices && <ChoiceRecap choices={question.choices} result={result} />}
          <GivenAnswer question={question} result={result} answerLabel={answerLabel} />
        </QuestionRecap>
        <Button
          label="Watch explanation"
          icon="play-circle-fill"
          variant="tint"
          size={buttonSize}
          onPress={() => setIsClipVisible(true)}
        />
        <SolutionCard question={question} givenAnswer={question.answer} />
      </View>
      <ClipSheet
        kind="explanation"
        question={question}
        isVisible={isClipVisible}
        onClose={() => setIsClipVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  givenAnswer: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.small },
  mark: { width: 28, height: 28 },
  texts: { flex: 1, justifyContent: 'center' },
});
