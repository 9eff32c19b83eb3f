import '../../../test/mock-course';

import { range } from 'es-toolkit';

import { createDisk } from '../../../test/fixtures/disk';
import { answerQuestions, submitCorrectAnswer } from '../../../test/fixtures/practice-actions';
import { createAttempt } from '../../../test/fixtures/records';
import { TEMPLATE_LOADERS } from '../../../test/fixtures/templates';
import { buildHistory } from '../../domain/history';
import { formatLocalDate } from '../../domain/statistics';
import { createInitialState } from '../root-reducer';
import { selectUpNext } from '../selectors/progress';
import { createAppStore } from '../store';
import { openTopicSet } from '../thunks/practice';
import { createSnapshot } from './snapshot';

const ATTEMPTS_PER_DAY = 25;

function measureBytesPerAnswer(attemptCount) {
  const attempts = range(attemptCount).map((index) => {
    const localDate = formatLocalDate(new Date(2020, 0, Math.floor(index / ATTEMPTS_PER_DAY)));
    return createAttempt({ index, localDate, templateId: `sums/level-${index % 6}`, correct: index % 5 > 0 });
  });
  const snapshot = createSnapshot({ ...createInitialState(), history: buildHistory(attempts) });
  const disk = createDisk({
    state: { snapshot: JSON.stringify(snapshot) },
    attempts: Object.fromEntries(attempts.map((attempt) => [attempt.index, JSON.stringify(attempt)])),
  });
  const store = createAppStore(disk);
  store.dispatch(openTopicSet('sums'));
  disk.writtenByteCount = 0;
  submitCorrectAnswer(store);
  return disk.writtenByteCount;
}

function createDiskWithActiveSet() {
  const disk = createDisk();
  answerQuestions(createAppStore(disk), [true, false]);
  return createDisk(disk.image);
}

it('writes at most 1.1 times the bytes for an answer at 50,000 attempts as at 5,000', () => {
  expect(measureBytesPerAnswer(50_000) / measureBytesPerAnswer(5000)).toBeLessThanOrEqual(1.1);
});

it('does not open the attempt log at launch', () => {
  const disk = createDiskWithActiveSet();
  createAppStore(disk);
  expect(disk.openedInstanceIds).toEqual(['state']);
});

it('writes nothing at launch', () => {
  const disk = createDiskWithActiveSet();
  createAppStore(disk);
  expect(disk.writtenByteCount).toBe(0);
});

it('loads no templates at launch', () => {
  const disk = createDiskWithActiveSet();
  TEMPLATE_LOADERS.sums.mockClear();
  selectUpNext(createAppStore(disk).getState());
  expect(TEMPLATE_LOADERS.sums).not.toHaveBeenCalled();
});
