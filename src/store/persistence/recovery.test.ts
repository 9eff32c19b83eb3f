import { omit } from 'es-toolkit';
import { set, unset } from 'es-toolkit/compat';

import storageV1 from '../../../test/fixtures/storage-v1.json';
import {
  createDiskWithState,
  listPaths,
  loadRecords,
  validRecords,
  validText,
} from '../../../test/fixtures/stored-records';
import { progressReset } from '../events';
import { createInitialState } from '../root-reducer';
import { settingsChanged } from '../slices/profile';
import { createAppStore } from '../store';

/** No field of the snapshot accepts -1.5. */
function corruptField(path) {
  return JSON.stringify(set(JSON.parse(validText), path, -1.5));
}

it('opens storage version 1 whole and without a notice', () => {
  const store = createAppStore(createDiskWithState({ snapshot: validText }));
  expect(store.getState()).toEqual({ ...validRecords, notices: [] });
});

describe('with one corrupt field', () => {
  const loadWithCorruptField = (path) => loadRecords(createDiskWithState({ snapshot: corruptField(path) }));

  it('rebuilds the version, the coins and each history field', () => {
    const historyPaths = listPaths(validRecords.history, 'history');
    for (const path of ['version', 'profile.coins', 'profile.coinsEarnedTotal', ...historyPaths]) {
      expect({ path, ...loadWithCorruptField(path) }).toEqual({ path, ...validRecords });
    }
  });

  it.each([
    ['nickname', 'Learner'],
    ['soundOn', true],
    ['autoReadOn', false],
    ['captionsOn', true],
    ['createdAt', storageV1.attempts[0].answeredAt],
  ])('defaults only profile.%s', (field, expectedValue) => {
    const profile = { ...validRecords.profile, [field]: expectedValue };
    expect(loadWithCorruptField(`profile.${field}`)).toEqual({ ...validRecords, profile });
  });

  it.each([
    ['lessonProgress.words', validRecords.lessonProgress.words],
    ['practice.sets.topic/words', validRecords.practice.sets['topic/words']],
    ['practice.sets.review', validRecords.practice.sets.review],
    ['practice.sets.challenge/unit', validRecords.practice.sets['challenge/unit']],
  ])('drops only the record %s', (recordPath, record) => {
    const expectedRecords = omit(JSON.parse(validText), ['version']);
    unset(expectedRecords, recordPath);
    for (const path of listPaths(record, recordPath)) {
      expect({ path, ...loadWithCorruptField(path) }).toEqual({ path, ...expectedRecords });
    }
  });

  it.each(['practice.activeSetKey', 'practice.sets.topic/sums', 'practice.sets', 'practice'])(
    'clears activeSetKey for %s',
    (path) => {
      expect(loadWithCorruptField(path).practice.activeSetKey).toBeNull();
    },
  );

  it.each(listPaths(validRecords.claims, 'claims'))('refunds the claim for %s', (path) => {
    const profile = { ...validRecords.profile, coins: validRecords.profile.coinsEarnedTotal };
    expect(loadWithCorruptField(path)).toEqual({ ...validRecords, profile, claims: {} });
  });
});

describe.each([
  ['an empty snapshot', 'snapshot', ''],
  ['a truncated snapshot', 'snapshot', validText.slice(0, 400)],
  ['a snapshot that is not an object', 'snapshot', 'null'],
  ['a corrupt snapshot field', 'snapshot', corruptField('history.topicStats')],
  ['an empty journal', 'journal', ''],
  ['a truncated journal', 'journal', '[{"id":'],
])('with %s', (_description, key, unreadableValue) => {
  let disk;

  beforeEach(() => {
    disk = createDiskWithState({ snapshot: validText, [key]: unreadableValue });
  });

  it('keeps the history', () => {
    expect(loadRecords(disk).history).toEqual(validRecords.history);
  });

  it('copies the value to a new backup key', () => {
    disk.image.state['backup/0'] = 'earlier backup';
    createAppStore(disk);
    expect(disk.image.state).toMatchObject({ 'backup/0': 'earlier backup', 'backup/1': unreadableValue });
  });

  it('raises the notice on the first launch only', () => {
    expect(createAppStore(disk).getState().notices).toEqual(['unreadable-storage']);
    expect(createAppStore(disk).getState().notices).toEqual([]);
  });

  it('leaves the value in place when the backup write fails', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    disk.shouldFailWrite = jest.fn().mockReturnValueOnce(true);
    createAppStore(disk);
    expect(disk.image.state[key]).toBe(unreadableValue);
  });
});

it('rebuilds a missing snapshot from the attempts', () => {
  expect(loadRecords(createDiskWithState({})).history).toEqual(validRecords.history);
});

it('keeps a medal whose attempt is unreadable during a recovery', () => {
  const disk = createDiskWithState({ snapshot: corruptField('history.topicStats') });
  const { index } = storageV1.attempts.find(({ completedSet }) => completedSet?.scope.kind === 'challenge');
  disk.image.attempts[index] = '{"id":';
  expect(loadRecords(disk).history.bestChallengeScores).toEqual({ unit: 8 });
});

it('does not reuse the index of an unreadable attempt', () => {
  const disk = createDiskWithState({});
  disk.image.attempts[storageV1.attempts.length - 1] = '{"id":';
  expect(loadRecords(disk).history.attemptCount).toBe(storageV1.attempts.length);
});

it('deletes attempts and backups on progressReset', () => {
  const disk = createDiskWithState({ snapshot: validText, 'backup/0': 'backup' });
  createAppStore(disk).dispatch(progressReset());
  expect(disk.image).toEqual({ state: { snapshot: expect.any(String) }, attempts: {} });
  expect(createAppStore(disk).getState()).toEqual(createInitialState());
});

describe('with data from a newer version', () => {
  const newerState = { snapshot: JSON.stringify({ ...storageV1.snapshot, version: 2, medals: {} }) };

  it('loads the records that validate and raises the notice', () => {
    expect(createAppStore(createDiskWithState(newerState)).getState()).toEqual({
      ...validRecords,
      notices: ['newer-version'],
    });
  });

  it('never writes', () => {
    const disk = createDiskWithState(newerState);
    const store = createAppStore(disk);
    store.dispatch(settingsChanged({ soundOn: true }));
    store.dispatch(progressReset());
    expect(disk.image).toEqual(createDiskWithState(newerState).image);
  });
});
