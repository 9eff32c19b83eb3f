import '../../../test/mock-course';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { spyOnAppState } from '../../../test/app-state';
import { openStatistics, readGateProduct } from '../../../test/parent-gate';
import { renderApp } from '../../../test/render-app';
import { pressButton, submitDigits } from '../../../test/user-actions';

// A constant seed draws the same first question on every visit.
jest.mock('../../store/seeded-random', () => ({
  createSeededRandom: () => jest.requireActual('../../domain/random').createRandom(7),
}));

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

describe('ParentLayout', () => {
  it('opens Statistics after a correct answer', async () => {
    await openStatistics();

    expect(queryHeading('Statistics')).toBeOnTheScreen();
  });

  it.each(['/parent', '/parent/settings'])('returns to Home after a wrong answer at %s', async (url) => {
    const { getPathname } = await renderApp(url);

    await submitDigits(String(readGateProduct() + 1));

    expect(getPathname()).toBe('/');
  });

  it('returns to Home on Close', async () => {
    const { getPathname } = await renderApp('/parent');

    await pressButton('Close');

    expect(getPathname()).toBe('/');
  });

  it('shows an error for an empty answer', async () => {
    await renderApp('/parent');

    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('asks a different question on the next visit', async () => {
    await renderApp('/parent');
    const firstProduct = readGateProduct();

    await pressButton('Close');
    await pressButton('Parents');

    expect(readGateProduct()).not.toBe(firstProduct);
  });

  it('locks after a return to Home', async () => {
    await openStatistics();

    await pressButton('Back');
    await pressButton('Parents');

    expect(queryHeading('Parent gate')).toBeOnTheScreen();
  });

  it('clears the answer when the app enters the background during the unlock', async () => {
    const { emitAppState } = spyOnAppState();
    await renderApp('/parent');
    for (const digit of String(readGateProduct())) await pressButton(digit);

    // The outer act defers the unlock transition until both events have occurred.
    await act(async () => {
      await fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
      await emitAppState('background');
    });

    expect(screen.getByRole('status', { name: 'Your answer: empty' })).toBeOnTheScreen();
  });

  it('locks when another route is pushed above it', async () => {
    await openStatistics();

    await act(() => router.push('/topic/place-value'));
    await act(() => router.back());

    expect(queryHeading('Parent gate')).toBeOnTheScreen();
  });

  it.each([
    { appState: 'background', expectedHeading: 'Parent gate' },
    { appState: 'inactive', expectedHeading: 'Statistics' },
  ] as const)(
    'shows $expectedHeading after the app state $appState',
    async ({ appState, expectedHeading }) => {
      const { emitAppState } = spyOnAppState();
      await openStatistics();

      await emitAppState(appState);
      await emitAppState('active');

      expect(queryHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  it('returns to Home on a back action after locking in Settings', async () => {
    const { emitAppState } = spyOnAppState();
    const { getPathname } = await openStatistics();
    await pressButton('Settings');
    await emitAppState('background');

    await act(() => router.back());

    expect(getPathname()).toBe('/');
  });
});
