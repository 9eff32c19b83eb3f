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

/** Owns the one player that speaks questions, feedback, hints and explanations. */
export function VoiceProvider({ children }: PropsWithChildren): ReactElement {
  const { files } = useServices();
  const player = usePlayer(null);
  const voice = useMemo(
    () => ({
      channel: new VoiceChannel(player, files),
      readTopicAudio: cacheLastAsset((assetModule) => files.readAssetBytes(assetModule)),
      readSharedAudio: cacheLastAsset((assetModule) => files.readAssetBytes(assetModule)),
    }),
    [player, files],
  );
  useEventListener(player, 'sourceChange', () => voice.channel.deleteObsoleteFiles());
  useLayoutEffect(() => () => voice.channel.closeSession(), [voice]);

  return (
    <VoiceContext value={voice}>
      {children}
      <HiddenVideoView player={player} />
    </VoiceContext>
  );
}
