import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { EnteringView } from '../../../components/entering-view';
import { SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import { listSpokenTexts } from '../../../domain/question-speech';
import { stripMarks } from '../../../scene/rich-text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAutoReadOn } from '../../../store/selectors/profile';
import { giveUpQuestion, submitAnswer } from '../../../store/thunks/practice';
import { DoubleTapGuard } from '../../shell/double-tap-guard';
import { buildAnnotatedPicture } from '../drawing/drawing-scene';
import { DrawingView } from '../drawing/drawing-view';
import { useDrawing } from '../drawing/use-drawing';
import { useInitialSpeech } from '../use-initial-speech';
import { useViewport } from '../use-viewport';
import { ChoiceInput } from './choice-input';
import { NumberInput } from './number-input';
import { QuestionCard } from './question-card';
import { getAvailableChoicesHeight, getQuestionLayout } from './question-layout';

const CARD_ANIMATION = {
  animationName: css.keyframes({
    from: { opacity: 0.3, transform: [{ translateX: SPACING.lg }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  }),
  animationDuration: 200,
};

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
  const viewport = useViewport();
  const autoReadOn = useAppSelector(selectAutoReadOn);
  const spokenTexts = listSpokenTexts(question, question.choices ?? []);
  const speech = useInitialSpeech(question.template, autoReadOn ? spokenTexts : []);
  const drawing = useDrawing();
  const isGradedRef = useRef(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const displayedQuestion = isDrawing
    ? question
    : { ...question, picture: buildAnnotatedPicture(question, drawing.strokes) };
  const layout = getQuestionLayout(displayedQuestion, viewport);
  const textProps = { question: displayedQuestion, layout, speech, spokenTexts };
  const help = { hintUsed, onOpenHint, onGiveUp: () => dispatch(giveUpQuestion()) };
  useAnnouncement(`${positionLabel}. ${stripMarks(question.text)}`);

  function submitInput(input: string): void {
    // A challenge advances on grading, so a tap that precedes the next render would answer the next question.
    if (!isGradedRef.current) isGradedRef.current = dispatch(submitAnswer(input)) !== null;
  }

  return (
    <>
      {isDrawing ? (
        <DrawingView {...textProps} drawing={drawing} onClose={() => setIsDrawing(false)} />
      ) : (
        <EnteringView animation={CARD_ANIMATION} style={styles.card}>
          <QuestionCard {...textProps} onDraw={() => setIsDrawing(true)} />
        </EnteringView>
      )}
      {/* Stays mounted while hidden, which keeps the typed digits or the selected choice. */}
      <View style={isDrawing && styles.hidden}>
        {question.choices ? (
          <ChoiceInput
            choices={question.choices}
            availableHeight={getAvailableChoicesHeight(displayedQuestion, viewport, layout)}
            controlHeight={layout.controlHeight}
            help={help}
            onSubmit={submitInput}
          />
        ) : (
          <NumberInput layout={layout} help={help} onSubmit={submitInput} />
        )}
      </View>
      <DoubleTapGuard viewKey={String(isDrawing)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  hidden: { display: 'none' },
});
