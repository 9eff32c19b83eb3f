/** Synchronous string storage. A subset of the MMKV interface. Each method may throw. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
}

export interface FileService {
  /** Reads a bundled asset. assetModule is the value of require('<path>.mp3'). */
  readAssetBytes: (assetModule: number) => Promise<Uint8Array>;
  /** Stores MP3 bytes under a new URI that expo-video can play. */
  createAudioUri: (bytes: Uint8Array) => string;
  deleteAudioUri: (uri: string) => void;
}

/** What an entry point passes to registerApp. */
export interface Services {
  /** Opening decodes every key of the instance, so callers open one only when they need it. */
  openStorage: (instanceId: string) => KeyValueStorage;
  files: FileService;
}
