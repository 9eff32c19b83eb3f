import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union, without } from 'es-toolkit';

export type Notice = 'unavailable-storage' | 'unreadable-storage' | 'failed-write' | 'newer-version';

/** Oldest first. Notices are not persisted. */
const initialState: Notice[] = [];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeRaised: (notices, { payload: notice }: PayloadAction<Notice>) => union(notices, [notice]),
    noticeDismissed: (notices, { payload: notice }: PayloadAction<Notice>) => without(notices, notice),
  },
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;
