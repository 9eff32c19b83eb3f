import { expect } from '@playwright/test';

import { catalog } from '../src/content/catalog';
import { readGateProduct, submitNumber, tapButton, tapButtons, unlockGate } from './support/actions';
import { LESSON, TOPIC } from './support/content';
import { rejectRandomValues } from './support/faults';
import { test } from './support/fixtures';
import { getBalance, getHeading, getTotal } from './support/locators';
import { buildAttempt } from './support/seed';
import { readAttempts } from './support/storage';

const PROGRESS = {
  profile: { nickname: 'Mia' },
  lessons: [{ lessonId: LESSON.id, watched: true }],
  attempts: [true, true, false, true].map((correct, index) =>
    buildAttempt(TOPIC.templateIds[index], correct),
  ),
};

test('Parent gate', async ({ page, launchApp }) => {
  await launchApp('/', PROGRESS);

  await tapButton(page, 'Parents');
  await submitNumber(page, (await readGateProduct(page)) + 1);

  await expect(getHeading(page, 'Hi, Mia!')).toBeVisible();
  await expect(page).toHaveURL('/');

  await tapButton(page, 'Parents');
  await unlockGate(page);

  await expect(getHeading(page, 'Statistics')).toBeVisible();
  await expect(getTotal(page, `Lessons watched: 1 of ${catalog.lessons.length}`)).toBeVisible();
  await expect(getTotal(page, 'Questions answered: 4')).toBeVisible();
  await expect(getTotal(page, 'Accuracy: 75%')).toBeVisible();
  await expect(getTotal(page, 'Coins earned: 30')).toBeVisible();
});

test('Reset', async ({ page, launchApp }) => {
  await launchApp('/parent', PROGRESS);
  await unlockGate(page);

  await tapButtons(page, ['Settings', 'Reset all progress', 'Yes, reset', 'Delete forever']);

  await expect(page).toHaveURL('/welcome');
  expect(await readAttempts(page)).toEqual([]);
  await tapButton(page, 'Skip');
  await expect(getBalance(page, 0)).toBeVisible();
  await tapButton(page, 'Parents');
  await unlockGate(page);
  await expect(getHeading(page, 'No practice yet')).toBeVisible();
  await expect(getTotal(page, `Lessons watched: 0 of ${catalog.lessons.length}`)).toBeVisible();
  await expect(getTotal(page, 'Coins earned: 0')).toBeVisible();
});

test.describe(() => {
  test.use({ expectedErrorPattern: /Injected fault/ });

  test('A render error in the gate leads to Home', async ({ page, launchApp }) => {
    await launchApp('/', PROGRESS);
    await rejectRandomValues(page);

    await tapButtons(page, ['Parents', 'Go Home']);

    await expect(getHeading(page, 'Hi, Mia!')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});
