import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { NotFoundScreen } from '../../../components/not-found-screen';
import { Screen } from '../../../components/screen';
import { COLORS } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { findTemplateRecord } from '../../../content/catalog';
import { formatPossessive } from '../../../domain/nickname';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNickname } from '../../../store/selectors/profile';
import { readAttempt } from '../../../store/thunks/attempts';
import { AnsweredQuestion } from '../../practice/answered-question';
import { useViewport } from '../../practice/use-viewport';
import { ParentHeader } from '../parent-header';
import { describeAttempt } from './describe-attempt';

export function AttemptScreen(): ReactElement {
  const { attemptIndex } = useLocalSearchParams<{ attemptIndex: string }>();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const nickname = useAppSelector(selectNickname);
  const { gutter } = useViewport();
  const attempt = useMemo(() => dispatch(readAttempt(Number(attemptIndex))), [dispatch, attemptIndex]);
  if (!attempt) return <NotFoundScreen />;

  return (
    <Screen
      backgroundColor={COLORS.parentBackground}
      contentStyle={{ paddingHorizontal: gutter }}
      header={
        <ParentHeader
          title={findTemplateRecord(attempt.templateId)?.title ?? 'Question'}
          subtitle={describeAttempt(attempt)}
          onBack={() => navigate.dismissTo(`/parent/topic/${attempt.topicId}`)}
        />
      }
    >
      <AnsweredQuestion
        stored={attempt}
        result={attempt}
        answerLabel={`${formatPossessive(nickname)} answer`}
      />
    </Screen>
  );
}
