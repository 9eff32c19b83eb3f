import { createAttempt } from '../../../test/fixtures/records';
import {
  createDiskWithState,
  loadRecords,
  validRecords,
  validText,
} from '../../../test/fixtures/stored-records';
import { attemptRecorded, progressReset } from '../events';
import { createAppStore } from '../store';
import { readAttempt } from '../thunks/attempts';

function throwStorageError(): never {
  throw new Error('Simulated storage error');
}

/** `operation` is 'open' or a method of KeyValueStorage. It throws for failingInstanceId only. */
function createFailingStore(disk, failingInstanceId, operation) {
  function openStorage(instanceId) {
    if (instanceId !== failingInstanceId) return disk.openStorage(instanceId);
    if (operation === 'open') throwStorageError();
    return { ...disk.openStorage(instanceId), [operation]: throwStorageError };
  }
  return createAppStore({ openStorage });
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each([
  ['state', 'open', validText],
  ['state', 'getString', validText],
  ['attempts', 'open', '{'],
  ['attempts', 'getAllKeys', '{'],
  ['attempts', 'getString', '{'],
])('when the %s instance throws on %s at launch', (instanceId, operation, snapshot) => {
  it('raises the notice', () => {
    const store = createFailingStore(createDiskWithState({ snapshot }), instanceId, operation);

    expect(store.getState().notices).toEqual(['unavailable-storage']);
  });

  it('never writes', () => {
    const disk = createDiskWithState({ snapshot });
    const store = createFailingStore(disk, instanceId, operation);

    store.dispatch(attemptRecorded(createAttempt()));
    store.dispatch(progressReset());

    expect(disk.image).toEqual(createDiskWithState({ snapshot }).image);
  });
});

describe('when the attempts instance throws on open after the launch', () => {
  it('reads no attempt', () => {
    const store = createFailingStore(createDiskWithState({ snapshot: validText }), 'attempts', 'open');

    expect(store.dispatch(readAttempt(0))).toBeUndefined();
  });

  it('keeps a new answer for the next launch', () => {
    const disk = createDiskWithState({ snapshot: validText });
    const attempt = createAttempt({ index: validRecords.history.attemptCount });

    createFailingStore(disk, 'attempts', 'open').dispatch(attemptRecorded(attempt));

    expect(loadRecords(disk).profile.coins).toBe(validRecords.profile.coins + attempt.coins);
  });
});
