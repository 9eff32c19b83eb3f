import { partition, range, sortBy } from 'es-toolkit';

import { getCyclicItem } from './lists';
import { shuffleItems, type Random } from './random';
import type { TemplateState, TemplateStats } from './records';
import { getTemplateStat } from './template-stat';

const PRIORITY_BY_STATE: Record<TemplateState, number> = {
  wrong: 4,
  struggling: 3,
  new: 2,
  learning: 1,
  mastered: 0,
};

/**
 * Returns `count` templates in the order they are asked. `templates` is ordered from easy to hard.
 * Templates repeat when there are fewer than `count`.
 */
export function selectTemplates<Item extends { id: string }>(
  templates: readonly Item[],
  stats: TemplateStats,
  count: number,
  random: Random,
): Item[] {
  if (templates.length === 0) return [];
  const candidates = templates.map((template, difficulty) => {
    const { state, lastAt } = getTemplateStat(stats, template.id);
    return { template, difficulty, state, rank: -PRIORITY_BY_STATE[state], lastAt: lastAt ?? '' };
  });
  // sortBy is stable, so the shuffle breaks the remaining ties.
  const selected = sortBy(shuffleItems(candidates, random), ['rank', 'lastAt']).slice(0, count);
  const [untried, tried] = partition(selected, ({ state }) => state === 'new');
  const ordered = sortBy([...tried, ...sortBy(untried, ['difficulty'])], ['rank']);
  return range(count).map((index) => getCyclicItem(ordered, index).template);
}
