import { getSetKey, isChallenge, isSetFinished } from '../../domain/practice-set';
import type { PracticeSet, SetScope } from '../../domain/records';
import type { RootState } from '../root-reducer';
import { findActiveSet } from '../slices/practice';

/** The set on screen. When it exists at launch, the app was killed during the set and reopens it. */
export function selectActiveSet(state: RootState): PracticeSet | undefined {
  return findActiveSet(state.practice);
}

/** The set that "Continue" resumes. */
export function selectUnfinishedSet(state: RootState, scope: SetScope): PracticeSet | undefined {
  const set = state.practice.sets[getSetKey(scope)];
  return set && !isSetFinished(set) ? set : undefined;
}

/** A finished set is stored until any other set starts. */
export function selectFinishedSet(state: RootState, scope: SetScope): PracticeSet | undefined {
  const set = state.practice.sets[getSetKey(scope)];
  return set && isSetFinished(set) ? set : undefined;
}

export function selectIsInChallenge(state: RootState): boolean {
  return isChallenge(selectActiveSet(state));
}
