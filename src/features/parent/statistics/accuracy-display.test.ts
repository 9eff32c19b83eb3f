import { computeAccuracy } from '../../../domain/statistics';
import { getAccuracyTone } from './accuracy-display';

it.each([
  { correctCount: 0, attemptCount: 0, expectedTone: 'grey' },
  { correctCount: 0, attemptCount: 100, expectedTone: 'red' },
  { correctCount: 59, attemptCount: 100, expectedTone: 'red' },
  { correctCount: 60, attemptCount: 100, expectedTone: 'yellow' },
  { correctCount: 79, attemptCount: 100, expectedTone: 'yellow' },
  { correctCount: 80, attemptCount: 100, expectedTone: 'green' },
])(
  'returns $expectedTone for $correctCount of $attemptCount',
  ({ correctCount, attemptCount, expectedTone }) => {
    expect(getAccuracyTone(computeAccuracy(correctCount, attemptCount))).toBe(expectedTone);
  },
);
