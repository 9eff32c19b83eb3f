import { omit, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

import { createAttempt } from '../../../test/fixtures/records';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import {
  createDiskWithState,
  listPaths,
  validRecords,
  validText,
} from '../../../test/fixtures/stored-records';
import { selectTotals } from '../selectors/statistics';
import { createAppStore } from '../store';

describe.each(Object.keys(validRecords))('with each field of %s emptied', (sliceName) => {
  // An empty givenAnswer is valid, and an unknown activeSetKey selects no set.
  const paths = listPaths(validRecords[sliceName], sliceName).filter(
    (path) => !/givenAnswer|activeSetKey/.test(path),
  );
  const launches = paths.map((path) => {
    const snapshotText = JSON.stringify(set(JSON.parse(validText), path, ''));
    const disk = createDiskWithState({ snapshot: snapshotText });
    return { path, snapshotText, disk, state: createAppStore(disk).getState() };
  });

  it('keeps the other slices', () => {
    // A dropped claim is refunded.
    const changedKeys = [sliceName, 'notices', ...(sliceName === 'claims' ? ['profile'] : [])];
    for (const { path, state } of launches) {
      expect({ path, ...omit(state, changedKeys) }).toEqual({ path, ...omit(validRecords, changedKeys) });
    }
  });

  it('copies the snapshot to a backup key', () => {
    const failures = launches.filter(
      ({ disk, snapshotText }) => disk.image.state['backup/0'] !== snapshotText,
    );
    expect(failures.map(({ path }) => path)).toEqual([]);
  });

  it('raises the notice on the first launch only', () => {
    for (const { path, disk, state } of launches) {
      const noticeLists = [state.notices, createAppStore(disk).getState().notices];
      expect({ path, noticeLists }).toEqual({ path, noticeLists: [['unreadable-storage'], []] });
    }
  });
});

describe('a rebuild from the attempts', () => {
  const [attempt] = storageV1.attempts;
  const damagedTexts = [
    ['is empty', ''],
    ['is truncated', JSON.stringify(attempt).slice(0, 40)],
    ...Object.keys(attempt).map((field) => [
      `has a corrupt ${field}`,
      JSON.stringify({ ...attempt, [field]: -1.5 }),
    ]),
  ];

  it.each(damagedTexts)('skips and retains an attempt that %s', (_description, damagedText) => {
    const disk = createDiskWithState({});
    disk.image.attempts[attempt.index] = damagedText;

    const { attemptCount } = selectTotals(createAppStore(disk).getState());

    expect(attemptCount).toBe(storageV1.attempts.length - 1);
    expect(disk.image.attempts[attempt.index]).toBe(damagedText);
  });
});

it('pays the valid entries of a journal with a corrupt entry', () => {
  const entries = range(3).map((offset) => createAttempt({ index: storageV1.attempts.length + offset }));
  const journal = JSON.stringify(set(entries, '1.coins', -1.5));

  const { profile } = createAppStore(createDiskWithState({ snapshot: validText, journal })).getState();

  expect(profile.coins).toBe(validRecords.profile.coins + 20);
});
