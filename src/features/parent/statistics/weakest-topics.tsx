import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { TopicPicture } from '../../../components/topic-picture';
import { WEAK_TOPIC_ACCURACY_PERCENT, WEAK_TOPIC_MIN_ATTEMPT_COUNT } from '../../../domain/statistics';
import { TONES } from '../../../scene/palette';
import { useAppSelector } from '../../../store/hooks';
import {
  selectTopicAccuracies,
  selectWeakestTopics,
  type TopicAccuracy,
} from '../../../store/selectors/statistics';
import { LinkRow } from '../link-row';
import { RowText } from '../row-text';
import { SectionCard } from '../section-card';
import { StatusRow } from '../status-row';
import { describeTopicAccuracy, formatScore, getAccuracyTone } from './accuracy-display';
import { PercentBadge } from './percent-badge';

/** Below this window width, in dp at font scale 1, a row omits its picture. */
const MIN_PICTURE_WINDOW_WIDTH = 350;

function WeakTopicRow({ entry }: { entry: TopicAccuracy }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { topic } = entry;
  return (
    <LinkRow href={`/parent/topic/${topic.id}`} label={describeTopicAccuracy(entry)}>
      {width / fontScale >= MIN_PICTURE_WINDOW_WIDTH && <TopicPicture topic={topic} style={styles.picture} />}
      <RowText title={topic.title} description={topic.subject}>
        <View style={styles.score}>
          <PercentBadge accuracy={entry} />
          <Text variant="caption" color={TONES[getAccuracyTone(entry)].main}>
            {formatScore(entry)}
          </Text>
        </View>
      </RowText>
    </LinkRow>
  );
}

function EmptyReason(): ReactElement {
  const accuracies = useAppSelector(selectTopicAccuracies);
  const hasEnoughAttempts = accuracies.some((entry) => entry.attemptCount >= WEAK_TOPIC_MIN_ATTEMPT_COUNT);
  return hasEnoughAttempts ? (
    <StatusRow
      icon="check-circle-fill"
      tone="green"
      title="No weak topics"
      description={`Every topic with ${WEAK_TOPIC_MIN_ATTEMPT_COUNT} or more answers is at ${WEAK_TOPIC_ACCURACY_PERCENT}% or better.`}
    />
  ) : (
    <StatusRow
      icon="plant-fill"
      tone="purple"
      title="Too early to tell"
      description={`A topic needs ${WEAK_TOPIC_MIN_ATTEMPT_COUNT} answers before it can show here.`}
    />
  );
}

export function WeakestTopics(): ReactElement {
  const entries = useAppSelector(selectWeakestTopics);
  if (entries.length === 0) {
    return (
      <SectionCard title="Weakest topics">
        <EmptyReason />
      </SectionCard>
    );
  }
  return (
    <SectionCard title="Weakest topics" subtitle="Good ones to try together">
      <View role="list" aria-label="Weakest topics" style={styles.list}>
        {entries.map((entry) => (
          <WeakTopicRow key={entry.topic.id} entry={entry} />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  picture: { width: 88, aspectRatio: 1.2, marginRight: SPACING.xs },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: 2,
  },
});
