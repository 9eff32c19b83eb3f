import '../../../test/mock-course';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProgressState } from '../../../test/progress-state';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const COMPLETE_TOPIC = { masteredCount: Infinity, watched: true };

describe('HomeScreen', () => {
  it('lists every topic in course order with 0 stars', async () => {
    await renderApp();

    const labels = screen
      .getAllByRole('button', { name: /^Topic/ })
      .map((tile) => tile.props.accessibilityLabel);

    expect(labels).toEqual([
      'Topic sums, 0 of 3 stars',
      'Topic words, 0 of 3 stars',
      'Topic pictures, 0 of 3 stars',
    ]);
  });

  it('labels a tile with its star count and watched state', async () => {
    await renderApp('/', { state: createProgressState({ sums: { masteredCount: 4, watched: true } }) });

    expect(
      screen.getByRole('button', { name: 'Topic sums, 2 of 3 stars, lesson watched' }),
    ).toBeOnTheScreen();
  });

  it('sums the stars of a unit', async () => {
    await renderApp('/', {
      state: createProgressState({ sums: { masteredCount: 2 }, words: COMPLETE_TOPIC }),
    });

    expect(screen.getByRole('img', { name: '4 of 9 stars' })).toBeOnTheScreen();
  });

  it('shows the coin balance', async () => {
    await renderApp('/', { state: { profile: { coins: 12345 } } });

    expect(screen.getByLabelText('Balance: 12345 coins')).toHaveTextContent('12345');
  });

  it.each([
    { role: 'button', name: /^Topic words/, expectedPathname: '/topic/words' },
    { role: 'button', name: 'Certificates', expectedPathname: '/certificates' },
    { role: 'tab', name: 'Certificates', expectedPathname: '/certificates' },
    { role: 'button', name: 'Parents', expectedPathname: '/parent' },
  ])('opens $expectedPathname from the $role $name', async ({ role, name, expectedPathname }) => {
    const app = await renderApp();

    await fireEvent.press(screen.getByRole(role, { name }));

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('opens the first incomplete topic from "Up next"', async () => {
    const app = await renderApp('/', { state: createProgressState({ sums: COMPLETE_TOPIC }) });

    await pressButton('Start');

    expect(app.getPathname()).toBe('/topic/words');
  });

  it('shows a completion message when every topic has 3 stars', async () => {
    const state = createProgressState({
      sums: COMPLETE_TOPIC,
      words: COMPLETE_TOPIC,
      pictures: COMPLETE_TOPIC,
    });

    await renderApp('/', { state });

    expect(screen.getByText('You earned every star!')).toBeOnTheScreen();
  });

  it('pushes one screen on a double tap', async () => {
    const app = await renderApp();
    const tile = screen.getByRole('button', { name: /^Topic sums/ });

    await fireEvent.press(tile);
    await fireEvent.press(tile);
    await act(() => router.back());

    expect(app.getPathname()).toBe('/');
  });

  it.each(['/topic/sums', '/certificate/unknown', '/parent'])(
    'opens %s once when it is pushed twice',
    async (href) => {
      const app = await renderApp();

      await act(() => router.push(href));
      await act(() => router.push(href));
      await act(() => router.back());

      expect(app.getPathname()).toBe('/');
    },
  );

  it('navigates again immediately after regaining focus', async () => {
    const app = await renderApp();
    await pressButton(/^Topic sums/);
    await act(() => router.back());

    await pressButton(/^Topic words/);

    expect(app.getPathname()).toBe('/topic/words');
  });
});
