import { format } from 'date-fns/format';

import type { CertificateClaim } from '../../domain/records';

/** Formats claimedAt in the device's time zone, for example "9 January 2027". */
export function formatClaimDate({ claimedAt }: CertificateClaim): string {
  return format(new Date(claimedAt), 'd MMMM yyyy');
}
