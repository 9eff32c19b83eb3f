import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/use-touch-guard';
import { createAppStore, type AppStore } from '../src/store/store';
import { openTopicSet } from '../src/store/thunks/practice';
import { advanceTimers, createTestServices, renderApp } from './render-app';

interface PracticeOptions {
  state?: Parameters<typeof createTestServices>[0];
  /** Runs after the set has started and before the launch. */
  arrangeStore?: (store: AppStore) => void;
}

/** Stores an active set of a fixture topic, then launches the app from that storage. */
export async function renderPractice(topicId: string, { state, arrangeStore }: PracticeOptions = {}) {
  const services = createTestServices(state);
  const store = createAppStore(services);
  store.dispatch(openTopicSet(topicId));
  arrangeStore?.(store);
  jest.clearAllMocks();
  const app = await renderApp('/', { services });
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  return app;
}
