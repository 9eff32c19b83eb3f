import { capitalize } from 'es-toolkit';

import type { Medal } from '../../art/medal-art';
import type { Unit } from '../../content/content-schema';
import { findMedal, findNextThreshold } from '../../domain/challenge';

export function formatChallengeTitle(unit: Unit): string {
  return `Unit ${unit.order} Challenge`;
}

export function formatMedal(medal: Medal): string {
  return `${capitalize(medal)} medal`;
}

export function getIntroMessage(bestScore: number | undefined, hasUnfinishedSet: boolean): string {
  if (hasUnfinishedSet) return 'Let’s finish your challenge!';
  if (bestScore === undefined) return 'Show what you know. Can you win a medal?';
  const next = findNextThreshold(bestScore);
  if (!next) return 'You won gold! Play again for fresh puzzles.';
  const medal = findMedal(bestScore);
  return medal ? `You won ${medal}! Can you win ${next.medal}?` : 'Ready for another try? You can do it!';
}

export function getScoreText(correctCount: number): { title: string; message: string } {
  const medal = findMedal(correctCount);
  const next = findNextThreshold(correctCount);
  return {
    title: medal ? `${formatMedal(medal)}!` : 'Good effort!',
    message: next ? `Get ${next.minCorrectCount} right for ${next.medal}.` : 'You solved every puzzle.',
  };
}
