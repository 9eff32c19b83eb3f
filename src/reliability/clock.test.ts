import '../../test/mock-course';

import { runInThisContext } from 'node:vm';

import { createDisk } from '../../test/fixtures/disk';
import { answerQuestions } from '../../test/fixtures/practice-actions';
import { REVIEW_SCOPE } from '../domain/practice-set';
import { formatLocalDate } from '../domain/statistics';
import { selectUpNext } from '../store/selectors/progress';
import { selectReviewStatus } from '../store/selectors/review';
import { selectDailyCounts } from '../store/selectors/statistics';
import { createAppStore } from '../store/store';
import { openTopicSet } from '../store/thunks/practice';

jest.useFakeTimers();

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

let disk;
let store;

/** Jest's process.env is a copy, and only the original changes the time zone of Date. */
function setTimeZone(timeZone: string) {
  runInThisContext('process.env').TZ = timeZone;
}

/** A timestamp without an offset is in the current time zone. */
function setClock(timestamp: string) {
  jest.setSystemTime(new Date(timestamp));
}

function answerAt(timestamp: string) {
  setClock(timestamp);
  answerQuestions(store, [true]);
}

/** Returns the last dayCount days of the chart after a relaunch. */
function readChart(dayCount: number) {
  const days = selectDailyCounts(createAppStore(disk).getState(), formatLocalDate(new Date()));
  return days.slice(-dayCount).map(({ localDate, attemptCount }) => `${localDate}: ${attemptCount}`);
}

function isReviewOfferedAt(timestamp: string) {
  setClock(timestamp);
  return selectReviewStatus(createAppStore(disk).getState(), formatLocalDate(new Date())).isOffered;
}

beforeEach(() => {
  setTimeZone('America/Toronto');
  disk = createDisk();
  store = createAppStore(disk);
});

afterAll(() => setTimeZone(INITIAL_TIME_ZONE));

describe('at midnight', () => {
  it('counts the answers of one set on two dates', () => {
    answerAt('2027-01-09T23:59:59');
    answerAt('2027-01-10T00:00:00');
    expect(readChart(2)).toEqual(['2027-01-09: 1', '2027-01-10: 1']);
  });

  it('counts a review for the date of its last answer', () => {
    answerAt('2027-01-08T10:00');
    setClock('2027-01-09T23:59');
    answerQuestions(store, [true, true, true, true], REVIEW_SCOPE);
    setClock('2027-01-10T00:01');
    answerQuestions(store, [true], REVIEW_SCOPE);
    expect(['2027-01-10T23:59', '2027-01-11T00:00'].map(isReviewOfferedAt)).toEqual([false, true]);
  });
});

describe('after the clock is set back', () => {
  beforeEach(() => {
    answerAt('2030-06-01T10:00');
    answerQuestions(store, Array(5).fill(true), REVIEW_SCOPE);
  });

  it.each(['2030-06-01T09:00', '2027-01-09T10:00', '1970-01-01T00:00Z'])(
    'saves an answer at %s',
    (timestamp) => {
      answerAt(timestamp);
      expect(createAppStore(disk).getState()).toMatchObject({
        profile: { coins: 70 },
        history: { attemptCount: 7 },
        notices: [],
      });
    },
  );

  it('ends the chart on the current date', () => {
    answerAt('2027-01-09T10:00');
    expect(readChart(1)).toEqual(['2027-01-09: 1']);
  });

  it('offers a review on the day after a wrong answer', () => {
    setClock('2027-01-09T10:00');
    answerQuestions(store, [false]);
    expect(isReviewOfferedAt('2027-01-10T10:00')).toBe(true);
  });

  it('suggests the set that was started last', () => {
    setClock('2027-01-09T10:00');
    store.dispatch(openTopicSet('words'));
    expect(selectUpNext(createAppStore(disk).getState()).topic.id).toBe('words');
  });
});

describe('after a change of time zone', () => {
  beforeEach(() => {
    answerAt('2027-01-09T20:00');
    setTimeZone('Asia/Tokyo');
    answerQuestions(store, [true]);
  });

  it('keeps the local date of each answer', () => {
    expect(readChart(2)).toEqual(['2027-01-09: 1', '2027-01-10: 1']);
  });

  it('keeps the local date of each answer in a rebuild', () => {
    disk.image.state.snapshot = '';
    expect(readChart(2)).toEqual(['2027-01-09: 1', '2027-01-10: 1']);
  });

  it('adds to a date that repeats', () => {
    setTimeZone('Pacific/Honolulu');
    answerQuestions(store, [true]);
    expect(readChart(1)).toEqual(['2027-01-09: 2']);
  });
});

describe.each([
  ['a day of 23 hours', 'America/Toronto', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['a day of 25 hours', 'America/Toronto', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['a day that starts at 01:00', 'America/Havana', ['2027-03-13', '2027-03-14', '2027-03-15']],
])('when daylight saving time makes %s', (_description, timeZone, dates) => {
  const [, transitionDate, nextDate] = dates;

  beforeEach(() => setTimeZone(timeZone));

  it('charts each date once', () => {
    for (const date of dates) {
      answerAt(`${date}T00:00`);
      answerAt(`${date}T23:59`);
    }
    expect(readChart(3)).toEqual(dates.map((date) => `${date}: 2`));
  });

  it('offers the review from the next midnight', () => {
    answerAt(`${transitionDate}T00:00`);
    expect([`${transitionDate}T23:59`, `${nextDate}T00:00`].map(isReviewOfferedAt)).toEqual([false, true]);
  });
});
