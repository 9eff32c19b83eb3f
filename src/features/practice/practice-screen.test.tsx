import '../../../test/mock-narrated-course';

import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';

import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { advanceTimers, renderApp } from '../../../test/render-app';
import { renderPractice } from '../../../test/render-practice';
import { pressButton, submitChoice } from '../../../test/user-actions';
import { selectActiveSet } from '../../store/selectors/practice';
import { questionReplaced } from '../../store/slices/practice';

function renderThirdQuestion() {
  return renderPractice('sums', { arrangeStore: (store) => answerQuestions(store, [true, false]) });
}

function renderSummary(correctCount: number) {
  const outcomes = range(5).map((index) => index < correctCount);
  return renderPractice('sums', { arrangeStore: (store) => answerQuestions(store, outcomes) });
}

it('redirects to Home without an active set', async () => {
  const { getPathname } = await renderApp('/practice');
  expect(getPathname()).toBe('/');
});

it('relaunches into the same question after the app unmounts', async () => {
  const { services, unmount } = await renderThirdQuestion();
  await unmount();
  await advanceTimers(0);
  await renderApp('/', { services });
  expect(screen.getByRole('progressbar', { name: 'Question 3 of 5' })).toBeOnTheScreen();
});

it('replaces a stored question whose template was removed', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const removedQuestion = {
    templateId: 'sums/removed',
    params: {},
    choiceIds: null,
    hintUsed: false,
    result: null,
  };
  await renderPractice('sums', {
    arrangeStore: (store) => store.dispatch(questionReplaced(removedQuestion)),
  });
  warnSpy.mockRestore();
  expect(screen.getByRole('heading', { name: /^What is/ })).toBeOnTheScreen();
});

describe.each([
  ['the close button', () => pressButton('Close practice')],
  ['a back navigation', () => act(() => router.back())],
])('after %s', (_description, exitSet) => {
  it('shows Topic and deactivates the set', async () => {
    const { store, getPathname } = await renderThirdQuestion();
    await exitSet();
    expect(getPathname()).toBe('/topic/sums');
    expect(selectActiveSet(store.getState())).toBeUndefined();
  });

  it('continues at the same question', async () => {
    await renderThirdQuestion();
    await exitSet();
    await pressButton(/^Continue/);
    expect(screen.getByRole('progressbar', { name: 'Question 3 of 5' })).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('shows the score and the coins', async () => {
    await renderSummary(4);
    expect(screen.getByLabelText('Score: 4 out of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('40 coins earned')).toBeOnTheScreen();
  });

  it('celebrates a star earned in the five questions', async () => {
    await renderPractice('words');
    for (let questionIndex = 0; questionIndex < 5; questionIndex += 1) {
      await submitChoice('Even');
      await pressButton('Next');
    }
    expect(screen.getByText('You earned a new star!')).toBeOnTheScreen();
  });

  it('does not celebrate a star for a perfect score alone', async () => {
    await renderSummary(5);
    expect(screen.getByRole('heading', { name: 'Perfect set!' })).toBeOnTheScreen();
    expect(screen.queryByText('You earned a new star!')).toBeNull();
  });

  it.each([0, 1])('offers the lesson for a score of %i', async (correctCount) => {
    const { getPathname } = await renderSummary(correctCount);
    await pressButton('Watch the lesson');
    expect(getPathname()).toBe('/lesson/sums');
  });

  it('does not offer the lesson for a score of 2', async () => {
    await renderSummary(2);
    expect(screen.queryByRole('button', { name: 'Watch the lesson' })).toBeNull();
  });

  it('starts a new set on "Another set"', async () => {
    await renderSummary(3);
    await pressButton('Another set');
    expect(screen.getByRole('progressbar', { name: 'Question 1 of 5' })).toBeOnTheScreen();
  });

  it('opens Topic on "Back to topic"', async () => {
    const { getPathname } = await renderSummary(3);
    await pressButton('Back to topic');
    expect(getPathname()).toBe('/topic/sums');
  });
});
