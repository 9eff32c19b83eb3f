import { expect } from '@playwright/test';

import { submitCorrectAnswer, tapButton, tapButtons } from './support/actions';
import { test } from './support/fixtures';
import { getHeading, getLessonVideo, getSetPosition } from './support/locators';
import { expectPlayback, findVoicePlayer } from './support/media';

test('A play-through from first run to a certificate logs no warning or error', async ({
  page,
  launchApp,
}) => {
  await test.step('enter a nickname', async () => {
    await launchApp('/');
    await page.getByRole('textbox', { name: 'Nickname' }).fill('Mia');
    await tapButton(page, 'Let’s go!');
  });

  await test.step('start the first lesson and seek to its end', async () => {
    await tapButtons(page, ['Start', /^Lesson,/]);
    await expectPlayback(getLessonVideo(page));
    const slider = page.getByRole('slider', { name: 'Lesson position' });
    const { width, height } = await slider.boundingBox();
    await slider.tap({ position: { x: width - 4, y: height / 2 } });
    await tapButton(page, 'Practise now');
  });

  await test.step('play the first question and its explanation', async () => {
    await tapButton(page, 'Read to me');
    await expectPlayback(await findVoicePlayer(page));
    await submitCorrectAnswer(page);
    await tapButton(page, 'Watch explanation');
    await expect(page.getByRole('dialog', { name: 'Explanation' })).toBeVisible();
    await expectPlayback(await findVoicePlayer(page));
    await tapButtons(page, ['Got it', 'Next']);
  });

  await test.step('finish the set', async () => {
    for (const questionNumber of [2, 3, 4, 5]) {
      await expect(getSetPosition(page, questionNumber)).toBeVisible();
      await submitCorrectAnswer(page);
      await tapButton(page, 'Next');
    }
    await expect(page.getByRole('group', { name: 'Score: 5 out of 5' })).toBeVisible();
    await tapButton(page, 'Back to topic');
    await expect(page.getByRole('button', { name: /^Lesson, .+, Watched$/ })).toBeVisible();
  });

  await test.step('exchange the coins', async () => {
    await tapButtons(page, ['Back', 'Certificates', /^Exchange 50 coins/, 'Yes, exchange']);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/certificate/bright-beginner');
    await expect(getHeading(page, 'Bright Beginner')).toBeVisible();
    await expect(page.getByText('Mia', { exact: true })).toBeVisible();
  });
});
