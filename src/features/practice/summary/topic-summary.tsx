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
import { getScoreBand, SCORE_BAND_CONTENT } from './score-band';
import { MarkRow, ScoreBoard } from './score-board';
import { SummaryLayout, type SummaryProps } from './summary-layout';
import { SummaryPicture } from './summary-picture';

export function TopicSummary({ set, topicId, onExit }: SummaryProps & { topicId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { isShort } = useViewport();
  const topic = findTopic(topicId);
  const progress = useAppSelector((state) => selectTopicProgress(state, topicId));
  const summary = summarizeSet(set);
  const hasNewStar = progress.starCount > set.initialStarCount;
  const scoreBand = getScoreBand(summary);
  const { title, message, pose } = SCORE_BAND_CONTENT[scoreBand];
  const isLowScore = scoreBand === 'low';
  const isCelebrating = pose === 'cheer' || hasNewStar;

  function startAnotherSet(): void {
    if (!dispatch(openTopicSet(topicId))) onExit();
  }

  const secondarySize = isShort ? 'small' : 'large';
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
        size={isLowScore ? secondarySize : 'large'}
        onPress={startAnotherSet}
      />
      <Button label="Back to topic" variant="secondary" size={secondarySize} onPress={onExit} />
    </>
  );

  return (
    <SummaryLayout
      picture={<SummaryPicture pose={isCelebrating ? 'cheer' : pose} />}
      title={title}
      message={message}
      summary={summary}
      isCelebrating={isCelebrating}
      footer={footer}
    >
      {!isLowScore && <MarkRow questions={set.questions} />}
      <ScoreBoard summary={summary} />
      {hasNewStar && <StarCelebration starCount={progress.starCount} />}
      {!hasNewStar && !isShort && topic && <MasteryProgress title={topic.title} progress={progress} />}
    </SummaryLayout>
  );
}
