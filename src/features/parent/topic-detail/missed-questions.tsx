import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../components/theme';
import { loadQuestion } from '../../../content/templates';
import type { TopicStat } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTopicStat } from '../../../store/selectors/topic-detail';
import { readMissedAttempts } from '../../../store/thunks/attempts';
import { SectionCard } from '../section-card';
import { StatusRow, type StatusRowProps } from '../status-row';
import { MissedQuestionRow } from './missed-question-row';

const TITLE = 'Latest missed questions';

function getEmptyReason({ attemptCount, missedAttemptIndexes }: TopicStat): StatusRowProps {
  if (attemptCount === 0) {
    const description = 'Missed questions will show here, each with its solution.';
    return { icon: 'plant-fill', tone: 'purple', title: 'Not practised yet', description };
  }
  if (missedAttemptIndexes.length === 0) {
    const description = 'Every answer in this topic has been right.';
    return { icon: 'check-circle-fill', tone: 'green', title: 'Nothing missed', description };
  }
  const description = 'They still count in the numbers above.';
  return { icon: 'warning-circle-fill', tone: 'grey', title: 'These questions can’t be shown', description };
}

export function MissedQuestions({ topicId }: { topicId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const stat = useAppSelector((state) => selectTopicStat(state, topicId));
  const [entries] = useState(() =>
    dispatch(readMissedAttempts(topicId)).flatMap((attempt) => {
      const question = loadQuestion(attempt);
      return question ? [{ attempt, question }] : [];
    }),
  );

  if (entries.length === 0) {
    return (
      <SectionCard title={TITLE}>
        <StatusRow {...getEmptyReason(stat)} />
      </SectionCard>
    );
  }
  return (
    <SectionCard title={TITLE} subtitle="Tap one to see its solution">
      <View role="list" aria-label={TITLE} style={styles.list}>
        {entries.map((entry) => (
          <Fragment key={entry.attempt.index}>
            <View aria-hidden style={styles.separator} />
            <MissedQuestionRow {...entry} />
          </Fragment>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  separator: { height: 1, backgroundColor: COLORS.parentBorder },
});
