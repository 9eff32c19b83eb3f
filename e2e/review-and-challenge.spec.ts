import { expect } from '@playwright/test';
import { range, uniq } from 'es-toolkit';

import { catalog } from '../src/content/catalog';
import { submitCorrectAnswer, tapButton, tapButtons } from './support/actions';
import { test } from './support/fixtures';
import { getBalance, getButton, getHeading, getSetPosition } from './support/locators';
import { expectPlayback, findVoicePlayer } from './support/media';
import { buildAttempt } from './support/seed';
import { readAttempts } from './support/storage';

const UNIT_TOPICS = catalog.topics.filter(({ unitId }) => unitId === catalog.units[0].id);

async function answerChallengeQuestions(page, questionNumbers) {
  for (const questionNumber of questionNumbers) {
    await expect(getSetPosition(page, questionNumber, 10)).toBeVisible();
    await expect(getButton(page, 'Hint')).toBeHidden();
    await expect(page.getByRole('img', { name: /^Balance/ })).toBeHidden();
    await submitCorrectAnswer(page);
  }
}

test('Daily review', async ({ page, launchApp }) => {
  const dueTemplateIds = UNIT_TOPICS.slice(0, 2).flatMap(({ templateIds }) => templateIds.slice(0, 5));
  await launchApp('/', { attempts: dueTemplateIds.map((id) => buildAttempt(id, true)) });

  await tapButton(page, 'Review');
  for (const questionNumber of range(1, 6)) {
    await expect(getSetPosition(page, questionNumber)).toBeVisible();
    await submitCorrectAnswer(page);
    await tapButton(page, 'Next');
  }
  await expect(getHeading(page, 'Review done!')).toBeVisible();
  await tapButton(page, 'Go Home');

  await expect(page.getByText('Today’s review is done!')).toBeVisible();
  await expect(page.getByText('Up next')).toBeVisible();
  const reviewAttempts = (await readAttempts(page)).slice(dueTemplateIds.length);
  expect(uniq(reviewAttempts.map(({ topicId }) => topicId))).toHaveLength(2);
});

test('Unit challenge', async ({ page, launchApp }) => {
  await launchApp('/', {});

  await tapButtons(page, ['Unit 1 Challenge', 'Start challenge']);
  await answerChallengeQuestions(page, range(1, 4));
  await expect.poll(() => readAttempts(page)).toHaveLength(3);
  await launchApp('/');
  await answerChallengeQuestions(page, range(4, 11));
  await expect(getHeading(page, 'Gold medal!')).toBeVisible();

  await tapButton(page, 'Question 10, right');
  await expect(page.getByRole('list', { name: 'Solution' })).toBeVisible();
  await tapButton(page, 'Watch explanation');
  await expectPlayback(await findVoicePlayer(page));
  await tapButtons(page, ['Got it', 'Finish', 'Done', 'Back']);

  await expect(getButton(page, 'Unit 1 Challenge, Gold medal')).toBeVisible();
  await expect(getBalance(page, 100)).toBeVisible();
});
