import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function KeepAwake(): null {
  // On Android, deactivation rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
