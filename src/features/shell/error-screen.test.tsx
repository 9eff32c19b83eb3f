import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createTestStore, renderApp } from '../../../test/render-app';
import { selectActiveSet } from '../../store/selectors/practice';

jest.mock('../../../assets/content.json', () => ({
  ...jest.requireActual('../../../test/fixtures/content-file'),
}));
jest.mock('../../content/topics', () => jest.requireActual('../../../test/fixtures/templates'));
jest.mock('../../app/practice', () => mockFailingRoute());
jest.mock('../../app/(tabs)/certificates', () => mockFailingRoute());

function mockFailingRoute() {
  function FailingScreen() {
    throw new Error('Simulated render error');
  }
  return { __esModule: true, default: FailingScreen };
}

describe('ErrorScreen', () => {
  beforeAll(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(noop);
  });

  it.each(['/practice', '/certificates'])('leads to Home after a render error in %s', async (initialUrl) => {
    await renderApp(initialUrl);

    await fireEvent.press(screen.getByRole('button', { name: 'Go Home' }));

    expect(screen.getByRole('heading', { name: 'Hi, Mia!' })).toBeOnTheScreen();
  });

  it('deactivates the active set', async () => {
    const store = createTestStore();
    answerQuestions(store, [true]);
    await renderApp('/', { store });

    await fireEvent.press(screen.getByRole('button', { name: 'Go Home' }));

    expect(selectActiveSet(store.getState())).toBeUndefined();
  });
});
