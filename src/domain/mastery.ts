import type { TemplateStats } from './records';

export const MAX_STAR_COUNT = 3;

export interface TopicProgress {
  lessonWatched: boolean;
  templateCount: number;
  masteredCount: number;
  /** An integer in [0, MAX_STAR_COUNT]. */
  starCount: number;
}

function countStars(masteredCount: number, templateCount: number, lessonWatched: boolean): number {
  if (templateCount === 0) return 0;
  const masteredThirds = Math.floor((MAX_STAR_COUNT * masteredCount) / templateCount);
  return lessonWatched ? masteredThirds : Math.min(masteredThirds, MAX_STAR_COUNT - 1);
}

export function getTopicProgress(
  templateIds: readonly string[],
  stats: TemplateStats,
  lessonWatched: boolean,
): TopicProgress {
  const templateCount = templateIds.length;
  const masteredCount = templateIds.filter((templateId) => stats[templateId]?.state === 'mastered').length;
  const starCount = countStars(masteredCount, templateCount, lessonWatched);
  return { lessonWatched, templateCount, masteredCount, starCount };
}
