import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Attempt } from '../../../domain/records';

/** For example "9 Jan 2027, with the hint". */
export function describeAttempt({ localDate, hintUsed }: Attempt): string {
  return `${format(parseISO(localDate), 'd MMM yyyy')}, ${hintUsed ? 'with the hint' : 'no hint'}`;
}
