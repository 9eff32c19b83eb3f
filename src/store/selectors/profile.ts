import { sumBy } from 'es-toolkit';

import { isChallenge, isSetFinished, summarizeSet } from '../../domain/practice-set';
import type { RootState } from '../root-reducer';

export const selectIsFirstRun = (state: RootState): boolean => state.profile.createdAt === null;
export const selectNickname = (state: RootState): string => state.profile.nickname;
export const selectSoundOn = (state: RootState): boolean => state.profile.soundOn;
export const selectAutoReadOn = (state: RootState): boolean => state.profile.autoReadOn;
export const selectCaptionsOn = (state: RootState): boolean => state.profile.captionsOn;

/** Excludes the coins of unfinished challenges, which would reveal their results. */
export function selectCoinBalance({ profile, practice }: RootState): number {
  const unfinishedChallenges = Object.values(practice.sets).filter(
    (set) => isChallenge(set) && !isSetFinished(set),
  );
  return Math.max(0, profile.coins - sumBy(unfinishedChallenges, (set) => summarizeSet(set).coins));
}
