import { groupBy, range, sortBy } from 'es-toolkit';

import type { Medal } from '../art/medal-art';
import { getItem } from './lists';
import { getTemplateTopicId } from './practice-set';
import { shuffleItems, type Random } from './random';

export const CHALLENGE_SET_SIZE = 10;

interface MedalThreshold {
  medal: Medal;
  minCorrectCount: number;
}

/** Ascending. */
export const MEDAL_THRESHOLDS: readonly MedalThreshold[] = [
  { medal: 'bronze', minCorrectCount: 6 },
  { medal: 'silver', minCorrectCount: 8 },
  { medal: 'gold', minCorrectCount: 10 },
];

export function findMedal(correctCount: number): Medal | undefined {
  return MEDAL_THRESHOLDS.filter(({ minCorrectCount }) => correctCount >= minCorrectCount).at(-1)?.medal;
}

/** The lowest threshold that correctCount does not reach. */
export function findNextThreshold(correctCount: number): MedalThreshold | undefined {
  return MEDAL_THRESHOLDS.find(({ minCorrectCount }) => correctCount < minCorrectCount);
}

interface RatedTemplate {
  templateId: string;
  /** The relative position in its topic, in (0, 1). */
  difficulty: number;
}

/** Splits templateIds into `count` consecutive ranges, and draws one template from each. */
function sampleTopic(templateIds: string[], count: number, random: Random): RatedTemplate[] {
  return range(count).map((rangeIndex) => {
    const startIndex = Math.floor((rangeIndex * templateIds.length) / count);
    const endIndex = Math.floor(((rangeIndex + 1) * templateIds.length) / count);
    const index = random.drawInteger(startIndex, Math.max(startIndex, endIndex - 1));
    return { templateId: getItem(templateIds, index), difficulty: (index + 0.5) / templateIds.length };
  });
}

/**
 * Returns CHALLENGE_SET_SIZE template ids from easy to hard, divided evenly among the topics.
 * templateIds lists each topic's templates from easy to hard.
 */
export function selectChallengeTemplateIds(templateIds: readonly string[], random: Random): string[] {
  const topicGroups = shuffleItems(Object.values(groupBy(templateIds, getTemplateTopicId)), random);
  const selected = topicGroups.flatMap((topicTemplateIds, topicIndex) => {
    // The first CHALLENGE_SET_SIZE % topicGroups.length topics get one more question than the others.
    const questionCount = Math.ceil((CHALLENGE_SET_SIZE - topicIndex) / topicGroups.length);
    return sampleTopic(topicTemplateIds, questionCount, random);
  });
  return sortBy(selected, ['difficulty']).map(({ templateId }) => templateId);
}
