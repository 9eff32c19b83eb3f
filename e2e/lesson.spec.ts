import { expect } from '@playwright/test';
import { minBy } from 'es-toolkit';

import { catalog } from '../src/content/catalog';
import { tapButton, tapButtons } from './support/actions';
import { test } from './support/fixtures';
import { getBalance, getButton, getHeading, getLessonVideo } from './support/locators';
import { expectPlayback, setPlaybackRate } from './support/media';

test('First run', async ({ page, launchApp }) => {
  const tileNames = catalog.topics.map(({ title }) => `${title}, 0 of 3 stars`);
  await launchApp('/');

  await tapButton(page, 'Skip');

  await expect(getHeading(page, 'Hi, Learner!')).toBeVisible();
  await expect(getBalance(page, 0)).toBeVisible();
  for (const name of tileNames) {
    await getButton(page, name).scrollIntoViewIfNeeded();
    await expect(getButton(page, name)).toBeInViewport();
  }

  await tapButtons(page, [tileNames.at(-1), /^Lesson,/]);

  await expectPlayback(getLessonVideo(page));
});

test('Example pause', async ({ page, launchApp }) => {
  // Every frame before the cue is decoded, so the earliest cue is the cheapest.
  const lesson = minBy(catalog.lessons, ({ exampleCues }) => exampleCues[0].atSec);
  const [cue] = lesson.exampleCues;
  const video = getLessonVideo(page);
  const overlay = getHeading(page, 'Think about it first');
  await launchApp(`/topic/${lesson.topicId}`, {});

  await tapButton(page, /^Lesson,/);
  await expectPlayback(video);
  await setPlaybackRate(video, 16);

  await expect(overlay).toBeVisible({ timeout: 400_000 });
  await expect(video).toHaveJSProperty('paused', true);
  expect(await video.evaluate((element) => element.currentTime)).toBeCloseTo(cue.atSec, 1);

  await setPlaybackRate(video, 1);
  await tapButton(page, 'Show me');

  await expect(overlay).toBeHidden();
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(cue.atSec + 0.3);
});
