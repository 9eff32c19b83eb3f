import type { PracticeSet } from '../../domain/records';

export function formatSetPosition({
  questionIndex,
  questions,
}: Pick<PracticeSet, 'questionIndex' | 'questions'>): string {
  return `Question ${questionIndex + 1} of ${questions.length}`;
}
