import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MotiView } from '../../../components/moti-view';
import { SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import { stripMarks } from '../../../scene/rich-text';
import { useAppDispatch } from '../../../store/hooks';
import { giveUpQuestion, submitAnswer } from '../../../store/thunks/practice';
import { useViewport } from '../use-viewport';
import { ChoiceInput } from './choice-input';
import { NumberInput } from './number-input';
import { QuestionCard } from './question-card';
import { getQuestionLayout } from './question-layout';

interface QuestionViewProps {
  question: PreparedQuestion;
  /** For example "Question 2 of 5". */
  positionLabel: string;
  hintUsed: boolean;
  onOpenHint: () => void;
}

export function QuestionView({
  question,
  positionLabel,
  hintUsed,
  onOpenHint,
}: QuestionViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const layout = getQuestionLayout(question, useViewport());
  const help = { hintUsed, onOpenHint, onGiveUp: () => dispatch(giveUpQuestion()) };
  useAnnouncement(`${positionLabel}. ${stripMarks(question.text)}`);

  function submitInput(input: string): void {
    dispatch(submitAnswer(input));
  }

  return (
    <>
      <MotiView
        from={{ opacity: 0.3, translateX: SPACING.lg }}
        animate={{ opacity: 1, translateX: 0 }}
        transition={{ type: 'timing', duration: 200 }}
        style={styles.card}
      >
        <QuestionCard question={question} layout={layout} />
      </MotiView>
      {question.choices ? (
        <ChoiceInput
          choices={question.choices}
          controlHeight={layout.controlHeight}
          help={help}
          onSubmit={submitInput}
        />
      ) : (
        <NumberInput layout={layout} help={help} onSubmit={submitInput} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
