import '../../../test/mock-course';

import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createTestServices, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { progressReset } from '../../store/events';
import { setExited } from '../../store/slices/practice';
import { nicknameChanged } from '../../store/slices/profile';
import { createAppStore } from '../../store/store';

describe('first-run guard', () => {
  it('redirects a deep link to /welcome before a profile exists', async () => {
    const app = await renderApp('/parent/settings', { state: { profile: { createdAt: null } } });

    expect(app.getPathname()).toBe('/welcome');
  });

  it('redirects /welcome to Home once a profile exists', async () => {
    const app = await renderApp('/welcome');

    expect(app.getPathname()).toBe('/');
  });

  it('leaves only /welcome in the history after a reset', async () => {
    const app = await renderApp();
    await act(() => router.push('/topic/sums'));

    await act(() => app.store.dispatch(progressReset()));

    expect(app.getPathname()).toBe('/welcome');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('launch route', () => {
  function createServicesWithSet({ isExited }) {
    const services = createTestServices();
    const store = createAppStore(services);
    answerQuestions(store, [true, true]);
    if (isExited) store.dispatch(setExited());
    return services;
  }

  it('is the active set', async () => {
    const app = await renderApp('/', { services: createServicesWithSet({ isExited: false }) });

    expect(app.getPathname()).toBe('/practice');
  });

  it('has Topic below the active set', async () => {
    const app = await renderApp('/', { services: createServicesWithSet({ isExited: false }) });

    await act(() => router.back());

    expect(app.getPathname()).toBe('/topic/sums');
  });

  it('is Home after the set was exited', async () => {
    const app = await renderApp('/', { services: createServicesWithSet({ isExited: true }) });

    expect(app.getPathname()).toBe('/');
  });
});

describe('not-found screen', () => {
  it.each(['/unknown/route', '/topic/unknown-id'])('leads from %s to Home', async (initialUrl) => {
    const app = await renderApp(initialUrl);

    await pressButton('Go Home');

    expect(app.getPathname()).toBe('/');
  });
});

describe('storage notice', () => {
  function createServicesWithSnapshot(snapshotText: string) {
    const services = createTestServices();
    services.disk.image.state.snapshot = snapshotText;
    return services;
  }

  it.each([
    { snapshotText: '{"version":', expectedTitle: 'Some progress could not be read' },
    { snapshotText: '{"version":999}', expectedTitle: 'This app needs an update' },
  ])('shows $expectedTitle for the snapshot $snapshotText', async ({ snapshotText, expectedTitle }) => {
    await renderApp('/', { services: createServicesWithSnapshot(snapshotText) });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedTitle);
  });

  it('reports storage that cannot be opened', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    function openStorage(): never {
      throw new Error('Simulated open failure');
    }

    await renderApp('/', { services: { ...createTestServices(), openStorage } });

    expect(screen.getByRole('alert')).toHaveTextContent('Your progress could not be opened');
  });

  it('reports a failed write', async () => {
    const { services, store } = await renderApp();
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    services.disk.shouldFailWrite = () => true;

    await act(() => store.dispatch(nicknameChanged('Leo')));

    expect(screen.getByRole('alert')).toHaveTextContent('Progress could not be saved');
  });

  it('closes on OK', async () => {
    await renderApp('/', { services: createServicesWithSnapshot('{') });

    await pressButton('OK');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
