import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LessonProgress } from '../../domain/records';

interface LessonPosition {
  lessonId: string;
  positionSec: number;
  pausedCueId: string | null;
}

/** Keyed by lesson id. */
const initialState: Record<string, LessonProgress> = {};

function createLessonProgress(lessonId: string): LessonProgress {
  return { lessonId, watched: false, lastPositionSec: 0, pausedCueId: null, watchedAt: null };
}

export const lessonProgressSlice = createSlice({
  name: 'lessonProgress',
  initialState,
  reducers: {
    lessonPositionChanged(progressById, { payload }: PayloadAction<LessonPosition>) {
      // A player without a loaded source can report NaN or a negative time, which the schema rejects.
      if (!Number.isFinite(payload.positionSec) || payload.positionSec < 0) return;
      const progress = (progressById[payload.lessonId] ??= createLessonProgress(payload.lessonId));
      progress.lastPositionSec = payload.positionSec;
      progress.pausedCueId = payload.pausedCueId;
    },
    lessonFinished: {
      prepare: (lessonId: string) => ({ payload: { lessonId, finishedAt: new Date().toISOString() } }),
      reducer(progressById, { payload }: PayloadAction<{ lessonId: string; finishedAt: string }>) {
        const { lessonId, finishedAt } = payload;
        const watchedAt = progressById[lessonId]?.watchedAt ?? finishedAt;
        progressById[lessonId] = { ...createLessonProgress(lessonId), watched: true, watchedAt };
      },
    },
  },
});

export const { lessonPositionChanged, lessonFinished } = lessonProgressSlice.actions;
