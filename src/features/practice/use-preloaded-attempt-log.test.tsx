import '../../../test/mock-narrated-course';

import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { advanceTimers, createTestServices, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { ATTEMPTS_INSTANCE_ID } from '../../store/persistence/storage-keys';
import { PRELOAD_DELAY_MS } from './use-preloaded-attempt-log';

async function openSetAndAwaitPreload(services) {
  await renderApp('/topic/sums', { services });
  await pressButton(/^Practise/);
  await advanceTimers(PRELOAD_DELAY_MS);
}

it('opens the attempt log before the first answer', async () => {
  const services = createTestServices();

  await openSetAndAwaitPreload(services);

  expect(services.disk.openedInstanceIds).toContain(ATTEMPTS_INSTANCE_ID);
});

it('keeps the question on screen when the attempt log cannot be opened', async () => {
  const services = createTestServices();
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  function openStorage(instanceId) {
    if (instanceId === ATTEMPTS_INSTANCE_ID) throw new Error('Simulated open failure');
    return services.openStorage(instanceId);
  }

  await openSetAndAwaitPreload({ ...services, openStorage });

  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});
