import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';

import { catalog } from '../../content/catalog';
import type { Topic } from '../../content/content-schema';
import { getTopicProgress, type TopicProgress } from '../../domain/mastery';
import { isSetFinished } from '../../domain/practice-set';
import type { LessonProgress, SetScope, TemplateStats } from '../../domain/records';
import { findUpNext, type UpNext } from '../../domain/up-next';
import type { RootState } from '../root-reducer';

type CourseEntry = TopicProgress & { topic: Topic };

const UNKNOWN_TOPIC_PROGRESS = getTopicProgress([], {}, false);

export const selectTemplateStats = (state: RootState): TemplateStats => state.history.templateStats;

/** Undefined when the lesson has never been opened. */
export function selectLessonProgress(state: RootState, lessonId: string): LessonProgress | undefined {
  return state.lessonProgress[lessonId];
}

/** One entry for each topic, in course order. */
export const selectCourseProgress = createSelector(
  [selectTemplateStats, (state: RootState) => state.lessonProgress],
  (stats, lessonProgress): CourseEntry[] =>
    catalog.topics.map((topic) => {
      const lessonWatched = lessonProgress[topic.lessonId]?.watched ?? false;
      return { topic, ...getTopicProgress(topic.templateIds, stats, lessonWatched) };
    }),
);

const selectProgressByTopicId = createSelector(
  [selectCourseProgress],
  (course) => new Map(course.map((entry) => [entry.topic.id, entry])),
);

export function selectTopicProgress(state: RootState, topicId: string): TopicProgress {
  return selectProgressByTopicId(state).get(topicId) ?? UNKNOWN_TOPIC_PROGRESS;
}

export function selectUnitStarCount(state: RootState, unitId: string): number {
  return sumBy(selectCourseProgress(state), ({ topic, starCount }) =>
    topic.unitId === unitId ? starCount : 0,
  );
}

/** The stars of the topic, or of the whole course for any other scope. */
export function selectScopeStarCount(state: RootState, scope: SetScope): number {
  if (scope.kind === 'topic') return selectTopicProgress(state, scope.topicId).starCount;
  return sumBy(selectCourseProgress(state), ({ starCount }) => starCount);
}

/** The topic of the most recently started topic set, if that set is unfinished. */
function selectUnfinishedTopicId(state: RootState): string | null {
  const topicSets = Object.values(state.practice.sets).filter(({ scope }) => scope.kind === 'topic');
  // Insertion order is the start order. startedAt is not, after the clock is set back.
  const latestSet = topicSets.at(-1);
  return latestSet?.scope.kind === 'topic' && !isSetFinished(latestSet) ? latestSet.scope.topicId : null;
}

/** Null when every topic has all its stars. */
export const selectUpNext = createSelector(
  [selectCourseProgress, selectUnfinishedTopicId],
  (course, unfinishedTopicId): UpNext<Topic> | null => findUpNext(course, unfinishedTopicId),
);
