import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '../../components/card';
import { formatStarCount, Stars } from '../../components/stars';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { TopicPicture } from '../../components/topic-picture';
import type { Topic } from '../../content/content-schema';

interface TopicTileProps {
  topic: Topic;
  starCount: number;
  lessonWatched: boolean;
  isUpNext: boolean;
  /** The tile is alone in its row, so the text is beside the picture. */
  isWide: boolean;
  onOpenTopic: (topicId: string) => void;
}

export function TopicTile({
  topic,
  starCount,
  lessonWatched,
  isUpNext,
  isWide,
  onOpenTopic,
}: TopicTileProps): ReactElement {
  const label = `${topic.title}, ${formatStarCount(starCount)}`;
  return (
    <PressableCard
      aria-label={lessonWatched ? `${label}, lesson watched` : label}
      isHighlighted={isUpNext}
      onPress={() => onOpenTopic(topic.id)}
      style={styles.tile}
      faceStyle={[styles.face, isWide && styles.wideFace]}
    >
      <TopicPicture topic={topic} lessonWatched={lessonWatched} style={isWide && styles.widePicture} />
      <View aria-hidden style={[styles.details, isWide && styles.wideDetails]}>
        <Text variant="label">{topic.title}</Text>
        <Stars starCount={starCount} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  face: { gap: SPACING.sm, padding: SPACING.sm },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingBottom: 2,
  },
  wideFace: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  widePicture: { width: '45%' },
  wideDetails: { flex: 1 },
});
