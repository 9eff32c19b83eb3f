import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { loadQuestion } from '../../content/templates';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet, SetQuestion } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCoinBalance } from '../../store/selectors/profile';
import { hintOpened } from '../../store/slices/practice';
import { replaceInvalidQuestion } from '../../store/thunks/practice';
import { ClipSheet, type ClipKind } from './clip-sheet';
import { formatSetPosition, ProgressPills } from './progress-pills';
import { QuestionView } from './question/question-view';
import { COIN_ARRIVAL_MS, CoinFlight } from './result/coin-flight';
import { getResultText } from './result/result-text';
import { ResultView } from './result/result-view';
import { useViewport } from './use-viewport';

interface QuestionScreenProps {
  set: PracticeSet;
  /** The current question of the set. */
  stored: SetQuestion;
  onExit: () => void;
}

/** One question, before and after grading. The header stays mounted, so that the balance counts up. */
export function QuestionScreen({ set, stored, onExit }: QuestionScreenProps): ReactElement | null {
  const { templateId, params, choiceIds, hintUsed, result } = stored;
  const dispatch = useAppDispatch();
  const coinBalance = useAppSelector(selectCoinBalance);
  const { gutter, gap } = useViewport();
  const question = useMemo(
    () => loadQuestion({ templateId, params, choiceIds }),
    [templateId, params, choiceIds],
  );
  const [wasUngradedOnMount] = useState(result === null);
  const [visibleClip, setVisibleClip] = useState<ClipKind | null>(null);
  const balanceRef = useRef<View>(null);
  const rewardRef = useRef<View>(null);
  const clipKind = result ? 'explanation' : 'hint';

  useEffect(() => {
    if (!question) dispatch(replaceInvalidQuestion());
  }, [question, dispatch]);

  function openHint(): void {
    dispatch(hintOpened());
    setVisibleClip('hint');
  }

  if (!question) return null;
  return (
    <>
      <Screen isScrollable={false} contentStyle={{ gap: 0, paddingHorizontal: gutter }}>
        <Header
          left={<IconButton icon="x-bold" label="Close practice" onPress={onExit} />}
          right={
            !isChallenge(set) && (
              <View ref={balanceRef} collapsable={false}>
                <CoinBalance coinBalance={coinBalance} delayMs={COIN_ARRIVAL_MS} />
              </View>
            )
          }
        >
          <ProgressPills set={set} />
        </Header>
        <View style={[styles.body, { gap }]}>
          {result ? (
            <ResultView
              question={question}
              result={result}
              text={getResultText(question, result, { hintUsed, questionIndex: set.questionIndex })}
              isNewResult={wasUngradedOnMount}
              rewardRef={rewardRef}
              onOpenExplanation={() => setVisibleClip('explanation')}
            />
          ) : (
            <QuestionView
              question={question}
              positionLabel={formatSetPosition(set)}
              hintUsed={hintUsed}
              onOpenHint={openHint}
            />
          )}
        </View>
      </Screen>
      {wasUngradedOnMount && result?.correct && (
        <CoinFlight coins={result.coins} sourceRef={rewardRef} targetRef={balanceRef} />
      )}
      <ClipSheet
        key={clipKind}
        kind={clipKind}
        question={question}
        isVisible={visibleClip === clipKind}
        onClose={() => setVisibleClip(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
