import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';

import { catalog } from '../../content/catalog';
import type { Topic } from '../../content/content-schema';
import { EMPTY_TOPIC_STAT, type History } from '../../domain/history';
import { computeAccuracy, findWeakestTopics, listDailyCounts, type Accuracy } from '../../domain/statistics';
import type { RootState } from '../root-reducer';
import { selectCourseProgress } from './progress';

export interface Totals extends Accuracy {
  watchedLessonCount: number;
  lessonCount: number;
  coinsEarned: number;
}

export interface TopicAccuracy extends Accuracy {
  topic: Topic;
}

const selectTopicStats = (state: RootState): History['topicStats'] => state.history.topicStats;

/** Includes attempts on topics that are no longer in the catalog. */
export const selectTotals = createSelector(
  [selectTopicStats, selectCourseProgress, (state: RootState) => state.profile.coinsEarnedTotal],
  (topicStats, course, coinsEarned): Totals => {
    const correctCount = sumBy(Object.values(topicStats), (stat) => stat.correctCount);
    const attemptCount = sumBy(Object.values(topicStats), (stat) => stat.attemptCount);
    return {
      ...computeAccuracy(correctCount, attemptCount),
      watchedLessonCount: course.filter(({ lessonWatched }) => lessonWatched).length,
      lessonCount: course.length,
      coinsEarned,
    };
  },
);

/** One entry for each topic, in course order. */
export const selectTopicAccuracies = createSelector([selectTopicStats], (topicStats): TopicAccuracy[] =>
  catalog.topics.map((topic) => {
    const { correctCount, attemptCount } = topicStats[topic.id] ?? EMPTY_TOPIC_STAT;
    return { topic, ...computeAccuracy(correctCount, attemptCount) };
  }),
);

export const selectWeakestTopics = createSelector([selectTopicAccuracies], (accuracies): TopicAccuracy[] =>
  findWeakestTopics(accuracies),
);

/** Called as selectDailyCounts(state, formatLocalDate(now)). */
export const selectDailyCounts = createSelector(
  [(state: RootState) => state.history.dailyCounts, (_state: RootState, today: string) => today],
  listDailyCounts,
);
