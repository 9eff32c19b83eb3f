import '../../../../test/mock-course';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { spyOnAppState } from '../../../../test/app-state';
import { openStatistics, unlockGate } from '../../../../test/parent-gate';
import { advanceTimers } from '../../../../test/render-app';
import { pressButton, pressButtons } from '../../../../test/user-actions';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../components/use-touch-guard';
import { createInitialState } from '../../../store/root-reducer';

async function openSettings() {
  const app = await openStatistics({ state: { profile: { coins: 40, coinsEarnedTotal: 40 } } });
  await pressButton('Settings');
  return { ...app, getProfile: () => app.store.getState().profile };
}

function typeNickname(text: string) {
  return fireEvent.changeText(screen.getByLabelText('Nickname'), text);
}

describe('nickname', () => {
  it.each([
    { input: '  Omar ', expectedNickname: 'Omar' },
    { input: '👩‍🚀'.repeat(12), expectedNickname: '👩‍🚀'.repeat(12) },
  ])('saves "$input" as "$expectedNickname"', async ({ input, expectedNickname }) => {
    const { getProfile } = await openSettings();

    await typeNickname(input);
    await pressButton('Save');

    expect(getProfile().nickname).toBe(expectedNickname);
  });

  it.each([
    { input: '  ', expectedMessage: 'Enter a nickname' },
    { input: 'a'.repeat(13), expectedMessage: 'Use 12 characters or fewer' },
  ])('rejects "$input" with "$expectedMessage"', async ({ input, expectedMessage }) => {
    const { getProfile } = await openSettings();

    await typeNickname(input);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getProfile().nickname).toBe('Mia');
  });

  it.each([
    { input: 'Omar', button: 'Save and leave', expected: { nickname: 'Omar', pathname: '/parent' } },
    { input: 'Omar', button: 'Discard', expected: { nickname: 'Mia', pathname: '/parent' } },
    { input: '', button: 'Save and leave', expected: { nickname: 'Mia', pathname: '/parent/settings' } },
  ])('handles "$button" after a back action with the draft "$input"', async ({ input, button, expected }) => {
    const { getProfile, getPathname } = await openSettings();
    await typeNickname(input);

    await act(() => router.back());
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(button);

    expect({ nickname: getProfile().nickname, pathname: getPathname() }).toEqual(expected);
  });

  it('keeps the draft while the gate is locked', async () => {
    const { emitAppState } = spyOnAppState();
    await openSettings();
    await typeNickname('Om');

    await emitAppState('background');
    await unlockGate();

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Om');
  });
});

describe('switches', () => {
  it.each([
    { name: 'Sound', setting: 'soundOn', expectedValue: false },
    { name: 'Read to me automatically', setting: 'autoReadOn', expectedValue: true },
  ])('toggles $setting', async ({ name, setting, expectedValue }) => {
    const { getProfile } = await openSettings();

    await fireEvent.press(screen.getByRole('switch', { name }));

    expect(getProfile()).toHaveProperty(setting, expectedValue);
    expect(screen.getByRole('switch', { name, checked: expectedValue })).toBeOnTheScreen();
  });
});

describe('reset', () => {
  const RESET_BUTTONS = ['Reset all progress', 'Yes, reset', 'Delete forever'];

  it('restores the initial state after two confirmations', async () => {
    const { store } = await openSettings();

    await pressButtons(RESET_BUTTONS);

    expect(store.getState()).toEqual(createInitialState());
  });

  it('opens First run with no navigation history', async () => {
    const { getPathname } = await openSettings();

    await pressButtons(RESET_BUTTONS);

    expect(getPathname()).toBe('/welcome');
    expect(router.canGoBack()).toBe(false);
  });

  it('is not blocked by an unsaved nickname', async () => {
    const { getPathname } = await openSettings();
    await typeNickname('Omar');

    await pressButtons(RESET_BUTTONS);

    expect(getPathname()).toBe('/welcome');
  });

  it.each([{ buttons: ['Cancel'] }, { buttons: ['Yes, reset', 'Keep progress'] }])(
    'keeps the progress after $buttons',
    async ({ buttons }) => {
      const { getProfile } = await openSettings();

      await pressButtons(['Reset all progress', ...buttons]);

      expect(getProfile().coins).toBe(40);
    },
  );

  it('restarts at the first confirmation after a cancellation', async () => {
    await openSettings();

    await pressButtons(['Reset all progress', 'Yes, reset', 'Keep progress', 'Reset all progress']);

    expect(screen.getByRole('heading', { name: 'Reset all progress?' })).toBeOnTheScreen();
  });

  it('cancels on a second tap at the position of the first confirmation', async () => {
    const getSheetButtons = () =>
      screen.getAllByRole('button', { name: /Yes, reset|Cancel|Keep progress|Delete forever/ });
    await openSettings();
    await pressButtons(['Reset all progress']);
    const buttonIndex = getSheetButtons().indexOf(screen.getByRole('button', { name: 'Yes, reset' }));

    await pressButton('Yes, reset');

    expect(getSheetButtons()[buttonIndex]).toHaveAccessibleName('Keep progress');
  });
});
