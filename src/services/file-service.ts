import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from './services';

async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  // In an Android release build, asset.uri is a resource name. downloadAsync copies the resource to a file.
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(asset.localUri).bytes();
}

/** A failure is only logged, because the next launch deletes the entry again. */
function deleteCacheEntry(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}: ${String(error)}`);
  }
}

/** Also deletes the audio files that a terminated process left in the cache directory. */
export function createFileService(): FileService {
  const audioDirectory = new Directory(Paths.cache, 'narration');
  deleteCacheEntry(audioDirectory);

  function createAudioUri(bytes: Uint8Array): string {
    // The operating system can clear the cache directory at any time.
    audioDirectory.create({ idempotent: true });
    const file = new File(audioDirectory, `${randomUUID()}.mp3`);
    file.writeSync(bytes);
    return file.uri;
  }

  return { readAssetBytes, createAudioUri, deleteAudioUri: (uri) => deleteCacheEntry(new File(uri)) };
}
