import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatLocalDate } from '../../domain/statistics';
import { useAppSelector } from '../../store/hooks';
import { selectReviewStatus, type ReviewStatus } from '../../store/selectors/review';

/** Polling also detects a change of the clock or the time zone, which a timeout until midnight would miss. */
const DATE_POLL_INTERVAL_MS = 60_000;

function useLocalDate(): string {
  const [localDate, setLocalDate] = useState(() => formatLocalDate(new Date()));
  useEffect(() => {
    const updateDate = (): void => setLocalDate(formatLocalDate(new Date()));
    const intervalId = setInterval(updateDate, DATE_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateDate);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
  return localDate;
}

/** Also updates when the local date changes, in the foreground or the background. */
export function useReviewStatus(): ReviewStatus {
  const today = useLocalDate();
  return useAppSelector((state) => selectReviewStatus(state, today), shallowEqual);
}
