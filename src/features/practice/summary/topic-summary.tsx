import type { ReactElement } from 'react';

import { Button } from '../../../components/button';
import { StarCelebration } from '../../../components/star-celebration';
import { useNavigate } from '../../../components/use-navigate';
import { findTopic } from '../../../content/catalog';
import { summarizeSet } from '../../../domain/practice-set';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTopicProgress } from '../../../store/selectors/progress';
import { openTopicSet } from '../../../store/thunks/practice';
import { useViewport } from '../use-viewport';
import { MasteryProgress } from './mastery-progress';
import { PracticeSummary } from './practice-summary';
import { getScoreBand, SCORE_BAND_TEXTS } from './score-band';
import type { SummaryProps } from './summary-layout';

export function TopicSummary({ set, topicId, onExit }: SummaryProps & { topicId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { isShort, buttonSize } = useViewport();
  const topic = findTopic(topicId);
  const progress = useAppSelector((state) => selectTopicProgress(state, topicId));
  const hasNewStar = progress.starCount > set.initialStarCount;
  const scoreBand = getScoreBand(summarizeSet(set));
  const { title, message } = SCORE_BAND_TEXTS[scoreBand];
  const isLowScore = scoreBand === 'low';

  function startAnotherSet(): void {
    if (!dispatch(openTopicSet(topicId))) onExit();
  }

  const footer = (
    <>
      {isLowScore && (
        <Button
          label="Watch the lesson"
          icon="play-circle-fill"
          onPress={() => navigate.replace(`/lesson/${topicId}`)}
        />
      )}
      <Button
        label="Another set"
        icon="arrow-clockwise-bold"
        variant={isLowScore ? 'secondary' : 'primary'}
        size={isLowScore ? buttonSize : 'large'}
        onPress={startAnotherSet}
      />
      <Button label="Back to topic" variant="secondary" size={buttonSize} onPress={onExit} />
    </>
  );

  return (
    <PracticeSummary set={set} title={title} message={message} hasNewStar={hasNewStar} footer={footer}>
      {hasNewStar && <StarCelebration starCount={progress.starCount} />}
      {!hasNewStar && !isShort && topic && <MasteryProgress title={topic.title} progress={progress} />}
    </PracticeSummary>
  );
}
