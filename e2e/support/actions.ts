import type { Locator, Page } from '@playwright/test';

import { getQuestion } from './content';
import { getButton } from './locators';
import { readCurrentQuestion } from './storage';

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).tap();
}

export async function tapButtons(page: Page, names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

export async function submitNumber(page: Page, value: number): Promise<void> {
  await tapButtons(page, [...String(value), 'Submit']);
}

/** Types or selects the correct answer to the current question, and does not submit it. */
export async function enterCorrectAnswer(page: Page): Promise<void> {
  await getButton(page, 'Submit').waitFor();
  const { answer, choices } = getQuestion(await readCurrentQuestion(page));
  if (!choices) return tapButtons(page, [...answer]);
  const choiceIndex = choices.findIndex(({ id }) => id === answer);
  await page.getByRole('radio').nth(choiceIndex).tap();
}

export async function submitCorrectAnswer(page: Page): Promise<void> {
  await enterCorrectAnswer(page);
  await tapButton(page, 'Submit');
}

export async function readNumbers(locator: Locator): Promise<number[]> {
  return Array.from((await locator.innerText()).matchAll(/\d+/g), ([digits]) => Number(digits));
}

export async function readGateProduct(page: Page): Promise<number> {
  const factors = await readNumbers(page.getByText(/\d+ × \d+ =/));
  return factors.reduce((product, factor) => product * factor);
}

export async function unlockGate(page: Page): Promise<void> {
  await submitNumber(page, await readGateProduct(page));
}
