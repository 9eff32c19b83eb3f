import { noop, range } from 'es-toolkit';
import { createVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { createTestServices } from '../../test/render-app';
import { AudioSource } from './audio-source';
import { VoiceChannel, type VoiceClip } from './voice-channel';

jest.useFakeTimers();

async function assembleByte() {
  return Uint8Array.of(1);
}

function createChannel() {
  const { files } = createTestServices();
  const [activeSource, standbySource] = range(2).map(() => {
    const source = new AudioSource(createVideoPlayer(null), files);
    source.player.addListener('sourceChange', () => source.deleteObsoleteFiles());
    return source;
  });
  const channel = new VoiceChannel(activeSource, standbySource);

  function startClip(clip: VoiceClip = { assembleAudio: assembleByte }) {
    const onStatusChange = jest.fn();
    const session = channel.startClip(clip, { onStatusChange });
    return { session, getStatus: () => onStatusChange.mock.lastCall[0] };
  }
  return { player: activeSource.player, standbyPlayer: standbySource.player, files, channel, startClip };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('VoiceChannel', () => {
  it('closes the playing clip when another starts', async () => {
    const { startClip } = createChannel();
    const first = startClip();
    await flushPromises();

    const second = startClip();
    await flushPromises();

    expect([first.getStatus(), second.getStatus()]).toEqual(['closed', 'playing']);
  });

  it('does not play a clip that was stopped while loading', async () => {
    const { player, channel, startClip } = createChannel();

    channel.stopClip(startClip().session);
    await flushPromises();

    expect(player).toMatchObject({ playing: false, source: null });
  });

  it('does not play a clip that starts while the app is in the background', async () => {
    const { player, startClip } = createChannel();
    AppState.currentState = 'background';

    startClip();
    await flushPromises();
    AppState.currentState = 'active';

    expect(player.playing).toBe(false);
  });

  it('ignores stopClip for a superseded session', async () => {
    const { player, channel, startClip } = createChannel();
    const first = startClip();
    startClip();
    await flushPromises();

    channel.stopClip(first.session);

    expect(player.playing).toBe(true);
  });

  it('ignores the playToEnd event that Android emits for the unloaded source', async () => {
    const { player, startClip } = createChannel();
    const { getStatus } = startClip();

    player.emit('playToEnd');
    await flushPromises();

    expect(getStatus()).toBe('playing');
  });

  it('applies a pause and a seek that were requested while loading', async () => {
    const { player, startClip } = createChannel();
    const { session } = startClip();

    session.seekTo(3);
    session.pause();
    await flushPromises();

    expect(player).toMatchObject({ playing: false, currentTime: 3 });
  });

  it('reports a pause made by the system', async () => {
    const { player, startClip } = createChannel();
    const { getStatus } = startClip();
    await flushPromises();

    player.pause();

    expect(getStatus()).toBe('paused');
  });

  it('sets the status to failed when the audio cannot be loaded', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    const { getStatus } = createChannel().startClip({
      assembleAudio: () => Promise.reject(new Error('Missing file')),
    });

    await flushPromises();

    expect(getStatus()).toBe('failed');
  });

  it('leaves no file and no listener after 200 clips', async () => {
    const { player, files, channel, startClip } = createChannel();

    for (const clipIndex of range(200)) {
      const { session } = startClip();
      await flushPromises();
      if (clipIndex % 2 === 1) channel.stopClip(session);
    }

    expect(files.deleteAudioUri.mock.calls.flat()).toEqual(
      files.createAudioUri.mock.results.map(({ value }) => value),
    );
    expect(player.listenerCount('timeUpdate')).toBe(0);
  });
});

describe('VoiceChannel with a preloaded clip', () => {
  const clip = { preloadKey: {}, assembleAudio: assembleByte };

  it('does not interrupt the playing clip', async () => {
    const { player, standbyPlayer, channel, startClip } = createChannel();
    startClip();
    await flushPromises();

    await channel.preloadClip(clip);

    expect([player.playing, standbyPlayer.playing]).toEqual([true, false]);
  });

  it('pauses a standby player that a headset button started while it was empty', async () => {
    const { standbyPlayer, channel } = createChannel();
    standbyPlayer.play();

    await channel.preloadClip(clip);

    expect(standbyPlayer.playing).toBe(false);
  });

  it('plays the preloaded file', async () => {
    const { standbyPlayer, channel, startClip } = createChannel();
    await channel.preloadClip(clip);

    startClip(clip);
    await flushPromises();

    expect(standbyPlayer).toMatchObject({ playing: true, source: { uri: 'file:///audio-1.mp3' } });
  });

  it('unloads the interrupted clip', async () => {
    const { player, channel, startClip } = createChannel();
    startClip();
    await flushPromises();
    await channel.preloadClip(clip);

    startClip(clip);
    await flushPromises();

    expect(player).toMatchObject({ playing: false, source: null });
  });

  it.each([
    ['another preloadKey', {}],
    ['no preloadKey', undefined],
  ])('loads a clip with %s into the active player', async (_description, preloadKey) => {
    const { player, standbyPlayer, channel, startClip } = createChannel();
    await channel.preloadClip(clip);

    startClip({ ...clip, preloadKey });
    await flushPromises();

    expect([player.playing, standbyPlayer.playing]).toEqual([true, false]);
  });

  it('loads the clip again when the preload is pending', async () => {
    const { player, channel, startClip } = createChannel();
    void channel.preloadClip({ ...clip, assembleAudio: () => new Promise(noop) });

    startClip(clip);
    await flushPromises();

    expect(player.playing).toBe(true);
  });

  it('writes one file for a clip that starts during its preload', async () => {
    const { files, channel, startClip } = createChannel();
    void channel.preloadClip(clip);

    startClip(clip);
    await flushPromises();

    expect(files.createAudioUri).toHaveBeenCalledTimes(1);
  });

  it('loads the clip again when the standby player has an error', async () => {
    const { player, standbyPlayer, channel, startClip } = createChannel();
    await channel.preloadClip(clip);
    Object.assign(standbyPlayer, { status: 'error' });

    startClip(clip);
    await flushPromises();

    expect(player.playing).toBe(true);
  });

  it('writes no file for a preload that was cancelled while pending', async () => {
    const { files, channel } = createChannel();

    const preload = channel.preloadClip(clip);
    channel.cancelPreload();
    await preload;

    expect(files.createAudioUri).not.toHaveBeenCalled();
  });

  it('does not access a player in cancelPreload after close', async () => {
    const { standbyPlayer, channel } = createChannel();
    await channel.preloadClip(clip);
    const replaceSource = jest.spyOn(standbyPlayer, 'replaceAsync');

    channel.close();
    channel.cancelPreload();

    expect(replaceSource).not.toHaveBeenCalled();
  });
});
