import { expect, type Locator, type Page } from '@playwright/test';

import { tapButtons } from '../support/actions';
import { findQuestion } from '../support/content';
import { test } from '../support/fixtures';
import { buildSet, type Seed } from '../support/seed';
import { WIDEST_PROFILE, type AppState } from './app-state';
import { CERTIFICATE_STATES } from './certificate-states';
import { DRAWING_STATES } from './drawing-states';
import { HOME_STATES } from './home-states';
import { LESSON_STATES } from './lesson-states';
import { PARENT_STATES } from './parent-states';
import { PRACTICE_STATES } from './practice-states';
import { REVIEW_AND_CHALLENGE_STATES } from './review-and-challenge-states';
import { TOPIC_DETAIL_STATES } from './topic-detail-states';

const MIN_NOTICE_DURATION_MS = 4000;

export const APP_STATES = [
  ...HOME_STATES,
  ...LESSON_STATES,
  ...PRACTICE_STATES,
  ...DRAWING_STATES,
  ...REVIEW_AND_CHALLENGE_STATES,
  ...CERTIFICATE_STATES,
  ...PARENT_STATES,
  ...TOPIC_DETAIL_STATES,
];

function buildSeed({ seed, matchesQuestion }: AppState): Seed {
  const profile = { ...WIDEST_PROFILE, ...seed?.profile };
  if (!matchesQuestion) return { ...seed, profile };
  return { ...seed, profile, activeSet: buildSet([findQuestion(matchesQuestion)]) };
}

/** Drops the long timeouts, so that a transient notice stays visible while it is inspected. */
function disableNoticeTimeouts(page: Page) {
  return page.addInitScript((minDelayMs) => {
    const setNativeTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= minDelayMs ? 0 : setNativeTimeout(callback, delayMs, ...args);
  }, MIN_NOTICE_DURATION_MS);
}

/** A seeded celebration plays its haptic effect before any tap, which Chromium blocks with an error. */
function stubVibration(page: Page) {
  return page.addInitScript(() => {
    navigator.vibrate = () => true;
  });
}

/** Declares a test that reaches `state` with reduced motion, and then calls inspectPage. */
export function declareStateTest(
  state: AppState,
  inspectPage: (page: Page, expectedElement: Locator) => Promise<void>,
) {
  test.describe(() => {
    test.use({
      expectedErrorPattern: state.expectedErrorPattern,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test(state.name, async ({ page, launchApp }) => {
      const expectedElement = page.getByText(state.expectedText).filter({ visible: true }).first();
      await stubVibration(page);
      if (state.isTransient) await disableNoticeTimeouts(page);
      await state.injectFault?.(page);
      await launchApp(state.route, buildSeed(state));
      await state.runActions?.(page);
      await tapButtons(page, state.buttonNames ?? []);
      await expect(expectedElement).toBeVisible();

      await inspectPage(page, expectedElement);
    });
  });
}
