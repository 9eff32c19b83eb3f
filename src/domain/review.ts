import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { clamp, difference, minBy, partition, range, sortBy } from 'es-toolkit';

import { getCyclicItem, getItem } from './lists';
import { getTemplateTopicId } from './practice-set';
import type { TemplateStat, TemplateStats } from './records';
import { MASTERY_CORRECT_COUNT } from './template-stat';

export const REVIEW_SET_SIZE = 5;
const MAX_MISSED_TEMPLATE_COUNT = 2;
/** A topic with this many selected templates ranks below every topic with fewer. */
const TOPIC_QUOTA = 2;
const UNMASTERED_INTERVAL_DAYS = 1;
/** Indexed by consecutiveCorrectCount - MASTERY_CORRECT_COUNT. */
const MASTERED_INTERVALS_DAYS = [3, 7, 21, 60];

type PractisedStat = TemplateStat & { lastAt: string };

function listPractisedStats(templateIds: readonly string[], stats: TemplateStats): PractisedStat[] {
  return templateIds.map((id) => stats[id]).filter((stat): stat is PractisedStat => Boolean(stat?.lastAt));
}

function getIntervalDays({ state, consecutiveCorrectCount }: TemplateStat): number {
  if (state !== 'mastered') return UNMASTERED_INTERVAL_DAYS;
  const maxIndex = MASTERED_INTERVALS_DAYS.length - 1;
  return getItem(
    MASTERED_INTERVALS_DAYS,
    clamp(consecutiveCorrectCount - MASTERY_CORRECT_COUNT, 0, maxIndex),
  );
}

/** In local calendar days: 0 on the due date, and negative before it. */
function countOverdueDays(stat: PractisedStat, currentDate: Date): number {
  return differenceInCalendarDays(currentDate, stat.lastAt) - getIntervalDays(stat);
}

/** `today` is a local date, as YYYY-MM-DD. */
export function isReviewDue(templateIds: readonly string[], stats: TemplateStats, today: string): boolean {
  const currentDate = parseISO(today);
  return listPractisedStats(templateIds, stats).some((stat) => countOverdueDays(stat, currentDate) >= 0);
}

/** Extends selectedIds to at most maxCount ids, in the order of rankedIds and subject to TOPIC_QUOTA. */
function extendSelection(selectedIds: string[], rankedIds: readonly string[], maxCount: number): string[] {
  if (selectedIds.length >= maxCount) return selectedIds;
  const nextId = minBy(difference(rankedIds, selectedIds), (candidateId) => {
    const topicId = getTemplateTopicId(candidateId);
    const selectedCount = selectedIds.filter((id) => getTemplateTopicId(id) === topicId).length;
    return selectedCount < TOPIC_QUOTA ? 0 : selectedCount;
  });
  if (nextId === undefined) return selectedIds;
  return extendSelection([...selectedIds, nextId], rankedIds, maxCount);
}

function listTemplateIds(stats: TemplateStat[]): string[] {
  return stats.map(({ templateId }) => templateId);
}

/**
 * Returns REVIEW_SET_SIZE template ids in the order they are asked, or none when nothing has been practised.
 * templateIds is in course order.
 */
export function selectReviewTemplateIds(
  templateIds: readonly string[],
  stats: TemplateStats,
  today: string,
): string[] {
  const currentDate = parseISO(today);
  const practised = sortBy(listPractisedStats(templateIds, stats), ['lastAt']);
  if (practised.length === 0) return [];

  const [missed, solved] = partition(practised, ({ state }) => state === 'wrong' || state === 'struggling');
  const scheduled = solved.map((stat) => ({ ...stat, daysUntilDue: -countOverdueDays(stat, currentDate) }));
  const [due, notDue] = partition(scheduled, ({ daysUntilDue }) => daysUntilDue <= 0);
  const practisedTopicIds = new Set(listTemplateIds(practised).map(getTemplateTopicId));
  const priorityGroups = [
    listTemplateIds(sortBy(due, ['daysUntilDue'])),
    listTemplateIds(notDue),
    listTemplateIds(missed),
    templateIds.filter((id) => practisedTopicIds.has(getTemplateTopicId(id))),
  ];

  let selectedIds = extendSelection([], listTemplateIds(missed), MAX_MISSED_TEMPLATE_COUNT);
  for (const rankedIds of priorityGroups) {
    selectedIds = extendSelection(selectedIds, rankedIds, REVIEW_SET_SIZE);
  }
  return range(REVIEW_SET_SIZE).map((index) => getCyclicItem(selectedIds, index));
}
