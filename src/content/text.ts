const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}

export function selectPluralForm(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 animal" or "3 animals". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${selectPluralForm(count, singular, plural)}`;
}

/** Returns "4, 7 and 9". */
export function formatList(items: readonly (string | number)[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}
