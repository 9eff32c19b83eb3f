import { formatOrdinal } from '../../text';

export function formatFrontNote(rank: number): string {
  return `${formatOrdinal(rank)} from\nthe front`;
}

export function formatBackNote(rank: number): string {
  return `${formatOrdinal(rank)} from\nthe back`;
}
