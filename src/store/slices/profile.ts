import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_NICKNAME } from '../../domain/nickname';
import type { Profile } from '../../domain/records';
import { attemptRecorded, certificateClaimed } from '../events';

type Settings = Pick<Profile, 'soundOn' | 'autoReadOn' | 'captionsOn'>;

const initialState: Profile = {
  nickname: DEFAULT_NICKNAME,
  soundOn: true,
  autoReadOn: false,
  captionsOn: true,
  coins: 0,
  coinsEarnedTotal: 0,
  createdAt: null,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileCreated(profile, { payload }: PayloadAction<{ nickname: string; createdAt: string }>) {
      Object.assign(profile, payload);
    },
    nicknameChanged(profile, { payload: nickname }: PayloadAction<string>) {
      profile.nickname = nickname;
    },
    settingsChanged(profile, { payload: settings }: PayloadAction<Partial<Settings>>) {
      Object.assign(profile, settings);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(attemptRecorded, (profile, { payload: attempt }) => {
      profile.coins += attempt.coins;
      profile.coinsEarnedTotal += attempt.coins;
    });
    builder.addCase(certificateClaimed, (profile, { payload: claim }) => {
      profile.coins -= claim.cost;
    });
  },
});

export const { profileCreated, nicknameChanged, settingsChanged } = profileSlice.actions;
