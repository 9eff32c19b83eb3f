import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '../src/services/services';

/** The MMKV stand-in for Expo Go, which lacks the native module. Each instance is one JSON file. */
export function openFileStorage(instanceId: string): KeyValueStorage {
  const file = new File(Paths.document, `${instanceId}.json`);
  const entries = new Map(file.exists ? (JSON.parse(file.textSync()) as [string, string][]) : []);

  function saveChange(mutateEntries: () => void): void {
    mutateEntries();
    file.writeSync(JSON.stringify([...entries]));
  }

  return {
    getString: (key) => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => saveChange(() => entries.set(key, value)),
    remove: (key) => saveChange(() => entries.delete(key)),
    clearAll: () => saveChange(() => entries.clear()),
  };
}
