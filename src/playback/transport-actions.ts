import type { IconName } from '../components/icon';

/** The props that name a Button or an IconButton. */
export interface ButtonAction {
  label: string;
  icon: IconName;
}

export const REPLAY_ACTION: ButtonAction = { label: 'Replay', icon: 'arrow-counter-clockwise-bold' };

export function getPlayPauseAction(isPlaying: boolean): ButtonAction {
  return isPlaying ? { label: 'Pause', icon: 'pause-fill' } : { label: 'Play', icon: 'play-fill' };
}
