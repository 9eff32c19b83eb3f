import type { ReactElement } from 'react';

import { formatStarCount, Stars } from '../../components/stars';
import { TopicPicture } from '../../components/topic-picture';
import type { Topic } from '../../content/content-schema';
import { Tile } from './tile';

interface TopicTileProps {
  topic: Topic;
  starCount: number;
  lessonWatched: boolean;
  isUpNext: boolean;
  onOpenTopic: (topicId: string) => void;
}

export function TopicTile({
  topic,
  starCount,
  lessonWatched,
  isUpNext,
  onOpenTopic,
}: TopicTileProps): ReactElement {
  const label = `${topic.title}, ${formatStarCount(starCount)}`;
  return (
    <Tile
      title={topic.title}
      accessibleName={lessonWatched ? `${label}, lesson watched` : label}
      picture={<TopicPicture topic={topic} lessonWatched={lessonWatched} />}
      isHighlighted={isUpNext}
      onPress={() => onOpenTopic(topic.id)}
    >
      <Stars starCount={starCount} />
    </Tile>
  );
}
