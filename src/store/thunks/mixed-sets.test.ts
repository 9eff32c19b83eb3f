import '../../../test/mock-course';

import { createDisk, readStoredAttempts } from '../../../test/fixtures/disk';
import {
  answerQuestions,
  CHALLENGE_SCOPE,
  completeChallenge,
  submitCorrectAnswer,
} from '../../../test/fixtures/practice-actions';
import { TEMPLATE_LOADERS } from '../../../test/fixtures/templates';
import { REVIEW_SCOPE } from '../../domain/practice-set';
import { selectBestChallengeScore } from '../selectors/challenge';
import { selectActiveSet } from '../selectors/practice';
import { selectCoinBalance } from '../selectors/profile';
import { selectUpNext } from '../selectors/progress';
import { selectReviewStatus } from '../selectors/review';
import { selectTotals } from '../selectors/statistics';
import { hintOpened } from '../slices/practice';
import { createAppStore } from '../store';
import { openSet, openTopicSet } from './practice';

const FIVE_CORRECT = [true, true, true, true, true];

let disk;
let store;
const getActiveSet = () => selectActiveSet(store.getState());

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  disk = createDisk();
  store = createAppStore(disk);
});

describe('a challenge', () => {
  it('does not open for an unknown unit', () => {
    expect(store.dispatch(openSet({ kind: 'challenge', unitId: 'unknown' }))).toBe(false);
  });

  it('advances in the action that records the answer', () => {
    store.dispatch(openSet(CHALLENGE_SCOPE));
    submitCorrectAnswer(store);
    expect(getActiveSet().questionIndex).toBe(1);
  });

  it('ignores hintOpened', () => {
    store.dispatch(openSet(CHALLENGE_SCOPE));
    store.dispatch(hintOpened());
    submitCorrectAnswer(store);
    expect(readStoredAttempts(disk.image)).toMatchObject([{ hintUsed: false }]);
  });

  it('counts its answers in the totals', () => {
    completeChallenge(store, 7);
    expect(selectTotals(store.getState())).toMatchObject({
      attemptCount: 10,
      correctCount: 7,
      coinsEarned: 70,
    });
  });

  it.each([
    [9, 0],
    [10, 100],
  ])('after %i correct answers shows a balance of %i', (answerCount, expectedBalance) => {
    answerQuestions(store, Array(answerCount).fill(true), CHALLENGE_SCOPE);
    expect(selectCoinBalance(store.getState())).toBe(expectedBalance);
  });

  it('keeps the highest score', () => {
    for (const correctCount of [6, 8, 3]) completeChallenge(store, correctCount);
    expect(selectBestChallengeScore(store.getState(), 'unit')).toBe(8);
  });

  it('stores no score before the last answer', () => {
    answerQuestions(store, Array(9).fill(true), CHALLENGE_SCOPE);
    expect(selectBestChallengeScore(store.getState(), 'unit')).toBeUndefined();
  });

  it('keeps 10 questions when a topic fails to load', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    TEMPLATE_LOADERS.words.mockReturnValueOnce([]);
    store.dispatch(openSet(CHALLENGE_SCOPE));
    expect(getActiveSet().questions.filter(({ templateId }) => templateId !== 'words/parity')).toHaveLength(
      10,
    );
  });

  it('leaves the unfinished topic set as "Up next"', () => {
    store.dispatch(openTopicSet('words'));
    jest.advanceTimersByTime(1000);
    store.dispatch(openSet(CHALLENGE_SCOPE));
    expect(selectUpNext(store.getState())).toMatchObject({ topic: { id: 'words' }, action: 'continue' });
  });
});

describe('a review', () => {
  it('does not open without attempts', () => {
    expect(store.dispatch(openSet(REVIEW_SCOPE))).toBe(false);
  });

  it('loads only the topics that it asks', () => {
    answerQuestions(store, FIVE_CORRECT);
    TEMPLATE_LOADERS.words.mockClear();
    store.dispatch(openSet(REVIEW_SCOPE));
    expect(TEMPLATE_LOADERS.words).not.toHaveBeenCalled();
  });

  it.each([
    ['2027-01-20', false],
    ['2027-01-21', true],
  ])('completed on 2027-01-20 with more due sets isOffered on %s to %s', (today, isOffered) => {
    answerQuestions(store, FIVE_CORRECT);
    answerQuestions(store, [true]);
    jest.setSystemTime(new Date(2027, 0, 20, 12));
    answerQuestions(store, FIVE_CORRECT, REVIEW_SCOPE);
    expect(selectReviewStatus(store.getState(), today)).toMatchObject({ isDue: true, isOffered });
  });
});
