import '../../../../test/mock-narrated-course';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAttempt } from '../../../../test/fixtures/records';
import { listRowLabels } from '../../../../test/list-row-labels';
import { openStatistics, unlockGate } from '../../../../test/parent-gate';
import { createProgressState } from '../../../../test/progress-state';
import { createTestServices, renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { attemptRecorded } from '../../../store/events';
import { createAppStore } from '../../../store/store';

const WRONG_ATTEMPT = { correct: false, coins: 0, givenAnswer: '3' };

function createServicesWithAttempts(overrides) {
  const services = createTestServices();
  const store = createAppStore(services);
  overrides.forEach((override, index) =>
    store.dispatch(attemptRecorded(createAttempt({ index, ...override }))),
  );
  return services;
}

async function openTopicDetail(options = {}) {
  const app = await openStatistics(options);
  const unitList = within(screen.getByLabelText('Accuracy by topic in Unit'));
  await fireEvent.press(unitList.getByRole('button', { name: /^Topic sums/ }));
  return app;
}

function openWithAttempts(...overrides) {
  return openTopicDetail({ services: createServicesWithAttempts(overrides) });
}

describe('TopicDetailScreen', () => {
  it.each(['Idea of sums.', 'Classic mistake of sums.', 'Not practised yet'])(
    'shows "%s" without attempts',
    async (expectedText) => {
      await openTopicDetail();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the state of each template', async () => {
    await openWithAttempts(
      { templateId: 'sums/level-0' },
      { templateId: 'sums/level-0' },
      { templateId: 'sums/level-1' },
      { templateId: 'sums/level-2', ...WRONG_ATTEMPT },
      { templateId: 'sums/level-3', ...WRONG_ATTEMPT, hintUsed: true },
    );

    expect(listRowLabels('Kinds of question', 'listitem')).toEqual([
      'Sum: Mastered, 2 of 2 right',
      'Sum: Learning, 1 of 1 right',
      'Sum: Try again, 0 of 1 right',
      'Sum: Needs help, 0 of 1 right',
      'Sum: Not tried yet',
      'Sum: Not tried yet',
    ]);
  });

  it('reports that every template is mastered', async () => {
    await openTopicDetail({ state: createProgressState({ sums: { masteredCount: 6 } }) });

    expect(screen.getByText('All 6 mastered!')).toBeOnTheScreen();
  });

  it('counts the attempts with hintUsed', async () => {
    await openWithAttempts({ hintUsed: true }, {}, {});

    expect(screen.getByLabelText('Hints used: 1 of 3')).toBeOnTheScreen();
  });

  it('lists the missed questions, newest first', async () => {
    await openWithAttempts(WRONG_ATTEMPT, {}, { ...WRONG_ATTEMPT, givenAnswer: '', hintUsed: true });

    expect(listRowLabels('Latest missed questions', 'button')).toEqual([
      'Sum, 9 Jan 2027, with the hint. What is 5 + 2? Answered: “I don’t know”. Correct: 7',
      'Sum, 9 Jan 2027, no hint. What is 5 + 2? Answered: 3. Correct: 7',
    ]);
  });

  it('shows "Nothing missed" when every attempt is correct', async () => {
    await openWithAttempts({ correct: true });

    expect(screen.getByText('Nothing missed')).toBeOnTheScreen();
  });

  it('reports missed attempts that are unreadable', async () => {
    const services = createServicesWithAttempts([WRONG_ATTEMPT]);
    services.disk.image.attempts[0] = '{';

    await openTopicDetail({ services });

    expect(screen.getByText('These questions can’t be shown')).toBeOnTheScreen();
  });

  it.each([
    { buttonName: 'Watch lesson', expectedPathname: '/lesson/sums' },
    { buttonName: 'Practise', expectedPathname: '/practice' },
  ])('opens $expectedPathname on "$buttonName"', async ({ buttonName, expectedPathname }) => {
    const { getPathname } = await openTopicDetail();

    await pressButton(buttonName);

    expect(getPathname()).toBe(expectedPathname);
  });

  it.each(['Watch lesson', 'Practise'])('returns to Home on a back action after "%s"', async (buttonName) => {
    const { getPathname } = await openTopicDetail();
    await pressButton(buttonName);

    await act(() => router.back());

    expect(getPathname()).toBe('/');
  });

  it.each(['/parent/topic/unknown', '/parent/attempt/0', '/parent/attempt/text'])(
    'renders NotFoundScreen at %s',
    async (url) => {
      await renderApp(url);

      await unlockGate();

      expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
    },
  );
});

describe('AttemptScreen', () => {
  it.each(['What is 5 + 2?', 'Mia’s answer: 3', 'You reach 7.'])('shows "%s"', async (expectedText) => {
    await openWithAttempts(WRONG_ATTEMPT);

    await pressButton(/Answered: 3/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to the topic on Back', async () => {
    const { getPathname } = await openWithAttempts(WRONG_ATTEMPT);
    await pressButton(/Answered: 3/);

    await pressButton('Back');

    expect(getPathname()).toBe('/parent/topic/sums');
  });
});
