import type { TeacherPose } from '../../../art/teacher-parts/teacher-types';
import type { SetSummary } from '../../../domain/practice-set';

const MAX_LOW_SCORE_FRACTION = 0.2;
const MIN_HIGH_SCORE_FRACTION = 0.8;

export type ScoreBand = 'low' | 'medium' | 'high' | 'perfect';

export const SCORE_BAND_CONTENT: Record<ScoreBand, { title: string; message: string; pose: TeacherPose }> = {
  low: { title: 'Good effort!', message: 'Tricky ones! The lesson can help.', pose: 'wave' },
  medium: { title: 'Nice work!', message: 'Every puzzle makes you stronger.', pose: 'wave' },
  high: { title: 'Great thinking!', message: 'You solved nearly all of them.', pose: 'cheer' },
  perfect: { title: 'Perfect set!', message: 'You solved every puzzle.', pose: 'cheer' },
};

export function getScoreBand({ correctCount, questionCount }: SetSummary): ScoreBand {
  const fraction = correctCount / questionCount;
  if (fraction === 1) return 'perfect';
  if (fraction >= MIN_HIGH_SCORE_FRACTION) return 'high';
  return fraction > MAX_LOW_SCORE_FRACTION ? 'medium' : 'low';
}
