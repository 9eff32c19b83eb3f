import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../../content/catalog';
import type { Certificate } from '../../content/content-schema';
import { getExchangeStatus, type ExchangeStatus } from '../../domain/exchange';
import type { CertificateClaim } from '../../domain/records';
import type { RootState } from '../root-reducer';
import { selectCoinBalance } from './profile';

export interface CertificateEntry {
  certificate: Certificate;
  status: ExchangeStatus;
}

export function selectClaim(state: RootState, certificateId: string): CertificateClaim | undefined {
  // certificateId can come from a deep link, so it can name a member of Object.prototype.
  return Object.hasOwn(state.claims, certificateId) ? state.claims[certificateId] : undefined;
}

/** In order of cost. */
export const selectCertificateEntries = createSelector(
  [selectCoinBalance, (state: RootState) => state.claims],
  (coinBalance, claims): CertificateEntry[] =>
    catalog.certificates.map((certificate) => ({
      certificate,
      status: getExchangeStatus(certificate.cost, coinBalance, claims[certificate.id]),
    })),
);
