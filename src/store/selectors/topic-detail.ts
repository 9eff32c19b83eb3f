import { EMPTY_TOPIC_STAT } from '../../domain/history';
import type { TopicStat } from '../../domain/records';
import type { RootState } from '../root-reducer';

export function selectTopicStat(state: RootState, topicId: string): TopicStat {
  return state.history.topicStats[topicId] ?? EMPTY_TOPIC_STAT;
}
