import type { ReactElement } from 'react';

import { formatStarCount, Stars } from '../../components/stars';
import { TopicPicture } from '../../components/topic-picture';
import type { Topic } from '../../content/content-schema';
import { useAppSelector } from '../../store/hooks';
import { selectTopicProgress, selectUpNext } from '../../store/selectors/progress';
import { Tile } from './tile';

interface TopicTileProps {
  topic: Topic;
  onPress: () => void;
}

/** Selects primitives only, so that an answer renders no tile whose values are unchanged. */
export function TopicTile({ topic, onPress }: TopicTileProps): ReactElement {
  const starCount = useAppSelector((state) => selectTopicProgress(state, topic.id).starCount);
  const lessonWatched = useAppSelector((state) => selectTopicProgress(state, topic.id).lessonWatched);
  const isUpNext = useAppSelector((state) => selectUpNext(state)?.topic.id === topic.id);
  const label = `${topic.title}, ${formatStarCount(starCount)}`;
  return (
    <Tile
      title={topic.title}
      accessibleName={lessonWatched ? `${label}, lesson watched` : label}
      picture={<TopicPicture topic={topic} lessonWatched={lessonWatched} />}
      isHighlighted={isUpNext}
      onPress={onPress}
    >
      <Stars starCount={starCount} />
    </Tile>
  );
}
