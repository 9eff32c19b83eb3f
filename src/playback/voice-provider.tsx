import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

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
      {/* Backgrounding pauses only a player that is attached to a view. */}
      <View aria-hidden style={styles.hidden}>
        <VideoView
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          style={styles.hidden}
        />
      </View>
    </VoiceContext>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
