export function multiplyCounts(counts: readonly number[]): number {
  return counts.reduce((product, count) => product * count, 1);
}
