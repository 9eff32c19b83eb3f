import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { pressButton, submitDigits } from './user-actions';

export function readGateProduct() {
  const [leftFactor, rightFactor] = screen.getByText(/\d+ × \d+/).props.children.match(/\d+/g);
  return leftFactor * rightFactor;
}

export function unlockGate() {
  return submitDigits(String(readGateProduct()));
}

/** Renders Home and navigates through the gate to Statistics. */
export async function openStatistics(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/', options);
  await pressButton('Parents');
  await unlockGate();
  return app;
}
