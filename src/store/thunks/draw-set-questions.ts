import { catalog } from '../../content/catalog';
import { loadTemplate, loadTopicTemplates } from '../../content/templates';
import { selectChallengeTemplateIds } from '../../domain/challenge';
import { drawFromSource, drawQuestions } from '../../domain/draw-questions';
import { TOPIC_SET_SIZE } from '../../domain/practice-set';
import type { SetQuestion, SetScope, TemplateStats } from '../../domain/records';
import { selectReviewTemplateIds } from '../../domain/review';
import { formatLocalDate } from '../../domain/statistics';
import { createSeededRandom } from '../seeded-random';

/** Returns the questions of a new set, or none when scope has no working template. */
export function drawSetQuestions(scope: SetScope, stats: TemplateStats): SetQuestion[] {
  const random = createSeededRandom();
  if (scope.kind === 'topic') {
    return drawQuestions(loadTopicTemplates(scope.topicId), stats, TOPIC_SET_SIZE, random);
  }

  function selectIds(candidateIds: readonly string[]): string[] {
    return scope.kind === 'review'
      ? selectReviewTemplateIds(candidateIds, stats, formatLocalDate(new Date()))
      : selectChallengeTemplateIds(candidateIds, random);
  }

  const topics = catalog.topics.filter(({ unitId }) => scope.kind === 'review' || unitId === scope.unitId);
  const templateIds = topics.flatMap((topic) => topic.templateIds);
  return drawFromSource({ templateIds, selectIds, loadTemplate }, stats, random);
}
