import { screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { CERTIFICATES } from '../../content/certificates';

const EXCHANGE_LABEL = 'Exchange 100 coins for Number Explorer';
const CLAIMED_AT = new Date(2027, 0, 3, 12).toISOString();

function renderCertificates(coins: number, ownedIds: string[] = []) {
  const ownedCertificates = CERTIFICATES.filter(({ id }) => ownedIds.includes(id));
  const claims = Object.fromEntries(
    ownedCertificates.map(({ id, cost }) => [
      id,
      { certificateId: id, cost, claimedAt: CLAIMED_AT, nicknameAtClaim: 'Mia' },
    ]),
  );
  return renderApp('/certificates', { state: { profile: { coins }, claims } });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function openExchangeSheet() {
  await pressButton(EXCHANGE_LABEL);
  await advanceTimers(500);
}

describe('certificate list', () => {
  it('shows the cost of each certificate in ascending order', async () => {
    await renderCertificates(0);
    const labels = screen.getAllByLabelText(/^Cost/).map((element) => element.props['aria-label']);
    expect(labels).toEqual([50, 100, 200, 400, 700, 1000].map((cost) => `Cost: ${cost} coins`));
  });

  it('disables the button and shows the missing coins when the balance is below the cost', async () => {
    await renderCertificates(40);
    expect(getButton('Need 10 more coins')).toBeDisabled();
  });

  it('shows the balance as a percentage of the cost', async () => {
    await renderCertificates(40);
    expect(
      screen.getByRole('progressbar', { name: 'Coins saved for Bright Beginner' }),
    ).toHaveAccessibilityValue({ now: 80 });
  });

  it('enables Exchange when the balance equals the cost', async () => {
    await renderCertificates(100);
    expect(getButton(EXCHANGE_LABEL)).toBeEnabled();
  });

  it('offers Exchange only for a certificate that is not owned', async () => {
    await renderCertificates(100, ['bright-beginner']);
    expect(screen.getByRole('button', { name: /^Exchange/ })).toHaveAccessibleName(EXCHANGE_LABEL);
  });

  it('opens an owned certificate', async () => {
    const { getPathname } = await renderCertificates(0, ['number-explorer']);
    await pressButton('Open Number Explorer. Owned by Mia, 3 January 2027');
    expect(getPathname()).toBe('/certificate/number-explorer');
  });

  it.each([
    { coins: 0, ownedIds: [], expectedMessage: 'Solve puzzles to earn coins. Spend them here!' },
    { coins: 50, ownedIds: [], expectedMessage: 'You have enough coins for a new one!' },
    {
      coins: 5000,
      ownedIds: CERTIFICATES.map(({ id }) => id),
      expectedMessage: 'You have them all. I am so proud of you!',
    },
  ])('shows the banner message $expectedMessage', async ({ coins, ownedIds, expectedMessage }) => {
    await renderCertificates(coins, ownedIds);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('exchange sheet', () => {
  it('shows the nickname that the certificate will have', async () => {
    await renderCertificates(120);
    await openExchangeSheet();
    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });

  it('keeps the balance after "Not now"', async () => {
    await renderCertificates(120);
    await openExchangeSheet();
    await pressButton('Not now');
    expect(screen.getByLabelText('Balance: 120 coins')).toBeOnTheScreen();
  });

  it('subtracts the cost after confirmation', async () => {
    const { store } = await renderCertificates(120);
    await openExchangeSheet();
    await pressButton('Yes, exchange');
    expect(store.getState().profile.coins).toBe(20);
  });

  it('opens the certificate after confirmation', async () => {
    const { getPathname } = await renderCertificates(120);
    await openExchangeSheet();
    await pressButton('Yes, exchange');
    expect(getPathname()).toBe('/certificate/number-explorer');
  });

  it.each(['Yes, exchange', 'Not now', 'Dismiss'])(
    'stays open when the second tap of a double tap on Exchange hits "%s"',
    async (buttonName) => {
      await renderCertificates(120);
      await pressButton(EXCHANGE_LABEL);
      await pressButton(buttonName);
      expect(screen.getByRole('heading', { name: 'Exchange 100 coins?' })).toBeOnTheScreen();
    },
  );
});
