import { shallowEqual } from 'react-redux';

import { useLocalDate } from '../../components/use-local-date';
import { useAppSelector } from '../../store/hooks';
import { selectReviewStatus, type ReviewStatus } from '../../store/selectors/review';

/** Also updates when the local date changes, in the foreground or the background. */
export function useReviewStatus(): ReviewStatus {
  const today = useLocalDate();
  return useAppSelector((state) => selectReviewStatus(state, today), shallowEqual);
}
