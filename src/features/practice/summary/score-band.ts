import type { SetSummary } from '../../../domain/practice-set';

const MAX_LOW_SCORE_FRACTION = 0.2;
const MIN_HIGH_SCORE_FRACTION = 0.8;

export type ScoreBand = 'low' | 'medium' | 'high' | 'perfect';

export const SCORE_BAND_TEXTS: Record<ScoreBand, { title: string; message: string }> = {
  low: { title: 'Good effort!', message: 'Tricky ones! The lesson can help.' },
  medium: { title: 'Nice work!', message: 'Every puzzle makes you stronger.' },
  high: { title: 'Great thinking!', message: 'You solved nearly all of them.' },
  perfect: { title: 'Perfect set!', message: 'You solved every puzzle.' },
};

export function getScoreBand({ correctCount, questionCount }: SetSummary): ScoreBand {
  const fraction = correctCount / questionCount;
  if (fraction === 1) return 'perfect';
  if (fraction >= MIN_HIGH_SCORE_FRACTION) return 'high';
  return fraction > MAX_LOW_SCORE_FRACTION ? 'medium' : 'low';
}
