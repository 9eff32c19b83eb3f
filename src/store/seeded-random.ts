import { getRandomBytes } from 'expo-crypto';

import { createRandom, type Random } from '../domain/random';

/** Returns a generator with a new 32-bit seed from the operating system. */
export function createSeededRandom(): Random {
  const seedBytes = getRandomBytes(Int32Array.BYTES_PER_ELEMENT);
  return createRandom(new DataView(seedBytes.buffer, seedBytes.byteOffset).getInt32(0));
}
