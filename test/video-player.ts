import { act } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';

import { spyOnAppState } from './app-state';

/** Drives expo-video's mock. Call it before rendering. Events go to the player of the latest playback session. */
export function spyOnPlayback() {
  const playerPrototype = Object.getPrototypeOf(createVideoPlayer(null));
  const addPlayerListener = jest.spyOn(playerPrototype, 'addListener').mockClear();
  const replaceSource = jest.spyOn(playerPrototype, 'replaceAsync').mockClear();

  /** Returns the player of each session, in order. */
  function listPlayers() {
    const { calls, contexts } = addPlayerListener.mock;
    return contexts.filter((_player, callIndex) => calls[callIndex][0] === 'timeUpdate');
  }

  function getPlayer() {
    return listPlayers().at(-1);
  }

  return {
    ...spyOnAppState(),
    listPlayers,
    getPlayer,
    /** Returns the player whose source was replaced last. It need not have a session. */
    getLastLoadedPlayer: () => replaceSource.mock.contexts.at(-1),
    emitTimeUpdates: (...timesSec: number[]) =>
      act(() => timesSec.forEach((currentTime) => getPlayer().emit('timeUpdate', { currentTime }))),
    emitEnd: () =>
      act(() => {
        getPlayer().playing = false;
        getPlayer().emit('playToEnd');
      }),
    emitError: () =>
      act(() => getPlayer().emit('statusChange', { status: 'error', error: { message: 'Invalid data' } })),
  };
}
