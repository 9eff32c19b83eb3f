import {
  Activity,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { TeacherCoveredContext } from '../../components/teacher';
import { loadQuestion } from '../../content/templates';
import { gradeAnswer } from '../../domain/grading';
import type { SetQuestion } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsInChallenge } from '../../store/selectors/practice';
import { hintOpened } from '../../store/slices/practice';
import { replaceInvalidQuestion } from '../../store/thunks/replace-question';
import { ClipSheet, type ClipKind } from './clip-sheet';
import { QuestionView } from './question/question-view';
import { CoinFlight } from './result/coin-flight';
import { getResultText } from './result/result-text';
import { ResultView } from './result/result-view';
import { useViewport } from './use-viewport';

interface QuestionPageProps {
  stored: SetQuestion;
  questionIndex: number;
  /** For example "Question 2 of 5". */
  positionLabel: string;
  /** The view to which earned coins fly. */
  balanceRef: RefObject<View | null>;
}

/** One question, before and after grading. */
export function QuestionPage({
  stored,
  questionIndex,
  positionLabel,
  balanceRef,
}: QuestionPageProps): ReactElement | null {
  const { templateId, params, choiceIds, hintUsed, result } = stored;
  const dispatch = useAppDispatch();
  const isInChallenge = useAppSelector(selectIsInChallenge);
  const { gap } = useViewport();
  const question = useMemo(
    () => loadQuestion({ templateId, params, choiceIds }),
    [templateId, params, choiceIds],
  );
  const [wasUngradedOnMount] = useState(result === null);
  const [visibleClip, setVisibleClip] = useState<ClipKind | null>(null);
  const rewardRef = useRef<View>(null);
  const clipKind = result ? 'explanation' : 'hint';
  const isClipVisible = visibleClip === clipKind;
  const isCovered = useDeferredValue(isClipVisible);

  useEffect(() => {
    if (!question) dispatch(replaceInvalidQuestion());
  }, [question, dispatch]);

  function openHint(): void {
    dispatch(hintOpened());
    setVisibleClip('hint');
  }

  if (!question) return null;
  // Until grading, the result of a correct answer renders hidden, at idle priority.
  const displayedResult = result ?? gradeAnswer(question.answer, question.answer, hintUsed);
  return (
    <>
      <TeacherCoveredContext value={isCovered}>
        <View style={[styles.body, { gap }]}>
          {!result && (
            <QuestionView
              question={question}
              positionLabel={positionLabel}
              hintUsed={hintUsed}
              onOpenHint={openHint}
            />
          )}
          <Activity mode={result ? 'visible' : 'hidden'}>
            <ResultView
              question={question}
              result={displayedResult}
              text={getResultText(question, displayedResult, { hintUsed, questionIndex })}
              isNewResult={wasUngradedOnMount}
              rewardRef={rewardRef}
              onOpenExplanation={() => setVisibleClip('explanation')}
            />
          </Activity>
        </View>
      </TeacherCoveredContext>
      {wasUngradedOnMount && result?.correct && (
        <CoinFlight coins={result.coins} sourceRef={rewardRef} targetRef={balanceRef} />
      )}
      <ClipSheet
        key={clipKind}
        kind={clipKind}
        question={question}
        isVisible={isClipVisible}
        shouldPreload={!isInChallenge}
        onClose={() => setVisibleClip(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
