import { Redirect, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigate } from '../../components/use-navigate';
import { isSetFinished } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveSet } from '../../store/selectors/practice';
import { setExited } from '../../store/slices/practice';
import { ChallengeSummary } from '../challenge/challenge-summary';
import { ReviewSummary } from '../review/review-summary';
import { DoubleTapGuard } from '../shell/double-tap-guard';
import { QuestionScreen } from './question-screen';
import { getOriginHref } from './set-origin';
import type { SummaryProps } from './summary/summary-layout';
import { TopicSummary } from './summary/topic-summary';

function SummaryScreen(props: SummaryProps): ReactElement {
  const { scope } = props.set;
  switch (scope.kind) {
    case 'topic':
      return <TopicSummary {...props} topicId={scope.topicId} />;
    case 'challenge':
      return <ChallengeSummary {...props} unitId={scope.unitId} />;
    case 'review':
      return <ReviewSummary {...props} />;
  }
}

function getPhaseKey({ id, questions, questionIndex }: PracticeSet): string {
  return `${id}/${questionIndex}/${questions[questionIndex]?.result ? 'graded' : 'ungraded'}`;
}

/**
 * Shows the active set's current phase: a question, its result, or the summary.
 * Within the questions, the header shows a change in the first frame after a tap. The rest follows in an interruptible render.
 */
export function PracticeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const navigation = useNavigation();
  const set = useAppSelector(selectActiveSet);
  const deferredSet = useDeferredValue(set);

  // Only removal of the route is a deliberate exit. Android also unmounts the screen when it destroys the app.
  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', () => dispatch(setExited()));
    // The event follows the effect cleanup.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, dispatch]);

  if (!set) return <Redirect href="/" />;

  const displayedSet = deferredSet ?? set;
  const { scope } = set;
  const exitSet = (): void => navigate.dismissTo(getOriginHref(scope));
  return (
    <View style={styles.screen}>
      {isSetFinished(displayedSet) ? (
        <SummaryScreen set={displayedSet} onExit={exitSet} />
      ) : (
        <QuestionScreen
          key={displayedSet.id}
          set={displayedSet}
          headerSet={isSetFinished(set) ? displayedSet : set}
          onExit={exitSet}
        />
      )}
      <DoubleTapGuard viewKey={`${getPhaseKey(set)} ${getPhaseKey(displayedSet)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
