import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useRef } from 'react';

export interface SoundChannel {
  player: VideoPlayer;
  /** Interrupts the channel's current sound. */
  playSound: (assetModule: number) => Promise<void>;
}

function configurePlayer(player: VideoPlayer): void {
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
}

/** One reusable player. initialAssetModule is preloaded. */
export function useSoundChannel(initialAssetModule: number): SoundChannel {
  const player = useVideoPlayer(initialAssetModule, configurePlayer);
  const loadedModuleRef = useRef(initialAssetModule);

  async function playSound(assetModule: number): Promise<void> {
    if (loadedModuleRef.current === assetModule) {
      player.replay();
    } else {
      loadedModuleRef.current = assetModule;
      await player.replaceAsync(assetModule);
    }
    player.play();
  }

  return { player, playSound };
}
