import '../../../test/mock-narrated-course';

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { loadCurrentQuestion, WRONG_NUMBER } from '../../../test/fixtures/practice-actions';
import { listNarratedTexts } from '../../../test/fixtures/silent-narration';
import { advanceTimers } from '../../../test/render-app';
import { renderPractice } from '../../../test/render-practice';
import { pressButton, pressButtons, submitChoice, submitDigits } from '../../../test/user-actions';
import { playHaptic } from '../../components/haptics';
import { submitAnswer } from '../../store/thunks/practice';

jest.mock('../../components/haptics');

function listFeedbackEvents() {
  return jest
    .mocked(playHaptic)
    .mock.calls.flat()
    .filter((event) => event !== 'tap');
}

describe('a correct answer', () => {
  it.each([
    { buttonNames: [], coins: 10 },
    { buttonNames: ['Read to me'], coins: 10 },
    { buttonNames: ['Hint', 'Let me try'], coins: 5 },
  ])('adds $coins coins after pressing $buttonNames', async ({ buttonNames, coins }) => {
    const { store } = await renderPractice('sums');
    await pressButtons(buttonNames);
    await submitDigits(loadCurrentQuestion(store).answer);
    await advanceTimers(2000);
    expect(screen.getByRole('img', { name: `${coins} coins earned` })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /Balance/ })).toHaveTextContent(String(coins));
  });

  it('pauses the teacher behind the explanation', async () => {
    await renderPractice('words');
    await submitChoice('Even');

    await pressButton('Watch explanation');

    const pausedViews = screen.container.queryAll(
      ({ props }) => StyleSheet.flatten(props.style)?.animationPlayState === 'paused',
    );
    expect(pausedViews).toHaveLength(1);
  });

  it('plays the feedback events "correct" and then "coin"', async () => {
    await renderPractice('words');
    await submitChoice('Even');
    await advanceTimers(2000);
    expect(listFeedbackEvents()).toEqual(['correct', 'coin']);
  });
});

describe('a wrong answer', () => {
  it('shows the correct answer, the solution and the question', async () => {
    const { store } = await renderPractice('sums');
    const { answer, text, explanation } = loadCurrentQuestion(store);
    await submitDigits(WRONG_NUMBER);
    expect(screen.getByLabelText(`The answer is ${answer}`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Solution')).toHaveTextContent(
      `1${explanation[0].text}2${explanation[1].text}`,
    );
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('announces the result to screen readers', async () => {
    await renderPractice('words');
    await submitChoice('Odd');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Not quite.*The answer is Even\.$/s),
    );
  });

  it('shows and narrates a known mistake', async () => {
    const { store } = await renderPractice('sums');
    const [mistake] = loadCurrentQuestion(store).mistakes;
    await submitDigits(mistake.answer);
    expect(screen.getByText(`You said ${mistake.answer}. That takes away.`)).toBeOnTheScreen();
    expect(listNarratedTexts()).toEqual(['That takes away.']);
  });

  it('shows the picked picture beside the correct one', async () => {
    await renderPractice('pictures');
    await submitChoice('A pink square');
    expect(screen.getByRole('img', { name: 'A pink square' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'A blue circle' })).toBeOnTheScreen();
  });
});

it('shows the answer after "I don\'t know"', async () => {
  await renderPractice('words');
  await pressButtons(['Hint', 'Let me try', "I don't know"]);
  expect(screen.getByRole('heading', { name: 'Not yet' })).toBeOnTheScreen();
  expect(screen.getByLabelText('The answer is Even')).toBeOnTheScreen();
});

it('narrates the explanation on "Watch explanation"', async () => {
  await renderPractice('words');
  await submitChoice('Odd');
  await pressButton('Watch explanation');
  expect(listNarratedTexts()).toEqual(['A double is even.']);
});

it('relaunches into the result without feedback or narration', async () => {
  await renderPractice('pictures', { arrangeStore: (store) => store.dispatch(submitAnswer('square')) });
  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect([...listFeedbackEvents(), ...listNarratedTexts()]).toEqual([]);
});
