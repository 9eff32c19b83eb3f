import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TOPIC_MEDIA } from '../../assets/topic-media';
import type { Topic } from '../content/content-schema';
import { TILE_SIZE } from '../content/topic-media';
import { TONES } from '../scene/palette';
import { Icon } from './icon';
import { BORDER_WIDTH, COLORS, RADII } from './theme';

interface TopicPictureProps {
  topic: Topic;
  /** Adds a tick at the top right corner. */
  lessonWatched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TopicPicture({ topic, lessonWatched, style }: TopicPictureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: TONES[topic.tone].tint }, style]}>
      <Image
        source={TOPIC_MEDIA[topic.id]?.tileImage}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.image}
      />
      {lessonWatched && (
        <View style={styles.badge}>
          <Icon name="check-bold" size={16} color={COLORS.textOnPrimary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: TILE_SIZE.width / TILE_SIZE.height, borderRadius: 14 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 4,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.card,
    backgroundColor: TONES.green.main,
  },
});
