import { getSetKey, isSetFinished } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import type { RootState } from '../root-reducer';
import { findActiveSet } from '../slices/practice';

/** The set on screen. When it exists at launch, the app was killed during the set and reopens it. */
export function selectActiveSet(state: RootState): PracticeSet | undefined {
  return findActiveSet(state.practice);
}

/** The set that "Continue" resumes. */
export function selectUnfinishedSet(state: RootState, topicId: string): PracticeSet | undefined {
  const set = state.practice.sets[getSetKey({ kind: 'topic', topicId })];
  return set && !isSetFinished(set) ? set : undefined;
}
