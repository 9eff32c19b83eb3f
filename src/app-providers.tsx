import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';

import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import type { AppStore } from './store/store';

type AppProvidersProps = PropsWithChildren<{ services: Services; store: AppStore }>;

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
