import '../../../test/mock-narrated-course';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  answerQuestions,
  CHALLENGE_SCOPE,
  completeChallenge,
  submitCorrectAnswer,
  WRONG_NUMBER,
} from '../../../test/fixtures/practice-actions';
import { advanceTimers, createTestServices, renderApp } from '../../../test/render-app';
import { pressButton, pressButtons } from '../../../test/user-actions';
import { playHaptic } from '../../components/haptics';
import { selectActiveSet } from '../../store/selectors/practice';
import { createAppStore } from '../../store/store';

jest.mock('../../components/haptics');

async function relaunchApp(arrangeStore) {
  const services = createTestServices();
  arrangeStore(createAppStore(services));
  jest.clearAllMocks();
  return renderApp('/', { services });
}

const renderThirdQuestion = () =>
  relaunchApp((store) => answerQuestions(store, [true, false], CHALLENGE_SCOPE));
const renderSummary = (correctCount) => relaunchApp((store) => completeChallenge(store, correctCount));

it('starts from the tile on Home', async () => {
  await renderApp();
  await pressButtons(['Unit 1 Challenge', 'Start challenge']);
  expect(screen.getByRole('progressbar', { name: 'Question 1 of 10' })).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown unit', async () => {
  await renderApp('/challenge/constructor');
  expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
});

describe('an unfinished challenge', () => {
  it('relaunches into the current question', async () => {
    await renderThirdQuestion();
    expect(screen.getByRole('progressbar', { name: 'Question 3 of 10' })).toBeOnTheScreen();
  });

  it.each([/^Hint/, /^Balance/])('has no element labelled %s', async (label) => {
    await renderThirdQuestion();
    expect(screen.queryByLabelText(label)).toBeNull();
  });

  it('plays no feedback for an answer', async () => {
    const { store } = await renderThirdQuestion();
    await act(() => submitCorrectAnswer(store));
    await advanceTimers(1000);
    expect(playHaptic).not.toHaveBeenCalled();
  });

  it('offers "Continue" after an exit', async () => {
    await renderThirdQuestion();
    await pressButton('Close challenge');
    expect(screen.getByRole('button', { name: 'Continue, Question 3 of 10' })).toBeOnTheScreen();
  });

  it('shows no answers through a deep link', async () => {
    await renderThirdQuestion();
    await act(() => router.push('/challenge-answers/unit'));
    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });
});

describe('a finished challenge', () => {
  it.each([
    [5, 'Good effort!'],
    [10, 'Gold medal!'],
  ])('titles a score of %i "%s"', async (correctCount, name) => {
    await renderSummary(correctCount);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows the given answer of the selected question', async () => {
    const { store } = await renderSummary(0);
    const index = selectActiveSet(store.getState()).questions.findLastIndex(({ choiceIds }) => !choiceIds);
    await pressButton(`Question ${index + 1}, wrong`);
    expect(screen.getByText(`Your answer: ${WRONG_NUMBER}`)).toBeOnTheScreen();
  });

  it('opens the explanation of a question', async () => {
    await renderSummary(8);
    await pressButtons(['See answers', 'Watch explanation']);
    expect(screen.getByRole('heading', { name: 'Explanation' })).toBeOnTheScreen();
  });

  it('returns to the summary after the last answer', async () => {
    await renderSummary(8);
    await pressButtons(['Question 9, right', 'Next', 'Finish']);
    expect(screen.getByLabelText('Score: 8 out of 10')).toBeOnTheScreen();
  });

  it('shows the medal on the tile', async () => {
    await renderSummary(8);
    await pressButtons(['Done', 'Back']);
    expect(screen.getByRole('button', { name: 'Unit 1 Challenge, Silver medal' })).toBeOnTheScreen();
  });
});
