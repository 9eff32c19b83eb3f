import { createAttempt } from '../../../test/fixtures/records';
import { buildHistory } from '../../domain/history';
import { attemptRecorded } from '../events';
import { historyReducer } from './history';

it('historyReducer does not mutate the previous history', () => {
  const firstAttempts = [createAttempt({ index: 0 })];
  const previousHistory = buildHistory(firstAttempts);
  const completedSet = { scope: { kind: 'challenge', unitId: 'unit' }, correctCount: 7 } as const;

  historyReducer(previousHistory, attemptRecorded(createAttempt({ index: 1, completedSet })));

  expect(previousHistory).toEqual(buildHistory(firstAttempts));
});
