import '../../../test/mock-course';

import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createTestStore, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { selectActiveSet } from '../../store/selectors/practice';
import { StorageNotice } from './storage-notice';
import { TabBar } from './tab-bar';

jest.mock('../../app/practice', () => mockFailingRoute());
jest.mock('../../app/(tabs)/certificates', () => mockFailingRoute());
jest.mock('./storage-notice', () => ({ StorageNotice: jest.fn() }));
jest.mock('./tab-bar', () => ({ TabBar: jest.fn() }));

function throwRenderError(): never {
  throw new Error('Simulated render error');
}

function mockFailingRoute() {
  return { __esModule: true, default: throwRenderError };
}

beforeAll(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
});

describe('ErrorScreen', () => {
  it.each(['/practice', '/certificates'])('leads to Home after a render error in %s', async (initialUrl) => {
    await renderApp(initialUrl);

    await pressButton('Go Home');

    expect(screen.getByRole('heading', { name: 'Hi, Mia!' })).toBeOnTheScreen();
  });

  it('deactivates the active set', async () => {
    const store = createTestStore();
    answerQuestions(store, [true]);
    await renderApp('/', { store });

    await pressButton('Go Home');

    expect(selectActiveSet(store.getState())).toBeUndefined();
  });
});

describe.each([
  ['root', StorageNotice],
  ['tabs', TabBar],
])('after a render error in the %s layout', (_layoutName, component) => {
  beforeEach(() => {
    jest.mocked(component).mockImplementation(throwRenderError);
  });

  afterEach(() => jest.mocked(component).mockReset());

  it('shows the error screen and writes nothing', async () => {
    const { services } = await renderApp('/');

    expect(screen.getByRole('heading', { name: 'Oops! Something went wrong' })).toBeOnTheScreen();
    expect(services.disk.writtenByteCount).toBe(0);
  });

  it('leads to Home once the error has stopped', async () => {
    await renderApp('/');
    jest.mocked(component).mockReset();

    await pressButton('Go Home');

    expect(screen.getByRole('heading', { name: 'Hi, Mia!' })).toBeOnTheScreen();
  });
});
