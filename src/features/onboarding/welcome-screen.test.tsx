import '../../../test/mock-course';

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

function renderFirstRun() {
  return renderApp('/', { state: { profile: { createdAt: null } } });
}

async function typeNickname(nickname: string) {
  await fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
}

describe('WelcomeScreen', () => {
  it.each([
    { input: '  Omar ', expectedGreeting: 'Hi, Omar!' },
    { input: '   ', expectedGreeting: 'Hi, Learner!' },
    { input: '👩‍🚀'.repeat(12), expectedGreeting: `Hi, ${'👩‍🚀'.repeat(12)}!` },
  ])('opens Home with $expectedGreeting after submitting $input', async ({ input, expectedGreeting }) => {
    await renderFirstRun();
    await typeNickname(input);

    await pressButton('Let’s go!');

    expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
  });

  it('uses the default nickname on Skip', async () => {
    await renderFirstRun();

    await pressButton('Skip');

    expect(screen.getByRole('heading', { name: 'Hi, Learner!' })).toBeOnTheScreen();
  });

  it('shows an error for a nickname of 13 graphemes', async () => {
    await renderFirstRun();

    await typeNickname('a'.repeat(13));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 12 characters or fewer');
  });

  it('ignores the return key while the nickname is too long', async () => {
    const app = await renderFirstRun();
    await typeNickname('a'.repeat(13));

    await fireEvent(screen.getByLabelText('Nickname'), 'submitEditing');

    expect(app.getPathname()).toBe('/welcome');
  });

  it('is removed from the navigation history on completion', async () => {
    await renderFirstRun();

    await pressButton('Skip');

    expect(router.canGoBack()).toBe(false);
  });
});
