import { expect } from '@playwright/test';

import { stripMarks } from '../src/scene';
import { readNumbers, submitCorrectAnswer, submitNumber, tapButton } from './support/actions';
import { getQuestion, TOPIC } from './support/content';
import { test } from './support/fixtures';
import { getBalance, getButton, getHeading, getReward, getSetPosition } from './support/locators';
import { expectPlayback, findVoicePlayer } from './support/media';
import { buildAttempt, buildSet } from './support/seed';
import { readAttempts, readSnapshot } from './support/storage';

const TOPIC_ROUTE = `/topic/${TOPIC.id}`;
const activeSet = buildSet();
const firstQuestion = getQuestion(activeSet.questions[0]);

async function answerTwoQuestions(page) {
  for (const nextQuestionNumber of [2, 3]) {
    await submitCorrectAnswer(page);
    await tapButton(page, 'Next');
    await expect(getSetPosition(page, nextQuestionNumber)).toBeVisible();
  }
}

test('New questions first', async ({ page, launchApp }) => {
  // As new templates, the two hardest would be last in a set.
  const wrongTemplateIds = TOPIC.templateIds.slice(-2);
  await launchApp(TOPIC_ROUTE, { attempts: wrongTemplateIds.map((id) => buildAttempt(id, false)) });

  await tapButton(page, /^Practise/);
  await answerTwoQuestions(page);

  const newAttempts = (await readAttempts(page)).slice(wrongTemplateIds.length);
  expect(new Set(newAttempts.map(({ templateId }) => templateId))).toEqual(new Set(wrongTemplateIds));
});

test('Fresh numbers', async ({ page, launchApp }) => {
  const attempt = buildAttempt('queue-positions/total-from-both-ends', false);
  await launchApp(TOPIC_ROUTE, { attempts: [{ ...attempt, params: { frontRank: 3, backRank: 3 } }] });

  await tapButton(page, /^Practise/);
  const [frontRank, backRank] = await readNumbers(getHeading(page, /from the front and .+ from the back/));
  await submitNumber(page, 0);

  expect([frontRank, backRank]).not.toEqual([3, 3]);
  await expect(page.getByLabel(`The answer is ${frontRank + backRank - 1}`, { exact: true })).toBeVisible();
});

test('Correct answer, no hint', async ({ page, launchApp }) => {
  await launchApp('/', { activeSet });
  await expect(getSetPosition(page, 1)).toBeVisible();
  await expect(getBalance(page, 0)).toBeVisible();

  await submitCorrectAnswer(page);

  await expect(getHeading(page, 'Correct!')).toBeVisible();
  await expect(getReward(page, 10)).toHaveText('+10');
  await expect(page.getByRole('list', { name: 'Solution' }).getByRole('listitem')).toContainText(
    firstQuestion.explanation.map(({ text }) => stripMarks(text)),
  );
  await expect(getBalance(page, 10)).toHaveText('10');
});

test('Correct answer with hint', async ({ page, launchApp }) => {
  await launchApp('/', { activeSet });

  await tapButton(page, 'Hint');

  await expect(page.getByRole('dialog', { name: 'Hint' })).toBeVisible();
  await expectPlayback(await findVoicePlayer(page));

  await tapButton(page, 'Let me try');
  await submitCorrectAnswer(page);

  await expect(getReward(page, 5)).toHaveText('+5');
  await expect(getBalance(page, 5)).toHaveText('5');
  expect(await readAttempts(page)).toMatchObject([{ correct: true, hintUsed: true, coins: 5 }]);
});

test('Wrong answer', async ({ page, launchApp }) => {
  await launchApp('/', { activeSet });

  await submitNumber(page, Number(firstQuestion.answer) + 1);

  await expect(getHeading(page, 'Not quite')).toBeVisible();
  await expect(page.getByLabel(`The answer is ${firstQuestion.answer}`, { exact: true })).toBeVisible();
  await expect(getButton(page, 'Watch explanation')).toBeVisible();
  await expect(getReward(page, 0)).toHaveText('+0');
  await expect(getBalance(page, 0)).toHaveText('0');
  const { templateStats } = (await readSnapshot(page)).history;
  expect(templateStats[firstQuestion.template.id].state).toBe('wrong');
});

test('Resume mid-set', async ({ context, page, launchApp }) => {
  await launchApp(TOPIC_ROUTE, {});
  await tapButton(page, /^Practise/);
  await answerTwoQuestions(page);
  const questionText = await page.getByRole('heading').innerText();

  await page.close();
  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');

  await expect(getSetPosition(relaunchedPage, 3)).toBeVisible();
  await expect(relaunchedPage.getByRole('heading')).toHaveText(questionText);
  expect(await readAttempts(relaunchedPage)).toMatchObject([{ questionIndex: 0 }, { questionIndex: 1 }]);
});
