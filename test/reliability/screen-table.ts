import { fireEvent, screen } from '@testing-library/react-native';

import { REVIEW_SCOPE } from '../../src/domain/practice-set';
import { hintOpened, setExited } from '../../src/store/slices/practice';
import type { AppStore } from '../../src/store/store';
import { exchangeCertificate } from '../../src/store/thunks/certificates';
import { openSet, openTopicSet, submitAnswer } from '../../src/store/thunks/practice';
import { certificates, lessons } from '../fixtures/content-file';
import { answerQuestions, CHALLENGE_SCOPE, completeChallenge } from '../fixtures/practice-actions';
import { createTemplateStats } from '../fixtures/records';
import { pressButton, pressButtons, submitChoice } from '../user-actions';
import type { ScreenSetup } from './open-screen';

interface ScreenRow extends ScreenSetup {
  name: string;
  /** The screen below this one in the stack. */
  previousUrl?: string;
  /** The pathname after Android Back, or null when Back leaves the app. The default is previousUrl. */
  backPathname?: string | null;
}

const CERTIFICATE_SETUP = {
  state: { profile: { coins: 250, coinsEarnedTotal: 250 } },
  arrangeStore: (store: AppStore) => store.dispatch(exchangeCertificate(certificates[0])),
};
const REVIEW_DUE_STATE = {
  history: {
    templateStats: createTemplateStats({
      'sums/level-0': { state: 'learning', lastAt: '2020-01-01T09:00:00.000Z' },
    }),
  },
};
const PARENT_SETUP = {
  arrangeStore(store: AppStore) {
    answerQuestions(store, [false]);
    store.dispatch(setExited());
  },
};
const LESSON_SETUP = { url: '/lesson/sums', previousUrl: '/topic/sums' };

function createSetSetup(topicId: string) {
  return { url: '/practice', arrangeStore: (store: AppStore) => store.dispatch(openTopicSet(topicId)) };
}

/** Every screen and sheet, with the fixture course. */
export const SCREEN_TABLE: ScreenRow[] = [
  { name: 'First run', url: '/welcome', state: { profile: { createdAt: null } }, backPathname: null },
  { name: 'Home', url: '/', state: REVIEW_DUE_STATE, backPathname: null },
  { name: 'Not found', url: '/topic/unknown', previousUrl: '/' },
  { name: 'Topic', url: '/topic/sums', previousUrl: '/' },
  { name: 'Lesson', ...LESSON_SETUP },
  {
    name: 'Lesson at a cue',
    ...LESSON_SETUP,
    arrangeScreen: ({ emitTimeUpdates }) => emitTimeUpdates(lessons[0].exampleCues[0].atSec),
  },
  { name: 'Lesson at its end', ...LESSON_SETUP, arrangeScreen: ({ emitEnd }) => emitEnd() },
  {
    name: 'Question',
    url: '/practice',
    arrangeStore(store) {
      store.dispatch(openTopicSet('words'));
      store.dispatch(hintOpened());
    },
    async arrangeScreen() {
      await fireEvent.press(screen.getByRole('radio', { name: 'Even' }));
      await pressButton('Read to me');
    },
    previousUrl: '/topic/words',
  },
  {
    name: 'Hint',
    ...createSetSetup('words'),
    arrangeScreen: () => pressButton('Hint'),
    backPathname: '/practice',
  },
  {
    name: 'Drawing',
    ...createSetSetup('words'),
    arrangeScreen: () => pressButton('Draw'),
    previousUrl: '/topic/words',
    backPathname: '/practice',
  },
  {
    name: 'Result',
    ...createSetSetup('pictures'),
    arrangeScreen: () => submitChoice('A pink square'),
    previousUrl: '/topic/pictures',
  },
  {
    name: 'Explanation',
    url: '/practice',
    arrangeStore(store) {
      store.dispatch(openTopicSet('words'));
      store.dispatch(submitAnswer('odd'));
    },
    arrangeScreen: () => pressButton('Watch explanation'),
    backPathname: '/practice',
  },
  {
    name: 'Set summary',
    url: '/practice',
    arrangeStore: (store) => answerQuestions(store, Array(5).fill(false)),
    previousUrl: '/topic/sums',
  },
  {
    name: 'Review summary',
    url: '/practice',
    state: REVIEW_DUE_STATE,
    arrangeStore: (store) => answerQuestions(store, Array(5).fill(false), REVIEW_SCOPE),
    previousUrl: '/',
  },
  { name: 'Challenge', url: '/challenge/unit', previousUrl: '/' },
  {
    name: 'Challenge question',
    url: '/practice',
    arrangeStore: (store) => store.dispatch(openSet(CHALLENGE_SCOPE)),
    arrangeScreen: () => pressButton('7'),
    previousUrl: '/challenge/unit',
  },
  {
    name: 'Challenge summary',
    url: '/practice',
    arrangeStore: (store) => completeChallenge(store, 0),
    previousUrl: '/challenge/unit',
  },
  {
    name: 'Challenge answers',
    url: '/challenge-answers/unit?initialIndex=8',
    arrangeStore: (store) => completeChallenge(store, 0),
    previousUrl: '/practice',
  },
  { name: 'Certificates', url: '/certificates', ...CERTIFICATE_SETUP, previousUrl: '/' },
  {
    name: 'Exchange',
    url: '/certificates',
    ...CERTIFICATE_SETUP,
    arrangeScreen: () => fireEvent.press(screen.getAllByRole('button', { name: /^Exchange/ })[0]),
    backPathname: '/certificates',
  },
  {
    name: 'Certificate',
    url: `/certificate/${certificates[0].id}`,
    ...CERTIFICATE_SETUP,
    previousUrl: '/certificates',
  },
  { name: 'Parent gate', url: '/parent', isGateLocked: true, previousUrl: '/' },
  { name: 'Statistics', url: '/parent', ...PARENT_SETUP, previousUrl: '/' },
  { name: 'Topic detail', url: '/parent/topic/sums', ...PARENT_SETUP, previousUrl: '/parent' },
  { name: 'Missed question', url: '/parent/attempt/0', ...PARENT_SETUP, previousUrl: '/parent/topic/sums' },
  { name: 'Settings', url: '/parent/settings', previousUrl: '/parent' },
  {
    name: 'Unsaved nickname',
    url: '/parent/settings',
    async arrangeScreen() {
      await fireEvent.changeText(screen.getByDisplayValue('Mia'), 'Leo');
      await pressButton('Back');
    },
    backPathname: '/parent/settings',
  },
  {
    name: 'Reset',
    url: '/parent/settings',
    arrangeScreen: () => pressButtons(['Reset all progress', 'Yes, reset']),
    backPathname: '/parent/settings',
  },
];

export function getScreenSetup(screenName: string) {
  return SCREEN_TABLE.find(({ name }) => name === screenName);
}
