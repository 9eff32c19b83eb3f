import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range, sumBy, uniq } from 'es-toolkit';
import { router } from 'expo-router';

import { advanceTimers } from '../render-app';
import { pressButton } from '../user-actions';
import { openScreen, querySheet } from './open-screen';
import { getScreenSetup, SCREEN_TABLE } from './screen-table';

const TAP_COUNT = 5;
/** Long enough for the navigation lock and the touch guards to expire. */
const IDLE_DURATION_MS = 1000;
/** A child's repeated taps are this far apart. */
const TAP_INTERVAL_MS = 350;
const SLIDER_TOUCH = { nativeEvent: { pageX: 100, locationX: 100, timestamp: 1 } };

function listControls() {
  return within(querySheet() ?? screen.container).getAllByRole(/^(button|radio|slider|switch|tab)$/, {
    disabled: false,
  });
}

async function tapControl(control) {
  if (control.props.role !== 'slider') return fireEvent.press(control);
  await fireEvent(control, 'responderGrant', SLIDER_TOUCH);
  await fireEvent(control, 'responderRelease', SLIDER_TOUCH);
}

/** Nothing renders between the taps, as when they queue behind a busy JS thread. No touch guard applies then. */
async function tapRepeatedly(control) {
  await act(async () => {
    for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex += 1) await tapControl(control);
  });
  await advanceTimers(IDLE_DURATION_MS);
}

function queryTouchGuard() {
  return (querySheet() ?? screen.container).queryAll(
    ({ props }) => props.collapsable === false && props.onTouchStart,
  )[0];
}

function readToggleState({ props }) {
  return { label: props.accessibilityLabel, isChecked: props.accessibilityState.checked };
}

function listRoutePaths({ routes }) {
  return routes.flatMap(({ name, state }) =>
    state ? listRoutePaths(state).map((path) => `${name}/${path}`) : [name],
  );
}

/** One tap changes each of these by at most 1. */
function readCounts({ store, getRouterState }) {
  const { history, profile, claims, practice } = store.getState();
  return {
    attemptCount: history.attemptCount,
    fullRewardCount: profile.coinsEarnedTotal / 10,
    claimCount: Object.keys(claims).length,
    setCount: Object.keys(practice.sets).length,
    stackDepth: getRouterState().routes[0].state.routes.length,
  };
}

function listViolations(app, previousCounts) {
  const { profile, claims, practice } = app.store.getState();
  const routePaths = listRoutePaths(app.getRouterState());
  const coinsSpent = sumBy(Object.values(claims), ({ cost }) => cost);
  const passedQuestions = Object.values(practice.sets).flatMap((set) =>
    set.questions.slice(0, set.questionIndex),
  );

  const violations = Object.entries(readCounts(app))
    .filter(([name, count]) => Math.abs(count - previousCounts[name]) > 1)
    .map(([name, count]) => `${name} changed from ${previousCounts[name]} to ${count}`);
  if (profile.coins !== profile.coinsEarnedTotal - coinsSpent) violations.push(`coins is ${profile.coins}`);
  if (passedQuestions.some(({ result }) => !result)) violations.push('questionIndex skipped a question');
  if (uniq(routePaths).length < routePaths.length) violations.push(`Duplicate route in [${routePaths}]`);
  return violations;
}

it.each(SCREEN_TABLE)('applies five fast taps on each control of $name at most once', async (setup) => {
  // React logs an error that a boundary catches, and the router logs an action that it cannot handle.
  const logError = jest.spyOn(console, 'error').mockClear();
  let app = await openScreen(setup);
  let controls = listControls();

  for (const controlIndex of range(controls.length)) {
    if (!listControls().includes(controls[controlIndex])) {
      await app.unmount();
      app = await openScreen(setup);
      controls = listControls();
    }
    const control = controls[controlIndex];
    const label = control.props.accessibilityLabel;
    const previousCounts = readCounts(app);

    await tapRepeatedly(control);

    expect({ label, violations: listViolations(app, previousCounts) }).toEqual({ label, violations: [] });
    // Closing an opened screen is faster than another launch.
    if (readCounts(app).stackDepth > previousCounts.stackDepth) await act(() => router.back());
  }
  expect(logError).not.toHaveBeenCalled();
});

it.each([
  { screenName: 'Question', role: 'button', name: 'Stop reading' },
  { screenName: 'Hint', role: 'button', name: 'Pause' },
  { screenName: 'Lesson', role: 'switch', name: 'Captions' },
])('toggles "$name" of $screenName once on a double tap', async ({ screenName, role, name }) => {
  await openScreen(getScreenSetup(screenName));
  const control = screen.getByRole(role, { name });

  await fireEvent.press(control);
  const stateAfterFirstTap = readToggleState(control);
  await advanceTimers(TAP_INTERVAL_MS);
  await fireEvent.press(control);

  expect(readToggleState(control)).toEqual(stateAfterFirstTap);
});

it('closes one screen of a deep stack on five fast taps', async () => {
  const app = await openScreen({ url: '/lesson/sums' }, ['/', '/topic/sums']);

  await tapRepeatedly(screen.getByRole('button', { name: 'Close lesson' }));

  expect(app.getPathname()).toBe('/topic/sums');
});

it.each([
  { screenName: 'Question', buttonName: 'Submit' },
  { screenName: 'Topic', buttonName: /^Practise/ },
  { screenName: 'Certificates', buttonName: /^Exchange 100/ },
])(
  'intercepts four more fast taps after a tap changes the view of $screenName',
  async ({ screenName, buttonName }) => {
    await openScreen(getScreenSetup(screenName));

    await pressButton(buttonName);
    for (let tapIndex = 1; tapIndex < TAP_COUNT; tapIndex += 1) {
      await advanceTimers(TAP_INTERVAL_MS);
      expect(queryTouchGuard()).toBeDefined();
      await fireEvent(queryTouchGuard(), 'touchStart');
    }
    await advanceTimers(IDLE_DURATION_MS);

    expect(queryTouchGuard()).toBeUndefined();
  },
);
