import '../../../test/mock-course';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createTemplateStats } from '../../../test/fixtures/records';
import { TEMPLATE_LOADERS } from '../../../test/fixtures/templates';
import { createProgressState } from '../../../test/progress-state';
import { advanceTimers, createTestStore, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { selectActiveSet } from '../../store/selectors/practice';
import { setExited } from '../../store/slices/practice';
import { DRAW_DELAY_MS } from '../practice/use-set-launcher';

function renderTopic(topicSeed = {}) {
  return renderApp('/topic/sums', { state: createProgressState({ sums: topicSeed }) });
}

describe('TopicScreen', () => {
  it.each([
    { topicSeed: {}, expectedName: 'Lesson, 1 min, Not watched' },
    { topicSeed: { lastPositionSec: 15 }, expectedName: 'Lesson, 1 min, Started' },
    { topicSeed: { watched: true }, expectedName: 'Lesson, 1 min, Watched' },
    { topicSeed: { masteredCount: 2 }, expectedName: 'Practise, 4 to master' },
    { topicSeed: { masteredCount: 6 }, expectedName: 'Practise again' },
  ])('shows the button $expectedName for $topicSeed', async ({ topicSeed, expectedName }) => {
    await renderTopic(topicSeed);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('explains the third star when all templates are mastered and the lesson is unwatched', async () => {
    await renderTopic({ masteredCount: 6 });

    expect(screen.getByText('Watch the lesson to earn your third star!')).toBeOnTheScreen();
  });

  it('counts the templates of each state', async () => {
    const templateStats = createTemplateStats({
      'sums/level-0': { state: 'wrong' },
      'sums/level-1': { state: 'struggling' },
      'sums/level-2': { state: 'mastered' },
    });

    await renderApp('/topic/sums', { state: { history: { templateStats } } });

    expect(screen.getByRole('img', { name: 'Mastered: 1, Try again: 2, New: 3' })).toBeOnTheScreen();
  });

  it.each([
    { name: /^Lesson/, expectedPathname: '/lesson/sums' },
    { name: /^Practise/, expectedPathname: '/practice' },
    { name: 'Back', expectedPathname: '/' },
  ])('opens $expectedPathname from the button $name', async ({ name, expectedPathname }) => {
    const app = await renderTopic();

    await pressButton(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('resumes an exited set at its questionIndex on Continue', async () => {
    const store = createTestStore();
    answerQuestions(store, [true, false]);
    store.dispatch(setExited());
    await renderApp('/topic/sums', { store });

    await pressButton('Continue, Question 3 of 5');

    expect(selectActiveSet(store.getState())?.questionIndex).toBe(2);
  });
});

describe('questions that are drawn ahead', () => {
  it('start no set before the tap', async () => {
    const { store } = await renderTopic();

    await advanceTimers(DRAW_DELAY_MS);

    expect(store.getState().practice.sets).toEqual({});
  });

  it('load the templates before the tap', async () => {
    await renderTopic();
    TEMPLATE_LOADERS.sums.mockClear();

    await advanceTimers(DRAW_DELAY_MS);

    expect(TEMPLATE_LOADERS.sums).toHaveBeenCalled();
  });

  it('are discarded when another screen records answers', async () => {
    const { store } = await renderTopic();
    await advanceTimers(DRAW_DELAY_MS);
    await act(() => router.push('/challenge/unit'));
    await act(() => answerQuestions(store, [true, true, true, true, false]));
    const missedTemplateId = selectActiveSet(store.getState()).questions[4].templateId;
    await act(() => router.back());

    await pressButton(/^Practise/);

    expect(selectActiveSet(store.getState()).questions[0].templateId).toBe(missedTemplateId);
  });
});
