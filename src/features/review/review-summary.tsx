import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { StarCelebration } from '../../components/star-celebration';
import { REVIEW_SCOPE, summarizeSet } from '../../domain/practice-set';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectScopeStarCount } from '../../store/selectors/progress';
import { openSet } from '../../store/thunks/practice';
import { PracticeSummary } from '../practice/summary/practice-summary';
import { getScoreBand, SCORE_BAND_TEXTS } from '../practice/summary/score-band';
import type { SummaryProps } from '../practice/summary/summary-layout';
import { useViewport } from '../practice/use-viewport';
import { useReviewStatus } from './use-review-status';

export function ReviewSummary({ set, onExit }: SummaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const { buttonSize } = useViewport();
  const { isDue } = useReviewStatus();
  const starCount = useAppSelector((state) => selectScopeStarCount(state, REVIEW_SCOPE));
  const hasNewStar = starCount > set.initialStarCount;
  const scoreBand = getScoreBand(summarizeSet(set));
  const { message } = SCORE_BAND_TEXTS[scoreBand];

  function startAnotherSet(): void {
    if (!dispatch(openSet(REVIEW_SCOPE))) onExit();
  }

  const footer = (
    <>
      {isDue && (
        <Button label="Review more" variant="secondary" size={buttonSize} onPress={startAnotherSet} />
      )}
      <Button label="Go Home" icon="house-fill" onPress={onExit} />
    </>
  );

  return (
    <PracticeSummary
      set={set}
      title="Review done!"
      message={scoreBand === 'low' ? 'Tricky ones! We’ll try them again soon.' : message}
      hasNewStar={hasNewStar}
      footer={footer}
    >
      {hasNewStar && <StarCelebration />}
    </PracticeSummary>
  );
}
