import { getCyclicItem } from '../../../domain/lists';

const MAX_SINGLE_COUNT = 6;
const PART_COUNTS = [3, 4, 5];

/** Returns the number of dots or rays in each figure. A count above MAX_SINGLE_COUNT makes two figures. */
export function splitCount(count: number, variantIndex: number): number[] {
  if (count <= MAX_SINGLE_COUNT) return [count];
  const firstCounts = PART_COUNTS.filter((firstCount) => PART_COUNTS.includes(count - firstCount));
  const firstCount = getCyclicItem(firstCounts, variantIndex);
  return [firstCount, count - firstCount];
}
