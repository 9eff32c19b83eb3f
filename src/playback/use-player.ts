import { useVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectSoundOn } from '../store/selectors/profile';

function configurePlayer(player: VideoPlayer, soundOn: boolean): void {
  player.muted = !soundOn;
  // On Android the default keeps the screen on while an idle player has a mounted view.
  player.keepScreenOnWhilePlaying = false;
}

/**
 * Returns a player that follows the sound setting. It is released in a passive effect cleanup, after which
 * every call throws, so close its session in a layout effect cleanup.
 */
export function usePlayer(source: VideoSource): VideoPlayer {
  const soundOn = useAppSelector(selectSoundOn);
  const player = useVideoPlayer(source, (newPlayer) => configurePlayer(newPlayer, soundOn));
  useEffect(() => configurePlayer(player, soundOn), [player, soundOn]);
  return player;
}
