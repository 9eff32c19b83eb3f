import type { Page } from '@playwright/test';

import { getButton } from './locators';

export async function rejectStorageCalls(page: Page, methodName: 'getItem' | 'setItem'): Promise<void> {
  await page.addInitScript((name) => {
    Storage.prototype[name] = () => {
      throw new Error('Injected fault');
    };
  }, methodName);
}

/** The gate draws its factors while it renders, so the exception reaches the error boundary. */
export async function rejectRandomValues(page: Page): Promise<void> {
  await getButton(page, 'Parents').waitFor();
  await page.evaluate(() => {
    crypto.getRandomValues = () => {
      throw new Error('Injected fault');
    };
  });
}
