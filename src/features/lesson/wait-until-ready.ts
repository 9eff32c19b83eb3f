import type { StatusChangeEventPayload, VideoPlayer } from 'expo-video';

/** Resolves when the player can play its source, and rejects when the source fails to load. */
export function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    function handleStatus({ status, error }: StatusChangeEventPayload): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      subscription.remove();
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`Player status is "error": ${error?.message ?? 'no message'}`));
    }
    const subscription = player.addListener('statusChange', handleStatus);
    handleStatus({ status: player.status });
  });
}
