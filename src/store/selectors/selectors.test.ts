import '../../../test/mock-course';

import { createDisk } from '../../../test/fixtures/disk';
import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createAttempt } from '../../../test/fixtures/records';
import { attemptRecorded } from '../events';
import { lessonFinished } from '../slices/lesson-progress';
import { setExited } from '../slices/practice';
import { createAppStore } from '../store';
import { openTopicSet } from '../thunks/practice';
import { selectUpNext } from './progress';
import { selectDailyCounts, selectTopicAccuracies, selectTotals, selectWeakestTopics } from './statistics';

let store;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) });
  store = createAppStore(createDisk());
  store.dispatch(lessonFinished('sums'));
  answerQuestions(store, [true, true, true, false, false]);
});

it('totals lessons, attempts and coins', () => {
  expect(selectTotals(store.getState())).toEqual({
    watchedLessonCount: 1,
    lessonCount: 3,
    attemptCount: 5,
    correctCount: 3,
    accuracyPercent: 60,
    coinsEarned: 30,
  });
});

it('includes attempts of a removed topic in the totals', () => {
  store.dispatch(
    attemptRecorded(createAttempt({ index: 5, topicId: 'removed', templateId: 'removed/template' })),
  );
  expect(selectTotals(store.getState()).attemptCount).toBe(6);
});

it('gives a null accuracy to a topic without attempts', () => {
  expect(selectTopicAccuracies(store.getState()).map(({ accuracyPercent }) => accuracyPercent)).toEqual([
    60,
    null,
    null,
  ]);
});

it('lists a weak topic with its counts', () => {
  expect(selectWeakestTopics(store.getState())).toMatchObject([
    { topic: { id: 'sums' }, correctCount: 3, attemptCount: 5 },
  ]);
});

it('counts an answer after local midnight on the next day', () => {
  jest.setSystemTime(new Date(2027, 0, 10, 0, 1));
  answerQuestions(store, [true]);
  expect(selectDailyCounts(store.getState(), '2027-01-10').slice(-2)).toEqual([
    { localDate: '2027-01-09', attemptCount: 5 },
    { localDate: '2027-01-10', attemptCount: 1 },
  ]);
});

it('suggests the most recently started unfinished set', () => {
  store.dispatch(openTopicSet('pictures'));
  jest.advanceTimersByTime(1000);
  store.dispatch(openTopicSet('words'));
  store.dispatch(setExited());
  expect(selectUpNext(store.getState())).toMatchObject({ topic: { id: 'words' }, action: 'continue' });
});
