import { formatOrdinal } from '../../text';

export interface Month {
  name: string;
  /** Number of days. */
  length: number;
}

/** Consecutive months. */
export const MONTHS: readonly Month[] = [
  { name: 'March', length: 31 },
  { name: 'April', length: 30 },
  { name: 'May', length: 31 },
  { name: 'June', length: 30 },
  { name: 'July', length: 31 },
];

/** Returns "3rd of May". */
export function formatDate(date: number, month: Month): string {
  return `${formatOrdinal(date)} of ${month.name}`;
}
