import { useEventListener } from 'expo';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { HiddenVideoView } from '../components/hidden-video-view';
import { useServices } from '../services/services-context';
import { cacheLastAsset, type ReadAsset } from './asset-cache';
import { AudioSource } from './audio-source';
import { usePlayer } from './use-player';
import { VoiceChannel } from './voice-channel';

export interface Voice {
  channel: VoiceChannel;
  readTopicAudio: ReadAsset;
  readSharedAudio: ReadAsset;
}

const VoiceContext = createContext<Voice | null>(null);

export function useVoice(): Voice {
  const voice = use(VoiceContext);
  if (!voice) throw new Error('useVoice was called outside a VoiceProvider');
  return voice;
}

function useAudioSource(): AudioSource {
  const { files } = useServices();
  const player = usePlayer(null);
  const source = useMemo(() => new AudioSource(player, files), [player, files]);
  useEventListener(player, 'sourceChange', () => source.deleteObsoleteFiles());
  return source;
}

function usePlaybackStartListener(source: AudioSource, channel: VoiceChannel): void {
  useEventListener(source.player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) channel.handlePlaybackStart(source);
  });
}

/** Owns the two players that speak questions, feedback, hints and explanations. */
export function VoiceProvider({ children }: PropsWithChildren): ReactElement {
  const { files } = useServices();
  const firstSource = useAudioSource();
  const secondSource = useAudioSource();
  const voice = useMemo(
    () => ({
      channel: new VoiceChannel(firstSource, secondSource),
      readTopicAudio: cacheLastAsset((assetModule) => files.readAssetBytes(assetModule)),
      readSharedAudio: cacheLastAsset((assetModule) => files.readAssetBytes(assetModule)),
    }),
    [firstSource, secondSource, files],
  );
  usePlaybackStartListener(firstSource, voice.channel);
  usePlaybackStartListener(secondSource, voice.channel);
  useLayoutEffect(() => () => voice.channel.close(), [voice]);

  return (
    <VoiceContext value={voice}>
      {children}
      <HiddenVideoView player={firstSource.player} />
      <HiddenVideoView player={secondSource.player} />
    </VoiceContext>
  );
}
