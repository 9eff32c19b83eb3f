import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTimers, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { playHaptic } from '../../components/haptics';

jest.mock('../../components/haptics');

const CLAIM = {
  certificateId: 'logic-star',
  cost: 400,
  claimedAt: new Date(2027, 0, 3, 23, 30).toISOString(),
  nicknameAtClaim: 'Leo',
};

function renderCertificate(certificateId: string) {
  return renderApp(`/certificate/${certificateId}`, {
    state: { profile: { nickname: 'Mia' }, claims: { [CLAIM.certificateId]: CLAIM } },
  });
}

beforeEach(() => jest.clearAllMocks());

describe('owned certificate', () => {
  it('shows nicknameAtClaim after the nickname has changed', async () => {
    await renderCertificate('logic-star');
    expect(screen.getByText('Leo')).toBeOnTheScreen();
  });

  it('shows the local date of claimedAt', async () => {
    await renderCertificate('logic-star');
    expect(screen.getByText('3 January 2027')).toBeOnTheScreen();
  });

  it('announces the title and the nickname', async () => {
    await renderCertificate('logic-star');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Logic Star certificate, proudly given to Leo',
    );
  });

  it('plays the certificate feedback once', async () => {
    await renderCertificate('logic-star');
    await advanceTimers(500);
    expect(jest.mocked(playHaptic).mock.calls).toEqual([['certificate']]);
  });

  it('opens the certificate list on Close', async () => {
    const { getPathname } = await renderCertificate('logic-star');
    await pressButton('Close');
    expect(getPathname()).toBe('/certificates');
  });
});

describe('deep link', () => {
  it('shows "Not yours yet" for an unowned certificateId', async () => {
    await renderCertificate('math-wizard');
    expect(screen.getByRole('heading', { name: 'Not yours yet' })).toBeOnTheScreen();
  });

  it('leads from an unowned certificate to the certificate list', async () => {
    const { getPathname } = await renderCertificate('math-wizard');
    await pressButton('See certificates');
    expect(getPathname()).toBe('/certificates');
  });

  it.each(['missing', 'constructor'])(
    'shows the not-found screen for certificateId "%s"',
    async (certificateId) => {
      await renderCertificate(certificateId);
      expect(screen.getByRole('heading', { name: 'We can’t find that page' })).toBeOnTheScreen();
    },
  );
});
