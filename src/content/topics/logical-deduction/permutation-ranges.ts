/** The range of an index that getPermutation decodes into an order of 3 or 4 items. */
export const PERMUTATION_OF_3_RANGE = { min: 0, max: 5 };
export const PERMUTATION_OF_4_RANGE = { min: 0, max: 23 };
