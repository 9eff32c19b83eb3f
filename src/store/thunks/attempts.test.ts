import { range } from 'es-toolkit';

import { createDisk } from '../../../test/fixtures/disk';
import { createAttempt } from '../../../test/fixtures/records';
import { attemptRecorded } from '../events';
import { createAppStore } from '../store';
import { readMissedAttempts } from './attempts';

function createStoreWithAttempts(overrides) {
  const disk = createDisk();
  const store = createAppStore(disk);
  overrides.forEach((override, index) =>
    store.dispatch(attemptRecorded(createAttempt({ index, ...override }))),
  );
  return { disk, readIndexes: () => store.dispatch(readMissedAttempts('sums')).map(({ index }) => index) };
}

describe('readMissedAttempts', () => {
  it('returns the wrong attempts of the topic, newest first', () => {
    const { readIndexes } = createStoreWithAttempts([
      { correct: false },
      { correct: true },
      { correct: false, topicId: 'words' },
      { correct: false },
    ]);

    expect(readIndexes()).toEqual([3, 0]);
  });

  it('reads only the keys of the 5 latest wrong attempts', () => {
    const { disk, readIndexes } = createStoreWithAttempts(range(50).map(() => ({ correct: false })));
    const readValue = jest.fn(Reflect.get);
    disk.image.attempts = new Proxy(disk.image.attempts, { get: readValue });

    readIndexes();

    expect(readValue.mock.calls.map(([, key]) => key)).toEqual(['45', '46', '47', '48', '49']);
  });

  it('omits an unreadable attempt', () => {
    const { disk, readIndexes } = createStoreWithAttempts([{ correct: false }, { correct: false }]);
    disk.image.attempts[1] = '{';

    expect(readIndexes()).toEqual([0]);
  });
});
