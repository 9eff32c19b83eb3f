import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MediaFailure } from '../../components/media-failure';
import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { REVIEW_SCOPE } from '../../domain/practice-set';
import { useAppSelector } from '../../store/hooks';
import { selectUpNext } from '../../store/selectors/progress';
import { useSetLauncher } from '../practice/use-set-launcher';
import { ReviewDoneCard } from '../review/review-done-card';
import { useReviewStatus } from '../review/use-review-status';
import { HomeHero, type HomeHeroProps } from './home-hero';
import { getSuggestion } from './suggestion';

/** What Home shows above the units: the teacher's suggestion and the state of the daily review. */
export function HomeIntro(heroProps: Omit<HomeHeroProps, 'suggestion'>): ReactElement {
  const navigate = useNavigate();
  const upNext = useAppSelector(selectUpNext, shallowEqual);
  const review = useReviewStatus();
  const { hasFailed: hasReviewFailed, launchSet: openReview } = useSetLauncher(REVIEW_SCOPE, () =>
    navigate.push('/practice'),
  );

  function openTopic(topicId: string): void {
    navigate.push(`/topic/${topicId}`);
  }

  return (
    <>
      <HomeHero {...heroProps} suggestion={getSuggestion(review, upNext, { openReview, openTopic })} />
      {hasReviewFailed && (
        <View style={styles.notice}>
          <MediaFailure layout="inline" onRetry={openReview} />
        </View>
      )}
      {review.isCompletedToday && !review.isOffered && (
        <View style={styles.notice}>
          <ReviewDoneCard isMoreDue={review.isDue} onOpenReview={openReview} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
});
