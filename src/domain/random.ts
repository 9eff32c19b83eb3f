import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Returns a uniformly distributed integer in [min, max]. */
  drawInteger: (min: number, max: number) => number;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of neighbouring seeds are correlated.
  generator.jump();
  return { drawInteger: (min, max) => uniformInt(generator, min, max) };
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) shuffledItems.splice(random.drawInteger(0, shuffledItems.length), 0, item);
  return shuffledItems;
}
