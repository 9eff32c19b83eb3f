import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { StarCelebration } from '../../components/star-celebration';
import { REVIEW_SCOPE, summarizeSet } from '../../domain/practice-set';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectScopeStarCount } from '../../store/selectors/progress';
import { openSet } from '../../store/thunks/practice';
import { getScoreBand, SCORE_BAND_CONTENT } from '../practice/summary/score-band';
import { MarkRow, ScoreBoard } from '../practice/summary/score-board';
import { SummaryLayout, type SummaryProps } from '../practice/summary/summary-layout';
import { SummaryPicture } from '../practice/summary/summary-picture';
import { useViewport } from '../practice/use-viewport';
import { useReviewStatus } from './use-review-status';

export function ReviewSummary({ set, onExit }: SummaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useViewport();
  const { isDue } = useReviewStatus();
  const starCount = useAppSelector((state) => selectScopeStarCount(state, REVIEW_SCOPE));
  const summary = summarizeSet(set);
  const hasNewStar = starCount > set.initialStarCount;
  const scoreBand = getScoreBand(summary);
  const { message, pose } = SCORE_BAND_CONTENT[scoreBand];
  const isCelebrating = pose === 'cheer' || hasNewStar;

  function startAnotherSet(): void {
    if (!dispatch(openSet(REVIEW_SCOPE))) onExit();
  }

  const footer = (
    <>
      {isDue && (
        <Button
          label="Review more"
          variant="secondary"
          size={isShort ? 'small' : 'large'}
          onPress={startAnotherSet}
        />
      )}
      <Button label="Go Home" icon="house-fill" onPress={onExit} />
    </>
  );

  return (
    <SummaryLayout
      picture={<SummaryPicture pose={isCelebrating ? 'cheer' : pose} />}
      title="Review done!"
      message={scoreBand === 'low' ? 'Tricky ones! We’ll try them again soon.' : message}
      summary={summary}
      isCelebrating={isCelebrating}
      footer={footer}
    >
      {scoreBand !== 'low' && <MarkRow questions={set.questions} />}
      <ScoreBoard summary={summary} />
      {hasNewStar && <StarCelebration />}
    </SummaryLayout>
  );
}
