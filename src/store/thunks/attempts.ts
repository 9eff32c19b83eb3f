import type { Attempt } from '../../domain/records';
import type { AppThunk } from '../root-reducer';
import { selectTopicStat } from '../selectors/topic-detail';

/** Returns the topic's latest wrong attempts, newest first. It reads one key each and omits an unreadable one. */
export function readMissedAttempts(topicId: string): AppThunk<Attempt[]> {
  return (_dispatch, getState, { readAttempts }) =>
    readAttempts(selectTopicStat(getState(), topicId).missedAttemptIndexes).reverse();
}

/** Returns undefined when the attempt is missing or unreadable. */
export function readAttempt(attemptIndex: number): AppThunk<Attempt | undefined> {
  return (_dispatch, _getState, { readAttempts }) => readAttempts([attemptIndex])[0];
}
