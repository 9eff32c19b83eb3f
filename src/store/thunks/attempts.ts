import type { Attempt } from '../../domain/records';
import type { AppThunk } from '../root-reducer';
import { selectTopicStat } from '../selectors/topic-detail';

/** Logs the error and returns no attempts when the attempt log cannot be opened. */
function readAttempts(indexes: readonly number[]): AppThunk<Attempt[]> {
  return (_dispatch, _getState, attemptLog) => {
    try {
      return attemptLog.readAttempts(indexes);
    } catch (error) {
      console.warn(`Failed to read the attempts at indexes [${indexes}]: ${String(error)}`);
      return [];
    }
  };
}

/** Returns the topic's latest wrong attempts, newest first. It reads one key each and omits an unreadable one. */
export function readMissedAttempts(topicId: string): AppThunk<Attempt[]> {
  return (dispatch, getState) =>
    dispatch(readAttempts(selectTopicStat(getState(), topicId).missedAttemptIndexes)).reverse();
}

/** Returns undefined when the attempt is missing or unreadable. */
export function readAttempt(attemptIndex: number): AppThunk<Attempt | undefined> {
  return (dispatch) => dispatch(readAttempts([attemptIndex]))[0];
}

/** A failure is only logged, because the next write opens the log again and raises the notice. */
export function preloadAttemptLog(): AppThunk {
  return (_dispatch, _getState, { openLog }) => {
    try {
      openLog();
    } catch (error) {
      console.warn(`Failed to open the attempt log: ${String(error)}`);
    }
  };
}
