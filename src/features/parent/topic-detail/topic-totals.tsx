import type { ReactElement } from 'react';

import { MAX_STAR_COUNT } from '../../../domain/mastery';
import { useAppSelector } from '../../../store/hooks';
import { selectTopicProgress } from '../../../store/selectors/progress';
import { selectTopicStat } from '../../../store/selectors/topic-detail';
import { TotalTile, TotalTileList } from '../total-tile';

function formatFraction(count: number, totalCount: number): { value: string | number; suffix?: string } {
  return totalCount === 0 ? { value: '—' } : { value: count, suffix: ` of ${totalCount}` };
}

export function TopicTotals({ topicId }: { topicId: string }): ReactElement {
  const { attemptCount, correctCount, hintCount } = useAppSelector((state) =>
    selectTopicStat(state, topicId),
  );
  const { lessonWatched, starCount } = useAppSelector((state) => selectTopicProgress(state, topicId));
  return (
    <TotalTileList label="Topic progress">
      <TotalTile
        icon="target-bold"
        tone="green"
        label="Right answers"
        {...formatFraction(correctCount, attemptCount)}
      />
      <TotalTile
        icon="lightbulb-fill"
        tone="blue"
        label="Hints used"
        {...formatFraction(hintCount, attemptCount)}
      />
      <TotalTile
        icon="play-circle-fill"
        tone="purple"
        label="Lesson watched"
        value={lessonWatched ? 'Yes' : 'No'}
      />
      <TotalTile
        icon="star-fill"
        tone="yellow"
        label="Stars"
        {...formatFraction(starCount, MAX_STAR_COUNT)}
      />
    </TotalTileList>
  );
}
