import { expect } from '@playwright/test';

import { stripMarks } from '../src/scene/rich-text';
import { tapButton, tapButtons, unlockGate } from './support/actions';
import { getQuestion, TOPIC } from './support/content';
import { test } from './support/fixtures';
import { getHeading, getSetPosition } from './support/locators';
import { buildMissedAttempts } from './support/missed-attempts';

test('Topic detail', async ({ page, launchApp }) => {
  const [attempt] = buildMissedAttempts(1);
  await launchApp('/', { profile: { nickname: 'Mia' }, attempts: [{ ...attempt, hintUsed: true }] });
  await tapButton(page, 'Parents');
  await unlockGate(page);

  await tapButton(page, `${TOPIC.title}, ${TOPIC.subject}: 0%, 0 of 1 right`);
  await expect(page.getByText(TOPIC.classicMistake)).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Hints used: 1 of 1' })).toBeVisible();

  await tapButton(page, /Answered:/);
  await expect(page.getByText(stripMarks(getQuestion(attempt).text)).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(`Mia’s answer: ${attempt.givenAnswer}`)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Solution' })).toBeVisible();

  await tapButtons(page, ['Back', 'Practise']);
  await expect(getSetPosition(page, 1)).toBeVisible();

  await tapButtons(page, ['Close practice', 'Back']);
  await expect(page).toHaveURL('/');
  await tapButton(page, 'Parents');
  await expect(getHeading(page, 'Parent gate')).toBeVisible();
});
