import { noop, range } from 'es-toolkit';
import { createVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { createTestServices } from '../../test/render-app';
import { VoiceChannel } from './voice-channel';

jest.useFakeTimers();

function createChannel() {
  const player = createVideoPlayer(null);
  const { files } = createTestServices();
  const channel = new VoiceChannel(player, files);
  player.addListener('sourceChange', () => channel.deleteObsoleteFiles());

  function startClip(loadAudio = async () => Uint8Array.of(1)) {
    const onStatusChange = jest.fn();
    const session = channel.startClip(loadAudio, { onStatusChange });
    return { session, getStatus: () => onStatusChange.mock.lastCall[0] };
  }
  return { player, files, channel, startClip };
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
    const { getStatus } = createChannel().startClip(() => Promise.reject(new Error('Missing file')));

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
