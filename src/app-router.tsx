import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

const routeContext = require.context('./app');

const PRELOAD_INTERVAL_MS = 120;

/** Evaluates one route's modules in each interval. Otherwise the first tap that opens a screen would. */
function preloadRoutes(): () => void {
  const timeoutIds = routeContext
    .keys()
    .map((key, index) => setTimeout(() => routeContext(key), (index + 1) * PRELOAD_INTERVAL_MS));
  return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}

/** Separate from registerApp: Fast Refresh stops only at a module whose exports are all components. */
export function AppRouter(): ReactElement {
  useEffect(() => preloadRoutes(), []);
  return <ExpoRoot context={routeContext} />;
}
