import { expect } from '@playwright/test';
import { format } from 'date-fns';

import { tapButton } from './support/actions';
import { test } from './support/fixtures';
import { getBalance, getButton } from './support/locators';
import { readSnapshot } from './support/storage';

function getCertificateCard(page, cost) {
  return page.getByRole('group').filter({ has: page.getByRole('img', { name: `Cost: ${cost} coins` }) });
}

test('Short balance', async ({ page, launchApp }) => {
  await launchApp('/', { profile: { coins: 40 } });

  await tapButton(page, 'Certificates');

  const exchangeButton = getCertificateCard(page, 50).getByRole('button');
  await expect(exchangeButton).toHaveText('Need 10 more coins');
  await expect(exchangeButton).toBeDisabled();
});

test('Exchange', async ({ page, launchApp }) => {
  const startedAtMs = Date.now();
  const card = getCertificateCard(page, 100);
  await launchApp('/certificates', { profile: { nickname: 'Mia', coins: 120 } });

  await tapButton(card, /^Exchange/);
  await tapButton(page, 'Yes, exchange');

  await expect(page.getByText('proudly given to')).toBeVisible();
  const [{ claimedAt }] = Object.values((await readSnapshot(page)).claims);
  const expectedDate = format(claimedAt, 'd MMMM yyyy');
  expect(Date.parse(claimedAt)).toBeGreaterThanOrEqual(startedAtMs);

  await tapButton(page, 'Close');

  await expect(getBalance(page, 20)).toHaveText('20');
  await expect(card).toContainText('Owned by Mia');
  await expect(card).toContainText(expectedDate);
  await expect(getButton(card, /Exchange|Need/)).toHaveCount(0);
});
