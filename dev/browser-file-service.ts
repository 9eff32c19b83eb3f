import { Asset } from 'expo-asset';

import type { FileService } from '../src/services/services';

async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The file system stand-in for the browser. */
export const browserFileService: FileService = {
  readAssetBytes,
  createAudioUri: (bytes) => URL.createObjectURL(new Blob([bytes.slice()], { type: 'audio/mpeg' })),
  deleteAudioUri: (uri) => URL.revokeObjectURL(uri),
};
