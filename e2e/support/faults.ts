import type { Page } from '@playwright/test';

import { getButton } from './locators';

export async function rejectStorageWrites(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected fault');
    };
  });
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
