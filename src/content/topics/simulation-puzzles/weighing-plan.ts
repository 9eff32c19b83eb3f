export interface Weighing {
  candidateCount: number;
  /** The number of coins on each pan. */
  panCount: number;
  asideCount: number;
  /** The size of the largest pile, which holds the light coin in the worst case. */
  remainingCount: number;
}

/** Splits the candidate coins into three near-equal piles until one coin remains. */
export function listWeighings(candidateCount: number): Weighing[] {
  if (candidateCount === 1) return [];
  const panCount = Math.round(candidateCount / 3);
  const asideCount = candidateCount - 2 * panCount;
  const remainingCount = Math.max(panCount, asideCount);
  return [{ candidateCount, panCount, asideCount, remainingCount }, ...listWeighings(remainingCount)];
}
