import { createReducer } from '@reduxjs/toolkit';

import type { CertificateClaim } from '../../domain/records';
import { certificateClaimed } from '../events';

/** Keyed by certificate id. */
const initialState: Record<string, CertificateClaim> = {};

export const claimsReducer = createReducer(initialState, (builder) => {
  builder.addCase(certificateClaimed, (claims, { payload: claim }) => {
    claims[claim.certificateId] = claim;
  });
});
