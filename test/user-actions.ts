import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/use-touch-guard';
import { advanceTimers } from './render-app';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

/** Advances the timers after each press, so that a Sheet that it opens accepts the next one. */
export async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  }
}

export async function submitDigits(digits: string) {
  for (const digit of digits) await pressButton(digit);
  await pressButton('Submit');
}

export async function submitChoice(name: string) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Submit');
}
