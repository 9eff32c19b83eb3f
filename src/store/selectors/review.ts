import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../../content/catalog';
import { REVIEW_SCOPE } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { isReviewDue } from '../../domain/review';
import type { RootState } from '../root-reducer';
import { selectUnfinishedSet } from './practice';
import { selectTemplateStats } from './progress';

export interface ReviewStatus {
  unfinishedSet: PracticeSet | undefined;
  isDue: boolean;
  isCompletedToday: boolean;
  /** The review replaces "Up next" on Home. After one review, further due templates do not. */
  isOffered: boolean;
}

/** Called as selectReviewStatus(state, formatLocalDate(now)). Loads no templates. */
export const selectReviewStatus = createSelector(
  [
    selectTemplateStats,
    (state: RootState) => selectUnfinishedSet(state, REVIEW_SCOPE),
    (state: RootState) => state.history.lastReviewDate,
    (_state: RootState, today: string) => today,
  ],
  (stats, unfinishedSet, lastReviewDate, today): ReviewStatus => {
    const templateIds = catalog.topics.flatMap((topic) => topic.templateIds);
    const isDue = isReviewDue(templateIds, stats, today);
    const isCompletedToday = lastReviewDate === today;
    const isOffered = unfinishedSet !== undefined || (isDue && !isCompletedToday);
    return { unfinishedSet, isDue, isCompletedToday, isOffered };
  },
);
