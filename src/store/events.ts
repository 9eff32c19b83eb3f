import { createAction } from '@reduxjs/toolkit';

import type { Attempt, CertificateClaim } from '../domain/records';

// Each of these actions updates several slices. rootReducer checks their preconditions.
export const attemptRecorded = createAction<Attempt>('attemptRecorded');
export const certificateClaimed = createAction<CertificateClaim>('certificateClaimed');
export const progressReset = createAction('progressReset');
