import type { KeyValueStorage } from '../src/services/services';

/** The MMKV stand-in for the browser. The localStorage key is "<instanceId>/<key>". */
export function openBrowserStorage(instanceId: string): KeyValueStorage {
  const keyPrefix = `${instanceId}/`;

  function getAllKeys(): string[] {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  function removeKey(key: string): void {
    localStorage.removeItem(keyPrefix + key);
  }

  return {
    getString: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: removeKey,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(removeKey),
  };
}
