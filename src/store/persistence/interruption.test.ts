import '../../../test/mock-course';

import { deepStrictEqual } from 'node:assert';

import { range, sum, sumBy } from 'es-toolkit';

import { createDisk, readStoredAttempts } from '../../../test/fixtures/disk';
import {
  answerQuestions,
  CHALLENGE_SCOPE,
  submitCorrectAnswer,
  WRONG_NUMBER,
} from '../../../test/fixtures/practice-actions';
import { findCurrentQuestion, REVIEW_SCOPE } from '../../domain/practice-set';
import { createRandom } from '../../domain/random';
import { progressReset } from '../events';
import { selectActiveSet } from '../selectors/practice';
import { lessonFinished } from '../slices/lesson-progress';
import { noticeDismissed } from '../slices/notices';
import { hintOpened, resultDismissed, setExited } from '../slices/practice';
import { settingsChanged } from '../slices/profile';
import { createAppStore } from '../store';
import { exchangeCertificate } from '../thunks/certificates';
import { giveUpQuestion, openSet, openTopicSet, submitAnswer } from '../thunks/practice';

const SEQUENCE_LENGTH = 12;
const SCOPES = [{ kind: 'topic', topicId: 'sums' }, REVIEW_SCOPE, CHALLENGE_SCOPE];

/** Dispatches one action that the current phase of the set allows. */
function dispatchRandomAction(store, random) {
  const question = findCurrentQuestion(selectActiveSet(store.getState()));
  if (!question) return store.dispatch(openSet(SCOPES[random.drawInteger(0, SCOPES.length - 1)]));
  if (question.result) return store.dispatch(resultDismissed());
  if (random.drawInteger(0, 2) === 0) return submitCorrectAnswer(store);
  const actions = [
    submitAnswer(WRONG_NUMBER),
    hintOpened(),
    giveUpQuestion(),
    setExited(),
    exchangeCertificate({ id: 'cheap', cost: 5 }),
    exchangeCertificate({ id: 'expensive', cost: 20 }),
    lessonFinished('sums'),
    progressReset(),
  ];
  return store.dispatch(actions[random.drawInteger(0, actions.length - 1)]);
}

/** Uses node:assert, which is faster than expect over tens of thousands of calls. */
function assertStateMatchesAttempts({ profile, claims, history }, attempts) {
  const coinsEarned = sumBy(attempts, ({ coins }) => coins);
  const topicStats = Object.values(history.topicStats);
  deepStrictEqual(profile.coinsEarnedTotal, coinsEarned);
  deepStrictEqual(profile.coins, coinsEarned - sumBy(Object.values(claims), ({ cost }) => cost));
  deepStrictEqual(
    sumBy(topicStats, (stat) => stat.attemptCount),
    attempts.length,
  );
  deepStrictEqual(
    sumBy(topicStats, (stat) => stat.correctCount),
    attempts.filter(({ correct }) => correct).length,
  );
  deepStrictEqual(
    sumBy(Object.values(history.templateStats), ({ tries }) => tries),
    attempts.length,
  );
  deepStrictEqual(sum(Object.values(history.dailyCounts)), attempts.length);
}

/** Returns an array that receives a copy of the disk and the in-memory state after each write. */
function recordKills(disk, store) {
  const kills = [];
  disk.onWrite = () => kills.push({ killedDisk: createDisk(disk.image), expectedState: store.getState() });
  return kills;
}

it('relaunches into the in-memory state after a kill at each write of 1,000 random sequences', () => {
  let killCount = 0;
  for (const seed of range(1000)) {
    const random = createRandom(seed);
    const disk = createDisk();
    const store = createAppStore(disk);
    const kills = recordKills(disk, store);
    range(SEQUENCE_LENGTH).forEach(() => dispatchRandomAction(store, random));

    for (const { killedDisk, expectedState } of kills) {
      const relaunchedState = createAppStore(killedDisk).getState();
      deepStrictEqual({ seed, ...relaunchedState }, { seed, ...expectedState });
      assertStateMatchesAttempts(relaunchedState, readStoredAttempts(killedDisk.image));
    }
    killCount += kills.length;
  }
  expect(killCount).toBeGreaterThan(1000 * SEQUENCE_LENGTH);
});

it('keeps the medal after a kill at each write of the last challenge answer', () => {
  const disk = createDisk();
  const store = createAppStore(disk);
  answerQuestions(store, Array(9).fill(true), CHALLENGE_SCOPE);
  const kills = recordKills(disk, store);
  submitCorrectAnswer(store);

  const scores = kills.map(
    ({ killedDisk }) => createAppStore(killedDisk).getState().history.bestChallengeScores.unit,
  );
  expect(scores).toEqual([10, 10, 10, 10]);
});

it('relaunches into the in-memory state after a kill at each write of a challenge and a review', () => {
  const disk = createDisk();
  const store = createAppStore(disk);
  const kills = recordKills(disk, store);
  answerQuestions(store, Array(10).fill(true), CHALLENGE_SCOPE);
  answerQuestions(store, [true, false, true, true, false], REVIEW_SCOPE);

  const relaunchedStates = kills.map(({ killedDisk }) => createAppStore(killedDisk).getState());
  expect(relaunchedStates).toEqual(kills.map(({ expectedState }) => expectedState));
});

describe('with failing writes', () => {
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  function runWithRandomFailures(seed) {
    const random = createRandom(seed);
    const disk = createDisk();
    const store = createAppStore(disk);
    disk.shouldFailWrite = () => random.drawInteger(0, 2) === 0;
    range(2 * SEQUENCE_LENGTH).forEach(() => dispatchRandomAction(store, random));
    disk.shouldFailWrite = () => false;
    return { disk, store };
  }

  it('stores everything in memory on the next successful change', () => {
    for (const { disk, store } of range(100).map(runWithRandomFailures)) {
      store.dispatch(settingsChanged({ soundOn: false }));
      expect(createAppStore(disk).getState()).toEqual(store.getState());
      assertStateMatchesAttempts(store.getState(), readStoredAttempts(disk.image));
    }
  });

  it('relaunches into a consistent state without a successful change', () => {
    for (const { disk } of range(100).map(runWithRandomFailures)) {
      const state = createAppStore(disk).getState();
      assertStateMatchesAttempts(state, readStoredAttempts(disk.image));
    }
  });

  it('raises one notice for consecutive failures', () => {
    const disk = createDisk();
    const store = createAppStore(disk);
    disk.shouldFailWrite = () => true;
    store.dispatch(openTopicSet('sums'));
    expect(store.getState().notices).toEqual(['failed-write']);

    store.dispatch(noticeDismissed('failed-write'));
    submitCorrectAnswer(store);
    expect(store.getState().notices).toEqual([]);
  });
});
