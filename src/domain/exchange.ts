import type { CertificateClaim } from './records';

export type ExchangeStatus =
  | { kind: 'owned'; claim: CertificateClaim }
  | { kind: 'affordable' }
  | { kind: 'unaffordable'; missingCoins: number };

export function getExchangeStatus(
  cost: number,
  coinBalance: number,
  claim: CertificateClaim | undefined,
): ExchangeStatus {
  if (claim) return { kind: 'owned', claim };
  if (coinBalance >= cost) return { kind: 'affordable' };
  return { kind: 'unaffordable', missingCoins: cost - coinBalance };
}
