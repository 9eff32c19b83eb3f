import { MAX_STAR_COUNT, type TopicProgress } from './mastery';

export interface UpNext<Topic> {
  topic: Topic;
  action: 'continue' | 'lesson' | 'practise';
}

/**
 * Suggests, in this order: the topic of the unfinished set, the first topic that lacks its lesson or its first
 * star, the first topic that lacks any star. Returns null when the course is complete. `course` is in order.
 */
export function findUpNext<Topic extends { id: string }>(
  course: readonly (TopicProgress & { topic: Topic })[],
  unfinishedTopicId: string | null,
): UpNext<Topic> | null {
  const unfinished = course.find(({ topic }) => topic.id === unfinishedTopicId);
  if (unfinished) return { topic: unfinished.topic, action: 'continue' };

  const next =
    course.find(({ lessonWatched, starCount }) => !lessonWatched || starCount === 0) ??
    course.find(({ starCount }) => starCount < MAX_STAR_COUNT);
  if (!next) return null;
  return { topic: next.topic, action: next.lessonWatched ? 'practise' : 'lesson' };
}
