import { catalog } from '../../src/content/catalog';
import { STORAGE_VERSION } from '../../src/store/persistence/snapshot';
import { LESSON, TOPIC } from '../support/content';
import { rejectRandomValues, rejectStorageCalls } from '../support/faults';
import { buildAttempt, buildSet } from '../support/seed';
import { SNAPSHOT_STORAGE_KEY } from '../support/storage';
import type { AppState } from './app-state';

const TOPIC_ROUTE = `/topic/${TOPIC.id}`;
const FIRST_RUN = { profile: { createdAt: null } };
const ALL_MASTERED = {
  attempts: [...catalog.templates, ...catalog.templates].map(({ id }) => buildAttempt(id, true, new Date())),
  lessons: catalog.lessons.map(({ id }) => ({ lessonId: id, watched: true })),
};
const PARTLY_MASTERED = {
  attempts: [0, 0, 1, 1, 2, 2, 3, 4].map((index) => buildAttempt(TOPIC.templateIds[index], index < 4)),
  lessons: [{ lessonId: LESSON.id, lastPositionSec: 60 }],
};

export const HOME_STATES: AppState[] = [
  { name: 'welcome', seed: FIRST_RUN, route: '/', expectedText: 'Skip' },
  {
    name: 'welcome-invalid-nickname',
    isVariant: true,
    seed: FIRST_RUN,
    route: '/',
    runActions: (page) => page.getByRole('textbox', { name: 'Nickname' }).fill('Maximiliano the Great'),
    expectedText: 'Use 12 characters or fewer',
  },
  { name: 'home', route: '/', expectedText: 'Up next' },
  {
    name: 'home-all-mastered',
    isVariant: true,
    seed: ALL_MASTERED,
    route: '/',
    expectedText: 'You earned every star!',
  },
  {
    name: 'notice-unreadable-storage',
    seed: { rawEntries: { [SNAPSHOT_STORAGE_KEY]: '{"version":' } },
    route: '/',
    expectedText: 'Some progress could not be read',
  },
  {
    name: 'notice-newer-version',
    isVariant: true,
    seed: { rawEntries: { [SNAPSHOT_STORAGE_KEY]: JSON.stringify({ version: STORAGE_VERSION + 1 }) } },
    route: '/',
    expectedText: 'This app needs an update',
  },
  {
    name: 'notice-failed-write',
    isVariant: true,
    injectFault: (page) => rejectStorageCalls(page, 'setItem'),
    expectedErrorPattern: /Injected fault/,
    route: TOPIC_ROUTE,
    buttonNames: [/^Practise/],
    expectedText: 'Progress could not be saved',
  },
  {
    name: 'notice-unavailable-storage',
    isVariant: true,
    injectFault: (page) => rejectStorageCalls(page, 'getItem'),
    expectedErrorPattern: /Injected fault/,
    route: '/',
    expectedText: 'Your progress could not be opened',
  },
  { name: 'unknown-route', route: '/unknown', expectedText: 'We can’t find that page' },
  {
    name: 'error-boundary',
    isVariant: true,
    expectedErrorPattern: /Injected fault/,
    route: '/',
    runActions: rejectRandomValues,
    buttonNames: ['Parents'],
    expectedText: 'Oops! Something went wrong',
  },
  { name: 'topic-new', isVariant: true, route: TOPIC_ROUTE, expectedText: 'Come and watch' },
  {
    name: 'topic-in-progress',
    seed: { ...PARTLY_MASTERED, activeSet: buildSet() },
    route: TOPIC_ROUTE,
    expectedText: 'Let’s finish',
  },
  {
    name: 'topic-all-mastered',
    isVariant: true,
    seed: ALL_MASTERED,
    route: TOPIC_ROUTE,
    expectedText: 'Practise again',
  },
];
