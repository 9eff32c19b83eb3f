import { Activity, useRef, type ReactElement, type RefObject } from 'react';
import type { View } from 'react-native';

import { Screen } from '../../components/screen';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { formatSetPosition } from './format-set-position';
import { QuestionPage } from './question-page';
import { SetHeader } from './set-header';
import { usePreloadedAttemptLog } from './use-preloaded-attempt-log';
import { useViewport } from './use-viewport';

interface QuestionPagesProps {
  set: PracticeSet;
  balanceRef: RefObject<View | null>;
}

/** The current question. While one tap would show the next question, that one renders hidden, at idle priority. */
function QuestionPages({ set, balanceRef }: QuestionPagesProps): ReactElement[] {
  const { questions, questionIndex } = set;
  const isNextPrerendered = isChallenge(set) || Boolean(questions[questionIndex]?.result);
  const mountedQuestions = questions.slice(questionIndex, questionIndex + (isNextPrerendered ? 2 : 1));
  return mountedQuestions.map((stored, offset) => (
    <Activity key={questionIndex + offset} mode={offset === 0 ? 'visible' : 'hidden'}>
      <QuestionPage
        stored={stored}
        questionIndex={questionIndex + offset}
        positionLabel={formatSetPosition({ questions, questionIndex: questionIndex + offset })}
        balanceRef={balanceRef}
      />
    </Activity>
  ));
}

interface QuestionScreenProps {
  set: PracticeSet;
  /** Can be one change ahead of `set`. */
  headerSet: PracticeSet;
  onExit: () => void;
}

export function QuestionScreen({ set, headerSet, onExit }: QuestionScreenProps): ReactElement {
  const { gutter } = useViewport();
  const balanceRef = useRef<View>(null);
  usePreloadedAttemptLog();
  return (
    <Screen isScrollable={false} contentStyle={{ gap: 0, paddingHorizontal: gutter }}>
      <SetHeader set={headerSet} balanceRef={balanceRef} onExit={onExit} />
      <QuestionPages set={set} balanceRef={balanceRef} />
    </Screen>
  );
}
