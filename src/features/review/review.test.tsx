import '../../../test/mock-narrated-course';

import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { spyOnAppState } from '../../../test/app-state';
import { answerQuestions } from '../../../test/fixtures/practice-actions';
import { createTemplateStats } from '../../../test/fixtures/records';
import { advanceTimers, createTestServices, renderApp } from '../../../test/render-app';
import { pressButton, pressButtons } from '../../../test/user-actions';
import { REVIEW_SCOPE } from '../../domain/practice-set';
import { createAppStore } from '../../store/store';

const FIVE_CORRECT = [true, true, true, true, true];

/** Launches with templateCount learning templates of age ageDays, after a review with the given outcomes. */
function launchApp({ ageDays = 1, templateCount = 5, outcomes = [] } = {}) {
  const stat = {
    state: 'learning',
    consecutiveCorrectCount: 1,
    lastAt: subDays(new Date(), ageDays).toISOString(),
  };
  const templateStats = createTemplateStats(
    Object.fromEntries(range(templateCount).map((index) => [`sums/level-${index}`, stat])),
  );
  const services = createTestServices({ history: { templateStats } });
  if (outcomes.length > 0) answerQuestions(createAppStore(services), outcomes, REVIEW_SCOPE);
  return renderApp('/', { services });
}

it('shows "Up next" when nothing is due', async () => {
  await launchApp({ ageDays: 0 });
  expect(screen.getByText('Up next')).toBeOnTheScreen();
});

it('starts a set with hints from Home', async () => {
  await launchApp();
  await pressButton('Review');
  expect(screen.getByRole('button', { name: 'Hint' })).toBeOnTheScreen();
});

it('continues from Home after a relaunch and an exit', async () => {
  await launchApp({ outcomes: [true, false] });
  await pressButtons(['Close practice', 'Continue']);
  expect(screen.getByRole('progressbar', { name: 'Question 3 of 5' })).toBeOnTheScreen();
});

describe('a finished review', () => {
  it('celebrates a star gained in any topic', async () => {
    await launchApp({ outcomes: FIVE_CORRECT });
    expect(screen.getByText('You earned a new star!')).toBeOnTheScreen();
  });

  it('is acknowledged on Home', async () => {
    await launchApp({ outcomes: FIVE_CORRECT });
    await pressButton('Go Home');
    expect(screen.getByText('Today’s review is done!')).toBeOnTheScreen();
  });

  it('omits "Review more" when nothing is due', async () => {
    await launchApp({ outcomes: [true, false, false, true, true] });
    expect(screen.queryByRole('button', { name: 'Review more' })).toBeNull();
  });

  it('starts another set on "Review more"', async () => {
    await launchApp({ templateCount: 6, outcomes: FIVE_CORRECT });
    await pressButton('Review more');
    expect(screen.getByRole('progressbar', { name: 'Question 1 of 5' })).toBeOnTheScreen();
  });
});

describe('when the date changes', () => {
  it('offers the review in the foreground', async () => {
    await launchApp({ ageDays: 0 });
    jest.setSystemTime(addDays(new Date(), 1));
    await advanceTimers(60_000);
    expect(screen.getByText('Daily review')).toBeOnTheScreen();
  });

  it('offers the review on return from the background', async () => {
    const { emitAppState } = spyOnAppState();
    await launchApp({ ageDays: 0 });
    await emitAppState('background');
    jest.setSystemTime(addDays(new Date(), 1));
    await emitAppState('active');
    expect(screen.getByText('Daily review')).toBeOnTheScreen();
  });
});
