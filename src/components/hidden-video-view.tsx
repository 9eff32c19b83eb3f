import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** For an audio player. Backgrounding pauses only a player that is attached to a view. */
export function HiddenVideoView({ player }: { player: VideoPlayer }): ReactElement {
  return (
    <View aria-hidden style={styles.hidden}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        style={styles.hidden}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
