import { act, screen } from '@testing-library/react-native';
import { globSync } from 'tinyglobby';

import { completeChallenge } from '../fixtures/practice-actions';
import { pressButton } from '../user-actions';
import { openScreen, queryHeading } from './open-screen';

const NOT_FOUND_HEADING = 'We can’t find that page';
const PARAMETER_PATTERN = /\[(\w+)\]/;
const KNOWN_IDS = { topicId: 'sums', unitId: 'unit', certificateId: 'logic-star', attemptIndex: '0' };
const UNKNOWN_IDS = ['unknown', '999', 'constructor', '%E0%A4'];

/** A new file in src/app fails its test until it has an entry. */
const HEADINGS_BY_ROUTE = {
  // A launch without a link reopens the active set.
  '/': 'Gold medal!',
  '/welcome': 'Hi, Mia!',
  '/topic/[topicId]': 'Topic sums',
  '/lesson/[topicId]': 'Topic sums',
  '/practice': 'Gold medal!',
  '/challenge/[unitId]': 'Unit 1 Challenge',
  '/challenge-answers/[unitId]': 'Question 1 of 10',
  '/certificates': 'Certificates',
  '/certificate/[certificateId]': 'Not yours yet',
  '/parent': 'Statistics',
  '/parent/settings': 'Settings',
  '/parent/topic/[topicId]': 'The idea',
  '/parent/attempt/[attemptIndex]': /^(Sum|Odd or even|Round shape)$/,
};

const routes = globSync('**/*.tsx', { cwd: 'src/app', ignore: ['**/_layout.tsx', '+not-found.tsx'] })
  .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '')}`)
  .sort();
const parentRoutes = routes.filter((route) => route.startsWith('/parent'));

// The router copies this function on its first render.
const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** The default id is the known one. */
function buildUrl(route: string, id?: string) {
  return route.replace(PARAMETER_PATTERN, (_match, name) => id ?? KNOWN_IDS[name]);
}

/** openLink delivers a URL to the running app. */
async function launchApp(url: string, setup = {}) {
  const app = await openScreen({ url, arrangeStore: (store) => completeChallenge(store, 10), ...setup });
  function openLink(path: string) {
    const [, listener] = addLinkListener.mock.lastCall;
    return act(() => listener({ url: `mathtutorialkids:/${path}` }));
  }
  return { ...app, openLink };
}

it.each(routes)('launches into %s', async (route) => {
  await launchApp(buildUrl(route));

  expect(queryHeading(HEADINGS_BY_ROUTE[route] ?? route)).toBeOnTheScreen();
});

it.each(routes.filter((route) => PARAMETER_PATTERN.test(route)))(
  'shows the not-found screen for unknown ids at %s',
  async (route) => {
    const { openLink } = await launchApp(buildUrl(route));

    for (const id of UNKNOWN_IDS) {
      await openLink(buildUrl(route, id));
      expect(queryHeading(NOT_FOUND_HEADING)).toBeOnTheScreen();
    }
  },
);

it.each(['/topic', '/parent/unknown', '/_sitemap'])('shows the not-found screen at %s', async (url) => {
  await launchApp(url, { isGateLocked: true });

  expect(queryHeading(NOT_FOUND_HEADING)).toBeOnTheScreen();
});

it('stays on First run after a link to each route', async () => {
  const { openLink, getPathname } = await launchApp('/', { state: { profile: { createdAt: null } } });

  for (const route of routes) {
    await openLink(buildUrl(route));
    expect({ route, pathname: getPathname() }).toEqual({ route, pathname: '/welcome' });
  }
});

describe('the parent gate', () => {
  function listHeadings() {
    return screen.getAllByRole('heading').map(({ props }) => props.children);
  }

  it.each(parentRoutes)('is the only screen after a launch into %s', async (route) => {
    await launchApp(buildUrl(route), { isGateLocked: true });

    expect(listHeadings()).toEqual(['Parent gate']);
  });

  it('stays locked after a link to each parent route', async () => {
    const { openLink } = await launchApp('/topic/sums');

    for (const route of parentRoutes) {
      await openLink(buildUrl(route));
      expect({ route, headings: listHeadings() }).toEqual({ route, headings: ['Parent gate'] });
    }
  });

  it('locks when one link leaves the parent area and another returns', async () => {
    const { openLink } = await launchApp('/parent/settings');

    await openLink('/topic/sums');
    await openLink('/parent/settings');

    expect(listHeadings()).toEqual(['Parent gate']);
  });
});

it('starts a set of another topic after a link interrupts a set', async () => {
  const { openLink } = await launchApp('/practice');

  await openLink('/topic/words');
  await pressButton(/^Practise/);

  expect(screen.getByRole('progressbar', { name: 'Question 1 of 5' })).toBeOnTheScreen();
});
