import { Activity, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Screen } from '../../components/screen';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { formatSetPosition } from './format-set-position';
import { QuestionPage } from './question-page';
import { SetHeader } from './set-header';
import { useViewport } from './use-viewport';

interface QuestionScreenProps {
  set: PracticeSet;
  onExit: () => void;
}

/** The current question of a set. While one tap would show the next question, that one renders hidden, at idle priority. */
export function QuestionScreen({ set, onExit }: QuestionScreenProps): ReactElement {
  const { questions, questionIndex } = set;
  const { gutter } = useViewport();
  const balanceRef = useRef<View>(null);
  const isNextPrerendered = isChallenge(set) || Boolean(questions[questionIndex]?.result);
  const mountedQuestions = questions.slice(questionIndex, questionIndex + (isNextPrerendered ? 2 : 1));

  return (
    <Screen isScrollable={false} contentStyle={{ gap: 0, paddingHorizontal: gutter }}>
      <SetHeader set={set} balanceRef={balanceRef} onExit={onExit} />
      {mountedQuestions.map((stored, offset) => (
        <Activity key={questionIndex + offset} mode={offset === 0 ? 'visible' : 'hidden'}>
          <QuestionPage
            stored={stored}
            questionIndex={questionIndex + offset}
            positionLabel={formatSetPosition({ questions, questionIndex: questionIndex + offset })}
            balanceRef={balanceRef}
          />
        </Activity>
      ))}
    </Screen>
  );
}
