import { catalog } from '../../src/content/catalog';
import { SEED_TIMESTAMP } from '../support/seed';
import { WIDEST_PROFILE, type AppState } from './app-state';

const claims = catalog.certificates.map(({ id, cost }) => ({
  certificateId: id,
  claimedAt: SEED_TIMESTAMP,
  nicknameAtClaim: WIDEST_PROFILE.nickname,
  cost,
}));

export const CERTIFICATE_STATES: AppState[] = [
  {
    name: 'certificates',
    seed: { profile: { coins: 120 }, claims: claims.slice(0, 1) },
    route: '/certificates',
    expectedText: '1 of 6 collected',
  },
  {
    name: 'certificates-short-balance',
    isVariant: true,
    seed: { profile: { coins: 40 } },
    route: '/certificates',
    expectedText: 'Need 10 more coins',
  },
  {
    name: 'certificates-all-owned',
    isVariant: true,
    seed: { claims },
    route: '/certificates',
    expectedText: 'Owned by',
  },
  {
    name: 'certificates-exchange',
    route: '/certificates',
    buttonNames: [/^Exchange 50 coins/],
    expectedText: 'Yes, exchange',
  },
  { name: 'certificate-not-owned', route: '/certificate/grand-champion', expectedText: 'Not yours yet' },
  ...claims.map(({ certificateId }, index) => ({
    name: `certificate-${certificateId}`,
    isVariant: index > 0,
    seed: { claims },
    route: `/certificate/${certificateId}`,
    expectedText: 'proudly given to',
  })),
];
