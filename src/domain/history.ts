import type { Attempt, TemplateStats, TopicStat } from './records';
import { getTemplateStat, updateTemplateStat } from './template-stat';

const MAX_STORED_DAY_COUNT = 60;
const MAX_MISSED_ATTEMPT_COUNT = 5;

/** Aggregates of all attempts. Its size is bounded by the course, not by the number of attempts. */
export interface History {
  /** The index of the next attempt. */
  attemptCount: number;
  templateStats: TemplateStats;
  /** Keyed by topic id. */
  topicStats: Record<string, TopicStat>;
  /** Attempt counts, keyed by Attempt.localDate. */
  dailyCounts: Record<string, number>;
  /** The highest correctCount of a completed challenge, keyed by unit id. */
  bestChallengeScores: Record<string, number>;
  /** The local date on which a review was last completed. */
  lastReviewDate: string | null;
}

export const EMPTY_TOPIC_STAT: TopicStat = {
  attemptCount: 0,
  correctCount: 0,
  hintCount: 0,
  missedAttemptIndexes: [],
};

export function createHistory(): History {
  return {
    attemptCount: 0,
    templateStats: {},
    topicStats: {},
    dailyCounts: {},
    bestChallengeScores: {},
    lastReviewDate: null,
  };
}

/** Copies everything that addAttempt mutates. */
export function copyHistory(history: History): History {
  return {
    ...history,
    templateStats: { ...history.templateStats },
    topicStats: { ...history.topicStats },
    dailyCounts: { ...history.dailyCounts },
    bestChallengeScores: { ...history.bestChallengeScores },
  };
}

function updateTopicStat(stat: TopicStat, attempt: Attempt): TopicStat {
  return {
    attemptCount: stat.attemptCount + 1,
    correctCount: stat.correctCount + Number(attempt.correct),
    hintCount: stat.hintCount + Number(attempt.hintUsed),
    missedAttemptIndexes: attempt.correct
      ? stat.missedAttemptIndexes
      : [...stat.missedAttemptIndexes, attempt.index].slice(-MAX_MISSED_ATTEMPT_COUNT),
  };
}

function addCompletedSet(history: History, { completedSet, localDate }: Attempt): void {
  if (!completedSet) return;
  const { scope, correctCount } = completedSet;
  if (scope.kind === 'review') history.lastReviewDate = localDate;
  if (scope.kind === 'challenge') {
    const bestScore = history.bestChallengeScores[scope.unitId] ?? 0;
    history.bestChallengeScores[scope.unitId] = Math.max(bestScore, correctCount);
  }
}

/** Mutates history and its records, but no TemplateStat or TopicStat. */
export function addAttempt(history: History, attempt: Attempt): void {
  const { templateStats, topicStats, dailyCounts } = history;
  const { templateId, topicId, localDate } = attempt;
  history.attemptCount = attempt.index + 1;
  templateStats[templateId] = updateTemplateStat(getTemplateStat(templateStats, templateId), attempt);
  topicStats[topicId] = updateTopicStat(topicStats[topicId] ?? EMPTY_TOPIC_STAT, attempt);
  addCompletedSet(history, attempt);
  dailyCounts[localDate] = (dailyCounts[localDate] ?? 0) + 1;
  const isNewDate = dailyCounts[localDate] === 1;
  if (isNewDate) {
    // Evicts in insertion order, not date order, so that dates after a clock is set back are kept.
    history.dailyCounts = Object.fromEntries(Object.entries(dailyCounts).slice(-MAX_STORED_DAY_COUNT));
  }
}

/** `attempts` is ordered by index. */
export function buildHistory(attempts: readonly Attempt[]): History {
  const history = createHistory();
  for (const attempt of attempts) addAttempt(history, attempt);
  return history;
}
