import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getBalance(page: Page, coins: number): Locator {
  return page.getByRole('img', { name: `Balance: ${coins} coins` });
}

export function getReward(page: Page, coins: number): Locator {
  return page.getByRole('img', { name: `${coins} coins earned`, exact: true });
}

export function getSetPosition(page: Page, questionNumber: number, questionCount = 5): Locator {
  return page.getByRole('progressbar', { name: `Question ${questionNumber} of ${questionCount}` });
}

/** `name` has the form "Accuracy: 75%". */
export function getTotal(page: Page, name: string): Locator {
  return page.getByRole('list', { name: 'Totals' }).getByRole('listitem', { name, exact: true });
}

export function getLessonVideo(page: Page): Locator {
  return getButton(page, 'Lesson video').locator('video');
}
