import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routeContext = require.context('./app');

/** Separate from registerApp: Fast Refresh stops only at a module whose exports are all components. */
export function AppRouter(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
