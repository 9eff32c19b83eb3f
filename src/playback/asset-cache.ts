import type { FileService } from '../services/services';

export type ReadAsset = FileService['readAssetBytes'];

/** Returns a reader that caches only the most recent asset. A rejected read is not cached. */
export function cacheLastAsset(readAsset: ReadAsset): ReadAsset {
  let entry: { assetModule: number; bytes: Promise<Uint8Array> } | null = null;
  return async (assetModule) => {
    if (entry?.assetModule !== assetModule) entry = { assetModule, bytes: readAsset(assetModule) };
    try {
      return await entry.bytes;
    } catch (error) {
      entry = null;
      throw error;
    }
  };
}
