import { noop } from 'es-toolkit';

import { cacheLastAsset } from './asset-cache';

function createCache() {
  const readAsset = jest.fn(async (assetModule: number) => Uint8Array.of(assetModule));
  return { readAsset, readCachedAsset: cacheLastAsset(readAsset) };
}

describe('cacheLastAsset', () => {
  it('shares one read between concurrent calls', async () => {
    const { readAsset, readCachedAsset } = createCache();

    await Promise.all([readCachedAsset(1), readCachedAsset(1)]);

    expect(readAsset).toHaveBeenCalledTimes(1);
  });

  it('evicts an asset when another is read', async () => {
    const { readAsset, readCachedAsset } = createCache();

    for (const assetModule of [1, 2, 1]) await readCachedAsset(assetModule);

    expect(readAsset).toHaveBeenCalledTimes(3);
  });

  it('reads again after a rejection', async () => {
    const { readAsset, readCachedAsset } = createCache();
    readAsset.mockRejectedValueOnce(new Error('Missing file'));
    await readCachedAsset(1).catch(noop);

    await expect(readCachedAsset(1)).resolves.toEqual(Uint8Array.of(1));
  });
});
