import { createReducer } from '@reduxjs/toolkit';

import { addAttempt, createHistory } from '../../domain/history';
import { attemptRecorded } from '../events';

export const historyReducer = createReducer(createHistory, (builder) => {
  builder.addCase(attemptRecorded, (history, { payload: attempt }) => addAttempt(history, attempt));
});
