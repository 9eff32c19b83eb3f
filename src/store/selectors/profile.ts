import type { RootState } from '../root-reducer';

export const selectIsFirstRun = (state: RootState): boolean => state.profile.createdAt === null;
export const selectNickname = (state: RootState): string => state.profile.nickname;
export const selectSoundOn = (state: RootState): boolean => state.profile.soundOn;
export const selectAutoReadOn = (state: RootState): boolean => state.profile.autoReadOn;
export const selectCaptionsOn = (state: RootState): boolean => state.profile.captionsOn;
export const selectCoinBalance = (state: RootState): number => state.profile.coins;
