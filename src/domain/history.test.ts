import { range } from 'es-toolkit';

import { createAttempt } from '../../test/fixtures/records';
import { buildHistory } from './history';
import { formatLocalDate } from './statistics';

const dailyAttempts = range(100).map((index) =>
  createAttempt({ index, localDate: formatLocalDate(new Date(2027, 0, 1 + index)) }),
);

it('counts attempts, correct answers and hints by topic', () => {
  const history = buildHistory([
    createAttempt({ index: 0, hintUsed: true }),
    createAttempt({ index: 1, topicId: 'words' }),
    createAttempt({ index: 2, correct: false }),
  ]);
  expect(history.topicStats.sums).toMatchObject({ attemptCount: 2, correctCount: 1, hintCount: 1 });
});

it('keeps the indexes of the 5 latest wrong attempts of a topic', () => {
  const history = buildHistory(range(14).map((index) => createAttempt({ index, correct: index % 2 === 1 })));
  expect(history.topicStats.sums.missedAttemptIndexes).toEqual([4, 6, 8, 10, 12]);
});

it('bounds dailyCounts to 60 dates', () => {
  expect(Object.keys(buildHistory(dailyAttempts).dailyCounts)).toHaveLength(60);
});

it('keeps the count of an earlier date after the clock is set back', () => {
  const history = buildHistory([...dailyAttempts, createAttempt({ index: 100, localDate: '2020-05-05' })]);
  expect(history.dailyCounts['2020-05-05']).toBe(1);
});
