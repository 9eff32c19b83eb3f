import type { Topic } from '../../content/content-schema';
import { REVIEW_SET_SIZE } from '../../domain/review';
import type { UpNext } from '../../domain/up-next';
import type { ReviewStatus } from '../../store/selectors/review';
import { formatSetPosition } from '../practice/format-set-position';

/** The content of the teacher's speech bubble. */
export interface Suggestion {
  caption: string;
  title: string;
  buttonLabel: string;
  onPress: () => void;
}

interface SuggestionActions {
  openReview: () => void;
  openTopic: (topicId: string) => void;
}

/** Returns null when no review is offered and every topic has all its stars. */
export function getSuggestion(
  { isOffered, unfinishedSet }: ReviewStatus,
  upNext: UpNext<Topic> | null,
  { openReview, openTopic }: SuggestionActions,
): Suggestion | null {
  if (isOffered) {
    return {
      caption: 'Daily review',
      title: unfinishedSet ? formatSetPosition(unfinishedSet) : `${REVIEW_SET_SIZE} puzzles to remember`,
      buttonLabel: unfinishedSet ? 'Continue' : 'Review',
      onPress: openReview,
    };
  }
  if (!upNext) return null;
  return {
    caption: 'Up next',
    title: upNext.topic.title,
    buttonLabel: upNext.action === 'lesson' ? 'Start' : 'Continue',
    onPress: () => openTopic(upNext.topic.id),
  };
}
