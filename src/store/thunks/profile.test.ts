import { createDisk } from '../../../test/fixtures/disk';
import { selectIsFirstRun, selectNickname } from '../selectors/profile';
import { createAppStore } from '../store';
import { changeNickname, completeFirstRun } from './profile';

let store;

beforeEach(() => {
  store = createAppStore(createDisk());
});

it.each([
  [' Mia ', 'Mia'],
  ['  ', 'Learner'],
])('completes first run with input %j as %s', (input, expectedNickname) => {
  store.dispatch(completeFirstRun(input));
  expect(selectNickname(store.getState())).toBe(expectedNickname);
  expect(selectIsFirstRun(store.getState())).toBe(false);
});

it('stays in first run when the nickname is too long', () => {
  expect(store.dispatch(completeFirstRun('Christabellas'))).toBe('too-long');
  expect(selectIsFirstRun(store.getState())).toBe(true);
});

it.each([
  [' Leo ', null, 'Leo'],
  [' ', 'blank', 'Mia'],
])('handles changeNickname(%j) with error %p and nickname %s', (input, expectedError, expectedNickname) => {
  store.dispatch(completeFirstRun('Mia'));
  expect(store.dispatch(changeNickname(input))).toBe(expectedError);
  expect(selectNickname(store.getState())).toBe(expectedNickname);
});
