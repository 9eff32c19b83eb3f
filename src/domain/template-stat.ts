import type { Attempt, TemplateStat, TemplateState, TemplateStats } from './records';

export const MASTERY_CORRECT_COUNT = 2;

export function getTemplateStat(stats: TemplateStats, templateId: string): TemplateStat {
  return (
    stats[templateId] ?? {
      templateId,
      tries: 0,
      correctCount: 0,
      consecutiveCorrectCount: 0,
      lastCorrect: null,
      lastAt: null,
      lastParams: null,
      state: 'new',
    }
  );
}

function getNextState(
  state: TemplateState,
  attempt: Attempt,
  consecutiveCorrectCount: number,
): TemplateState {
  if (!attempt.correct) return attempt.hintUsed ? 'struggling' : 'wrong';
  const isMastered = state === 'mastered' || consecutiveCorrectCount >= MASTERY_CORRECT_COUNT;
  return isMastered ? 'mastered' : 'learning';
}

export function updateTemplateStat(stat: TemplateStat, attempt: Attempt): TemplateStat {
  const consecutiveCorrectCount = attempt.correct && !attempt.hintUsed ? stat.consecutiveCorrectCount + 1 : 0;
  return {
    templateId: stat.templateId,
    tries: stat.tries + 1,
    correctCount: stat.correctCount + Number(attempt.correct),
    consecutiveCorrectCount,
    lastCorrect: attempt.correct,
    lastAt: attempt.answeredAt,
    lastParams: attempt.params,
    state: getNextState(stat.state, attempt, consecutiveCorrectCount),
  };
}
