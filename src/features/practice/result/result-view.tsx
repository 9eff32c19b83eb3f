import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from '../../../components/deferred';
import { MediaFailure } from '../../../components/media-failure';
import { RADII } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { useInitialFeedback } from '../../../components/use-initial-feedback';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import type { QuestionResult } from '../../../domain/records';
import { stripMarks } from '../../../scene/rich-text';
import { ScrollArea } from '../scroll-area';
import { useInitialSpeech } from '../use-initial-speech';
import { useViewport } from '../use-viewport';
import { QuestionRecap } from './question-recap';
import { ResultActions } from './result-actions';
import { ResultBanner } from './result-banner';
import { getAnswerDisplay, type ResultText } from './result-text';
import { SolutionCard } from './solution-card';

interface ResultViewProps {
  question: PreparedQuestion;
  result: QuestionResult;
  text: ResultText;
  /** False when the result was restored from storage. It then plays no sound. */
  isNewResult: boolean;
  rewardRef: Ref<View>;
  onOpenExplanation: () => void;
}

export function ResultView({
  question,
  result,
  text,
  isNewResult,
  rewardRef,
  onOpenExplanation,
}: ResultViewProps): ReactElement {
  const { gap } = useViewport();
  const speech = useInitialSpeech(question.template, isNewResult ? text.spokenTexts : []);
  const feedbackEvent = result.correct ? 'correct' : 'wrong';
  useInitialFeedback(isNewResult ? feedbackEvent : null);

  const outcome = result.correct
    ? `You earned ${result.coins} coins.`
    : `The answer is ${getAnswerDisplay(question, question.answer).label}.`;
  useAnnouncement(stripMarks([text.title, text.message, outcome].join('\n')));

  return (
    <>
      <View style={styles.content}>
        <ScrollArea contentStyle={{ gap }}>
          <ResultBanner result={result} text={text} speech={speech} rewardRef={rewardRef} />
          {speech.hasFailed && (
            <MediaFailure layout="inline" onRetry={() => speech.speakTexts(text.spokenTexts)} />
          )}
          <SolutionCard question={question} givenAnswer={result.givenAnswer} />
          <Deferred>
            <QuestionRecap question={question} />
          </Deferred>
        </ScrollArea>
      </View>
      <ResultActions correct={result.correct} onOpenExplanation={onOpenExplanation} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
