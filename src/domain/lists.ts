import { range } from 'es-toolkit';

/** Returns items[index], counting from the end when index is negative. Throws when there is no such item. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`index ${index} is outside a list of length ${items.length}`);
  return item;
}

/** Returns the item at index in an endless repetition of items. index may be negative. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, index % items.length);
}

/** Decodes permutationIndex into an order of items. Each index in [0, items.length! - 1] gives another order. */
export function getPermutation<Item>(items: readonly Item[], permutationIndex: number): Item[] {
  const remainingItems = [...items];
  let quotient = permutationIndex;
  return range(items.length, 0, -1).flatMap((remainingCount) => {
    const itemIndex = quotient % remainingCount;
    quotient = Math.floor(quotient / remainingCount);
    return remainingItems.splice(itemIndex, 1);
  });
}

export function listPermutations<Item>(items: readonly Item[]): Item[][] {
  const permutationCount = range(1, items.length + 1).reduce((product, factor) => product * factor, 1);
  return range(permutationCount).map((permutationIndex) => getPermutation(items, permutationIndex));
}

/** Decodes code into digitCount digits in [0, base - 1], least significant first. */
export function getDigits(code: number, base: number, digitCount: number): number[] {
  return range(digitCount).map((digitIndex) => Math.floor(code / base ** digitIndex) % base);
}
