import { computeAccuracy, findWeakestTopics, formatLocalDate, listDailyCounts } from './statistics';

it.each([
  [0, 0, null],
  [0, 4, 0],
  [1, 3, 33],
  [2, 3, 67],
  [29, 200, 15],
  [4, 4, 100],
])('computes the accuracy of %i in %i as %p', (correctCount, attemptCount, expectedPercent) => {
  expect(computeAccuracy(correctCount, attemptCount).accuracyPercent).toBe(expectedPercent);
});

it('changes the local date at local midnight', () => {
  const times = [new Date(2027, 0, 9, 23, 59, 59), new Date(2027, 0, 10, 0, 0, 0)];
  expect(times.map(formatLocalDate)).toEqual(['2027-01-09', '2027-01-10']);
});

describe('listDailyCounts', () => {
  it('spans today and the 13 days before', () => {
    const days = listDailyCounts({}, '2027-01-09');
    expect([days[0].localDate, days.at(-1).localDate]).toEqual(['2026-12-27', '2027-01-09']);
  });

  it('zero-fills and ignores dates outside the span', () => {
    const counts = { '2026-12-26': 9, '2026-12-27': 2, '2027-01-09': 5, '2027-01-10': 9 };
    const attemptCounts = listDailyCounts(counts, '2027-01-09').map(({ attemptCount }) => attemptCount);
    expect(attemptCounts).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5]);
  });
});

describe('findWeakestTopics', () => {
  it('requires at least 5 attempts', () => {
    expect(findWeakestTopics([computeAccuracy(0, 4), computeAccuracy(0, 5)])).toEqual([
      computeAccuracy(0, 5),
    ]);
  });

  it('requires an accuracy below 80%', () => {
    expect(findWeakestTopics([computeAccuracy(80, 100), computeAccuracy(79, 100)])).toEqual([
      computeAccuracy(79, 100),
    ]);
  });

  it('returns the 5 lowest in ascending order', () => {
    const entries = [70, 9, 50, 30, 60, 20].map((correctCount) => computeAccuracy(correctCount, 100));
    expect(findWeakestTopics(entries).map(({ accuracyPercent }) => accuracyPercent)).toEqual([
      9, 20, 30, 50, 60,
    ]);
  });
});
