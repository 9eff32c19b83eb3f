import '../../../../test/mock-course';

import { screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { createAttempt } from '../../../../test/fixtures/records';
import { listRowLabels } from '../../../../test/list-row-labels';
import { openStatistics } from '../../../../test/parent-gate';
import { createProgressState } from '../../../../test/progress-state';
import { advanceTimers, createTestStore } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { formatLocalDate } from '../../../domain/statistics';
import { attemptRecorded } from '../../../store/events';

interface AttemptBatch {
  topicId: string;
  correctCount: number;
  attemptCount: number;
  dayOffset?: number;
}

function openWithAttempts(...batches: AttemptBatch[]) {
  const store = createTestStore();
  for (const { topicId, correctCount, attemptCount, dayOffset = 0 } of batches) {
    const localDate = formatLocalDate(subDays(new Date(), dayOffset));
    for (const batchIndex of range(attemptCount)) {
      const index = store.getState().history.attemptCount;
      const correct = batchIndex < correctCount;
      store.dispatch(
        attemptRecorded(createAttempt({ index, topicId, localDate, correct, coins: correct ? 10 : 0 })),
      );
    }
  }
  return openStatistics({ store });
}

describe('StatisticsScreen', () => {
  it('shows "No practice yet" without attempts', async () => {
    await openStatistics();

    expect(screen.getByRole('heading', { name: 'No practice yet' })).toBeOnTheScreen();
  });

  it('shows the watched lessons without attempts', async () => {
    await openStatistics({ state: createProgressState({ sums: { watched: true } }) });

    expect(listRowLabels('Totals')).toEqual([
      'Lessons watched: 1 of 3',
      'Questions answered: 0',
      'Accuracy: —',
      'Coins earned: 0',
    ]);
  });

  it('shows totals that match the attempts', async () => {
    await openWithAttempts(
      { topicId: 'sums', correctCount: 3, attemptCount: 5 },
      { topicId: 'words', correctCount: 1, attemptCount: 1 },
    );

    expect(listRowLabels('Totals')).toEqual([
      'Lessons watched: 0 of 3',
      'Questions answered: 6',
      'Accuracy: 67%',
      'Coins earned: 40',
    ]);
  });

  it('describes the accuracy of every topic in course order', async () => {
    await openWithAttempts(
      { topicId: 'pictures', correctCount: 0, attemptCount: 2 },
      { topicId: 'sums', correctCount: 3, attemptCount: 4 },
    );

    expect(listRowLabels('Accuracy by topic in Unit', 'button')).toEqual([
      'Topic sums, sums: 75%, 3 of 4 right',
      'Topic words, words: not practised',
      'Topic pictures, pictures: 0%, 0 of 2 right',
    ]);
  });

  it('shows "—" for a topic without attempts', async () => {
    await openWithAttempts({ topicId: 'sums', correctCount: 1, attemptCount: 1 });

    expect(screen.getByRole('button', { name: /^Topic words/ })).toHaveTextContent(/—/);
  });

  it('describes the count of each day in the line chart', async () => {
    await openWithAttempts(
      { topicId: 'sums', correctCount: 0, attemptCount: 4, dayOffset: 14 },
      { topicId: 'sums', correctCount: 0, attemptCount: 3, dayOffset: 13 },
      { topicId: 'sums', correctCount: 0, attemptCount: 2 },
    );

    expect(screen.getByRole('img', { name: /^Line chart/ })).toHaveAccessibleName(
      /\. \d+ \w+: 3, (\d+ \w+: 0, ){12}Today: 2$/,
    );
  });

  it('moves the line chart to the new day at midnight', async () => {
    await openWithAttempts({ topicId: 'sums', correctCount: 0, attemptCount: 2 });

    jest.setSystemTime(endOfDay(new Date()));
    await advanceTimers(60_000);

    expect(screen.getByRole('img', { name: /^Line chart/ })).toHaveAccessibleName(/: 2, Today: 0$/);
  });

  it('lists the weakest topics, lowest accuracy first', async () => {
    await openWithAttempts(
      { topicId: 'sums', correctCount: 3, attemptCount: 5 },
      { topicId: 'words', correctCount: 1, attemptCount: 5 },
      { topicId: 'pictures', correctCount: 4, attemptCount: 5 },
    );

    expect(listRowLabels('Weakest topics', 'button')).toEqual([
      'Topic words, words: 20%, 1 of 5 right',
      'Topic sums, sums: 60%, 3 of 5 right',
    ]);
  });

  it.each([
    { correctCount: 0, attemptCount: 4, expectedReason: 'Too early to tell' },
    { correctCount: 4, attemptCount: 5, expectedReason: 'No weak topics' },
  ])(
    'shows "$expectedReason" after $correctCount correct of $attemptCount attempts',
    async ({ expectedReason, ...counts }) => {
      await openWithAttempts({ topicId: 'sums', ...counts });

      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    },
  );

  it('is restored unlocked by Back from Settings', async () => {
    await openStatistics();

    await pressButton('Settings');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Statistics' })).toBeOnTheScreen();
  });
});
