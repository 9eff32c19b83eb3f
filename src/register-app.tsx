import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './app-providers';
import { AppRouter } from './app-router';
import type { Services } from './services/services';
import { createAppStore } from './store/store';

/** Starts the app with the services of an entry point. The root layout hides the splash screen. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <AppRouter />
    </AppProviders>
  ));
}
