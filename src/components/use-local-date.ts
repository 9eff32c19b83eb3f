import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate } from '../domain/statistics';

/** Polling also detects a change of the clock or the time zone, which a timeout until midnight would miss. */
const DATE_POLL_INTERVAL_MS = 60_000;

/** Returns the device's calendar date as YYYY-MM-DD, and updates when it changes. */
export function useLocalDate(): string {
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
