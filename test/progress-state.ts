import { catalog } from '../src/content/catalog';
import { createTemplateStats } from './fixtures/records';

interface TopicSeed {
  /** The first masteredCount templates are mastered. */
  masteredCount?: number;
  watched?: boolean;
  lastPositionSec?: number;
}

/** Returns the `state` option of renderApp for the given progress of each topic. */
export function createProgressState(seedsByTopicId: Record<string, TopicSeed>) {
  const topics = catalog.topics.filter(({ id }) => id in seedsByTopicId);
  const masteredIds = topics.flatMap(({ id, templateIds }) =>
    templateIds.slice(0, seedsByTopicId[id].masteredCount ?? 0),
  );
  const lessonEntries = topics.map(({ id, lessonId }) => {
    const { watched = false, lastPositionSec = 0 } = seedsByTopicId[id];
    return [lessonId, { lessonId, watched, lastPositionSec, pausedCueId: null, watchedAt: null }];
  });
  const templateStats = createTemplateStats(
    Object.fromEntries(masteredIds.map((id) => [id, { state: 'mastered' }])),
  );
  return { history: { templateStats }, lessonProgress: Object.fromEntries(lessonEntries) };
}
